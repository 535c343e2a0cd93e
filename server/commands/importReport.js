import { formatOfficialName, formatSeat } from '@townbell/common/officials.js';
import { formatCount, formatQuantity } from '@townbell/common/text.js';

import { IMPORT_STEPS } from '../workflows/directoryImport.js';

const MAX_LISTED_ITEMS = 20;

// Members are reported as Officials; offices and ZIPs as labels.
function formatItem(item) {
  return typeof item === 'string'
    ? item
    : `${formatOfficialName(item)} (${formatSeat(item)})`;
}

function formatDifferences({ noun, removalVerb }, { added, changed, removed }) {
  const groups = [
    ['added', added],
    ['changed', changed],
    [`${removalVerb}d`, removed],
  ];
  const counts = groups.map(
    ([verb, items]) => `${formatCount(items.length)} ${verb}`,
  );
  const details = groups
    .filter(([, items]) => items.length <= MAX_LISTED_ITEMS)
    .flatMap(([verb, items]) =>
      items.map(item => `  ${verb} ${formatItem(item)}`),
    );
  const heading = noun[0].toUpperCase() + noun.slice(1);
  return [`${heading}: ${counts.join(', ')}`, ...details];
}

export function formatDirectoryAge({ asOf, isStale, congressStartDate }) {
  if (isStale) {
    return `The directory describes ${asOf ?? 'an unknown date'}, before the current Congress began on ${congressStartDate}. Import the current files.`;
  }
  return asOf === null
    ? 'The directory has no date, so it may describe an earlier Congress. Import its files again with --as-of YYYY-MM-DD.'
    : `The directory describes ${asOf}.`;
}

export function formatImportReport(report, { isDryRun }) {
  const { differences, users, retargetedActionCount, status, warnings } =
    report;
  const lines = IMPORT_STEPS.filter(step => differences[step.kind]).flatMap(
    step => formatDifferences(step, differences[step.kind]),
  );
  if (users) {
    lines.push(
      `Users: ${formatCount(users.movedCount)} moved to a new district, ${formatCount(users.unmatchedCount)} asked to choose`,
    );
  }
  if (retargetedActionCount > 0) {
    lines.push(
      `Retargeted ${formatQuantity(retargetedActionCount, 'action')} from officials without a Bioguide id to the members in their seats.`,
    );
  }
  lines.push(...warnings.map(warning => `Warning: ${warning}`));
  lines.push(formatDirectoryAge(status));
  if (isDryRun) {
    lines.push('Dry run: nothing was changed.');
  }
  return lines.join('\n');
}
