import { formatCount } from '@townbell/common/text.js';

import { hasDifferences } from '../directory/import/differences.js';
import { importMembers } from '../directory/import/members.js';
import { importOffices } from '../directory/import/offices.js';
import { importZips } from '../directory/import/zips.js';
import { lockDirectory } from '../directory/officialWrites.js';
import { getDirectoryStatus, saveSourceDates } from '../directory/status.js';
import { sql } from '../platform/database.js';
import { OperatorError } from '../platform/errors.js';
import { rematchDistricts } from './districtRematch.js';
import { replaceProvisionalTargets } from './targetReplacement.js';

/** In import order: offices refer to members. */
export const IMPORT_STEPS = [
  {
    kind: 'members',
    importFile: importMembers,
    noun: 'officials',
    removalVerb: 'deactivate',
  },
  {
    kind: 'offices',
    importFile: importOffices,
    noun: 'district offices',
    removalVerb: 'remove',
  },
  { kind: 'zips', importFile: importZips, noun: 'ZIPs', removalVerb: 'remove' },
];

// A truncated or filtered file parses as well as a complete one.
function describeMassRemovals(files, differences) {
  return IMPORT_STEPS.filter(({ kind }) => files[kind]).flatMap(
    ({ kind, noun, removalVerb }) => {
      const { removed, previousCount } = differences[kind];
      return removed.length > previousCount / 2
        ? `${files[kind].path} would ${removalVerb} ${formatCount(removed.length)} of ${formatCount(previousCount)} ${noun}. If the file is complete, add --yes.`
        : [];
    },
  );
}

async function applyFiles(transaction, files, { asOf, now }) {
  const differences = {};
  for (const { kind, importFile } of IMPORT_STEPS) {
    if (files[kind]) {
      differences[kind] = await importFile(transaction, files[kind], now);
    }
  }
  const { members, zips } = differences;
  const retargetedActionCount = members
    ? await replaceProvisionalTargets(transaction, members, now)
    : 0;
  const users =
    zips && hasDifferences(zips) ? await rematchDistricts(transaction) : null;

  // Importing the same files again does not make them newer.
  const updatedKinds = Object.keys(files).filter(
    kind => asOf || hasDifferences(differences[kind]),
  );
  await saveSourceDates(transaction, updatedKinds, { asOf, now });
  return { differences, retargetedActionCount, users };
}

/** Applies the result of readDirectoryFiles in one transaction and returns a report. */
export function importDirectory(
  { database, clock },
  files,
  { asOf = null, isDryRun = false, isConfirmed = false } = {},
) {
  return database.runTransaction(async transaction => {
    await lockDirectory(transaction);
    await transaction.query(sql`SAVEPOINT before_import`);
    const result = await applyFiles(transaction, files, {
      asOf,
      now: clock.now(),
    });
    const status = await getDirectoryStatus({ database: transaction, clock });

    const refusals = isConfirmed
      ? []
      : describeMassRemovals(files, result.differences);
    if (isDryRun) {
      await transaction.query(sql`ROLLBACK TO SAVEPOINT before_import`);
    } else if (refusals.length > 0) {
      throw new OperatorError(refusals.join('\n'));
    }
    const fileWarnings = Object.values(files).flatMap(file => file.warnings);
    return { ...result, status, warnings: [...fileWarnings, ...refusals] };
  });
}
