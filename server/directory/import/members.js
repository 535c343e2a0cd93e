import { randomUUID } from 'node:crypto';

import { isSameSeat } from '@townbell/common/seats.js';

import { mergeMember } from './merging.js';
import { listStoredOfficials, saveRevisions } from './storedOfficials.js';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

// An admin may add a new member, without a Bioguide id, before the file lists them.
function isEnteredAs(official, member) {
  return (
    official.bioguideId === null &&
    isSameSeat(official, member) &&
    nameCollator.compare(official.lastName, member.lastName) === 0
  );
}

function buildRevisions(officials, members) {
  const unmatchedOfficials = new Set(officials);
  const memberRevisions = members.map(member => {
    const before =
      officials.find(official => official.bioguideId === member.bioguideId) ??
      [...unmatchedOfficials].find(official => isEnteredAs(official, member));
    unmatchedOfficials.delete(before);
    const official = before ?? {
      id: randomUUID(),
      offices: [],
      importedContacts: {},
    };
    return { before, after: mergeMember(official, member) };
  });
  const deactivations = [...unmatchedOfficials].map(before => ({
    before,
    after: { ...before, active: false },
  }));
  return [...memberRevisions, ...deactivations];
}

/** Makes the file's members the active officials. Returns the Officials affected. */
export async function importMembers(transaction, { rows }, now) {
  const officials = await listStoredOfficials(transaction);
  const changes = await saveRevisions(
    transaction,
    buildRevisions(officials, rows),
    now,
  );
  const selectOfficials = predicate =>
    changes.filter(predicate).map(change => change.after);
  return {
    previousCount: officials.filter(official => official.active).length,
    added: selectOfficials(({ before }) => !before?.active),
    changed: selectOfficials(
      ({ before, after }) => before?.active && after.active,
    ),
    removed: selectOfficials(({ after }) => !after.active),
  };
}
