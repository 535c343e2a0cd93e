import { isDeepStrictEqual } from 'node:util';

import { sql } from '../../platform/database.js';
import { OFFICIAL_COLUMNS } from '../officials.js';
import { saveOfficials } from '../officialWrites.js';
import { normalizeOffices } from './merging.js';

/** Lists every Official with `importedContacts`, inactive ones last. */
export async function listStoredOfficials(transaction) {
  const officials = await transaction.query(sql`
    SELECT ${OFFICIAL_COLUMNS}, imported_contacts FROM officials
    ORDER BY active DESC, last_name, id`);
  return officials.map(official => ({
    ...official,
    offices: normalizeOffices(official.offices),
  }));
}

function hasVisibleChange({ before, after }) {
  return !isDeepStrictEqual(
    { ...before, importedContacts: null },
    { ...after, importedContacts: null },
  );
}

/**
 * Stores `revisions`, each `{ before, after }` with no `before` for a new
 * official, and returns those that changed the Official.
 */
export async function saveRevisions(transaction, revisions, now) {
  const changes = revisions.filter(hasVisibleChange);
  await saveOfficials(
    transaction,
    changes.map(change => change.after),
    now,
  );

  const officials = revisions.map(revision => revision.after);
  await transaction.query(sql`
    UPDATE officials SET imported_contacts = revision."importedContacts"
    FROM json_to_recordset(${JSON.stringify(officials)})
      AS revision (id uuid, "importedContacts" jsonb)
    WHERE officials.id = revision.id AND imported_contacts <> revision."importedContacts"`);
  return changes;
}
