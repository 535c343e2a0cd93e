import { parseArgs } from 'node:util';

import { runCheck } from './commands/check.js';
import { runGrantAdmin } from './commands/grantAdmin.js';
import { IMPORT_OPTIONS, runImport } from './commands/import.js';
import { runCommand } from './platform/commandLine.js';
import { OperatorError } from './platform/errors.js';
import { loadEnvironment } from './platform/settings.js';

const USAGE = `Usage: npm run admin -- COMMAND

  grant-admin EMAIL     Make EMAIL an admin
  import FILE…          Load members, district offices and a ZIP table
    --dry-run           Report the changes without making them
    --as-of YYYY-MM-DD  The date that the files describe
    --yes               Accept a file that drops most of the directory
  check                 Test the database, SMTP, fax, directory and job queue`;

const COMMANDS = new Map([
  ['grant-admin', { run: runGrantAdmin, allowPositionals: true }],
  [
    'import',
    { run: runImport, allowPositionals: true, options: IMPORT_OPTIONS },
  ],
  ['check', { run: runCheck }],
]);

function parseArguments({ options, allowPositionals }, args) {
  try {
    return parseArgs({ args, options, allowPositionals });
  } catch (error) {
    throw new OperatorError(`${error.message}\n\n${USAGE}`);
  }
}

await runCommand(async () => {
  const [name, ...args] = process.argv.slice(2);
  if ([name, ...args].includes('--help')) {
    console.log(USAGE);
    return;
  }
  const command = COMMANDS.get(name);
  if (!command) {
    throw new OperatorError(USAGE);
  }
  await command.run(parseArguments(command, args), loadEnvironment());
});
