import { sql } from '../platform/database.js';
import { acquireTransactionLock } from '../platform/locks.js';

/** Serializes imports and admin edits, so that no seat is filled twice. */
export function lockDirectory(transaction) {
  return acquireTransactionLock(transaction, 'directory');
}

async function replaceOffices(transaction, officials) {
  const offices = officials.flatMap(official =>
    official.offices.map(office => ({ ...office, officialId: official.id })),
  );
  await transaction.query(sql`
    DELETE FROM district_offices
    WHERE official_id = ANY(${officials.map(official => official.id)})`);
  await transaction.query(sql`
    INSERT INTO district_offices (official_id, city, phone, fax_number)
    SELECT * FROM json_to_recordset(${JSON.stringify(offices)})
      AS office ("officialId" uuid, city text, phone text, "faxNumber" text)`);
}

/** Inserts or replaces complete Officials by id, with their offices. */
export async function saveOfficials(transaction, officials, now) {
  await transaction.query(sql`
    INSERT INTO officials (
      id, bioguide_id, name, last_name, chamber, state, district, party, phone,
      fax_number, email, social_handle, website, contact_form_url, active, updated_at)
    SELECT *, ${now}::timestamptz FROM json_to_recordset(${JSON.stringify(officials)})
      AS official (
        id uuid, "bioguideId" text, name text, "lastName" text, chamber text, state text,
        district smallint, party text, phone text, "faxNumber" text, email text,
        "socialHandle" text, website text, "contactFormUrl" text, active boolean)
    ON CONFLICT (id) DO UPDATE SET
      bioguide_id = excluded.bioguide_id, name = excluded.name, last_name = excluded.last_name,
      chamber = excluded.chamber, state = excluded.state, district = excluded.district,
      party = excluded.party, phone = excluded.phone, fax_number = excluded.fax_number,
      email = excluded.email, social_handle = excluded.social_handle, website = excluded.website,
      contact_form_url = excluded.contact_form_url, active = excluded.active,
      updated_at = excluded.updated_at`);
  await replaceOffices(transaction, officials);
}
