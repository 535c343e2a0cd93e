import { getWashingtonDate } from '@townbell/common/calls.js';
import { DAY_MS } from '@townbell/common/constants.js';
import { z } from 'zod';

import { readDirectoryFiles } from '../directory/import/files.js';
import { systemClock } from '../platform/clock.js';
import { OperatorError } from '../platform/errors.js';
import { importDirectory } from '../workflows/directoryImport.js';
import { withMigratedContext } from './commandContext.js';
import { formatImportReport } from './importReport.js';

export const IMPORT_OPTIONS = {
  'as-of': { type: 'string' },
  'dry-run': { type: 'boolean' },
  yes: { type: 'boolean' },
};

const MIN_AS_OF_DATE = '2000-01-01';

function requireValidDate(asOf) {
  // The operator's today may be Washington's tomorrow.
  const maxDate = getWashingtonDate(
    new Date(systemClock.now().getTime() + DAY_MS),
  );
  if (
    !z.iso.date().safeParse(asOf).success ||
    asOf < MIN_AS_OF_DATE ||
    asOf > maxDate
  ) {
    throw new OperatorError(
      `--as-of "${asOf}" must be a date in the form YYYY-MM-DD, from ${MIN_AS_OF_DATE} to today.`,
    );
  }
}

async function importFiles(paths, options, environment) {
  try {
    const files = await readDirectoryFiles(paths);
    return await withMigratedContext(environment, context =>
      importDirectory(context, files, options),
    );
  } catch (error) {
    if (error instanceof OperatorError) {
      throw new OperatorError(`${error.message}\nNothing was changed.`);
    }
    throw error;
  }
}

export async function runImport({ positionals: paths, values }, environment) {
  const { 'as-of': asOf, yes: isConfirmed } = values;
  // Without "--" before it, npm takes --dry-run for itself and still runs this.
  const isDryRun =
    values['dry-run'] || environment.npm_config_dry_run === 'true';
  if (paths.length === 0) {
    throw new OperatorError('import takes at least one file.');
  }
  if (asOf !== undefined) {
    requireValidDate(asOf);
  }
  const options = { asOf, isDryRun, isConfirmed };
  const report = await importFiles(paths, options, environment);
  console.log(formatImportReport(report, options));
}
