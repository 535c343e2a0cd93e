import { parseArgs } from 'node:util';

import { IMPORT_OPTIONS } from '../server/commands/import.js';
import { runCommand } from '../server/platform/commandLine.js';
import { withClient } from '../server/platform/database.js';
import { OperatorError } from '../server/platform/errors.js';
import { DEV_DATABASE_NAME, getDatabaseUrl } from './databases.js';
import { importOverSeed } from './seed/importOverSeed.js';

const USAGE =
  'Usage: npm run dev:import -- FILE… [--dry-run] [--as-of YYYY-MM-DD] [--yes]';

function parseArguments() {
  try {
    return parseArgs({ options: IMPORT_OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${error.message}\n\n${USAGE}`);
  }
}

async function requireDatabase(name) {
  const { rowCount } = await withClient(getDatabaseUrl('postgres'), client =>
    client.query('SELECT FROM pg_database WHERE datname = $1', [name]),
  );
  if (rowCount === 0) {
    throw new OperatorError(
      `Database ${name} does not exist. Run \`npm run dev\` once to create and seed it.`,
    );
  }
}

await runCommand(async () => {
  const parsedArguments = parseArguments();
  await requireDatabase(DEV_DATABASE_NAME);
  await importOverSeed(getDatabaseUrl(DEV_DATABASE_NAME), parsedArguments);
});
