import { sql } from '../platform/database.js';

/** Selects the API's Official shape from `officials`. */
export const OFFICIAL_COLUMNS = sql`
  id, bioguide_id, name, last_name, chamber, state, district, party, phone, fax_number,
  email, social_handle, website, contact_form_url, active, updated_at,
  (SELECT coalesce(json_agg(
      json_build_object('id', o.id, 'city', o.city, 'phone', o.phone, 'faxNumber', o.fax_number)
      ORDER BY o.city, o.phone, o.fax_number), '[]')
    FROM district_offices o WHERE o.official_id = officials.id) AS offices`;

export function findOfficialsByIds(database, ids) {
  return database.query(sql`
    SELECT ${OFFICIAL_COLUMNS} FROM officials
    WHERE id = ANY(${ids})
    ORDER BY chamber DESC, last_name, id`);
}

/** Lists the active senators of `state`, then the member for `district`, if any. */
export function findOfficialsForDistrict(database, { state, district }) {
  return database.query(sql`
    SELECT ${OFFICIAL_COLUMNS} FROM officials
    WHERE active AND state = ${state} AND (chamber = 'senate' OR district = ${district})
    ORDER BY chamber DESC, last_name, id`);
}

export function findOfficial(database, id) {
  return database.queryOne(
    sql`SELECT ${OFFICIAL_COLUMNS} FROM officials WHERE id = ${id}`,
  );
}

export function listActiveOfficials(database) {
  return database.query(sql`
    SELECT ${OFFICIAL_COLUMNS} FROM officials
    WHERE active
    ORDER BY chamber DESC, last_name, id`);
}
