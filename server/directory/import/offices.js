import { formatOfficialName } from '@townbell/common/officials.js';

import { compareMaps } from './differences.js';
import { groupBy } from './groupBy.js';
import { mergeOffices } from './merging.js';
import { requireNoProblems } from './problems.js';
import { listStoredOfficials, saveRevisions } from './storedOfficials.js';

function requireKnownMembers({ path, rows }, officials) {
  const knownIds = new Set(officials.map(official => official.bioguideId));
  requireNoProblems(
    path,
    rows
      .filter(row => !knownIds.has(row.bioguideId))
      .map(({ line, bioguideId }) => ({
        line,
        message: `no member has Bioguide id ${bioguideId}. Import the members file of the same edition too.`,
      })),
  );
}

/** Maps a label such as "Rep. Priya Raman (R000001), Albany 2" to each office. */
function indexOffices(officials) {
  const officesByLabel = new Map();
  for (const official of officials) {
    const owner = `${formatOfficialName(official)} (${official.bioguideId})`;
    for (const [city, offices] of groupBy(
      official.offices,
      office => office.city,
    )) {
      offices.forEach((office, index) => {
        const suffix = index === 0 ? '' : ` ${index + 1}`;
        officesByLabel.set(`${owner}, ${city}${suffix}`, office);
      });
    }
  }
  return officesByLabel;
}

/** Replaces the imported offices of active members. Returns the labels affected. */
export async function importOffices(transaction, file, now) {
  const officials = await listStoredOfficials(transaction);
  requireKnownMembers(file, officials);

  const rowsByMember = groupBy(file.rows, row => row.bioguideId);
  const members = officials.filter(
    official => official.active && official.bioguideId,
  );
  const revisions = members.map(before => ({
    before,
    after: mergeOffices(before, rowsByMember.get(before.bioguideId) ?? []),
  }));
  await saveRevisions(transaction, revisions, now);
  return compareMaps(
    indexOffices(members),
    indexOffices(revisions.map(revision => revision.after)),
  );
}
