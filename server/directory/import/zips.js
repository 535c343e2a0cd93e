import { sql } from '../../platform/database.js';
import { compareMaps, hasDifferences } from './differences.js';
import { groupBy } from './groupBy.js';

function serializeDistricts(rows) {
  return rows
    .map(({ state, district, share }) => `${state} ${district} ${share}`)
    .sort()
    .join();
}

function indexByZip(rows) {
  return new Map(
    [...groupBy(rows, row => row.zip)].map(([zip, group]) => [
      zip,
      serializeDistricts(group),
    ]),
  );
}

async function replaceZipTable(transaction, rows) {
  // Lookups continue. Address changes wait, so that none is matched against the
  // old table after the users have been matched against the new one.
  await transaction.query(sql`LOCK TABLE district_zips IN EXCLUSIVE MODE`);
  await transaction.query(sql`DELETE FROM district_zips`);
  await transaction.query(sql`
    INSERT INTO district_zips (zip, state, district, share)
    SELECT * FROM unnest(
      ${rows.map(row => row.zip)}::text[],
      ${rows.map(row => row.state)}::text[],
      ${rows.map(row => row.district)}::smallint[],
      ${rows.map(row => row.share)}::real[])`);
  await transaction.query(sql`ANALYZE district_zips`);
}

/** Replaces the ZIP table with the file's. Returns the ZIPs affected. */
export async function importZips(transaction, { rows }) {
  const storedRows = await transaction.query(
    sql`SELECT zip, state, district, share FROM district_zips`,
  );
  const differences = compareMaps(indexByZip(storedRows), indexByZip(rows));
  if (hasDifferences(differences)) {
    await replaceZipTable(transaction, rows);
  }
  return differences;
}
