import { raw, sql } from '../../server/platform/database.js';

export function convertToSnakeCase(key) {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function convertToRecord(row) {
  return Object.fromEntries(
    Object.entries(row).map(([key, value]) => [convertToSnakeCase(key), value]),
  );
}

/**
 * Inserts `rows`, whose keys are camelCase column names, in one statement. A
 * column that only some of the rows name is null in the others.
 */
export async function insertRows(database, table, rows) {
  const records = rows.map(convertToRecord);
  const columns = raw([...new Set(records.flatMap(Object.keys))].join(', '));
  await database.query(sql`
    INSERT INTO ${raw(table)} (${columns})
    SELECT ${columns}
    FROM json_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(records)})`);
}
