import { runImport } from '../../server/commands/import.js';
import { withClient } from '../../server/platform/database.js';

async function hasImportedOfficials(databaseUrl) {
  const { rowCount } = await withClient(databaseUrl, client =>
    client.query('SELECT FROM officials WHERE bioguide_id IS NOT NULL LIMIT 1'),
  );
  return rowCount > 0;
}

/**
 * Runs the operator's import, without asking for --yes to replace seeded officials.
 * It passes specific targets to each seat's real holder. The seeded office stays
 * linked to its deactivated official, so it never speaks for a real member.
 */
export async function importOverSeed(databaseUrl, { positionals, values }) {
  const yes = values.yes || !(await hasImportedOfficials(databaseUrl));
  await runImport(
    { positionals, values: { ...values, yes } },
    { DATABASE_URL: databaseUrl },
  );
}
