import { isDeepStrictEqual } from 'node:util';

import { sql } from '../platform/database.js';
import {
  lockOwnAction,
  updateContent,
  updatePublicContent,
} from './actionRows.js';
import { announceActionChange, requireDraftOrPublished } from './lifecycle.js';
import { requireNoFieldErrors, requireValidEdit } from './publishChecks.js';

// Completions, including those queued on offline phones, refer to these fields.
const FIELDS_FIXED_BY_PUBLISHING = [
  'methods',
  'targetMode',
  'chamber',
  'targetOfficialIds',
];

async function hasSignatures(transaction, actionId) {
  const stripe = await transaction.queryOne(sql`
    SELECT FROM action_counters WHERE action_id = ${actionId} AND signer_count > 0 LIMIT 1`);
  return stripe !== null;
}

async function requireFixedFieldsUnchanged(transaction, action, editedAction) {
  const isChanged = field =>
    !isDeepStrictEqual(action[field], editedAction[field]);
  const errors = {};
  for (const field of FIELDS_FIXED_BY_PUBLISHING.filter(isChanged)) {
    errors[field] =
      "This can't change after publishing. Duplicate the action instead.";
  }
  if (
    isChanged('petitionText') &&
    (await hasSignatures(transaction, action.id))
  ) {
    errors.petitionText = "People have signed this text, so it can't change.";
  }
  requireNoFieldErrors(errors);
}

/** Applies `changes`. A published action must stay publishable, and sends no new push. */
export function updateAction(context, userId, actionId, changes) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    requireDraftOrPublished(action);
    const editedAction = { ...action, ...changes };
    if (action.state === 'draft') {
      await updateContent(transaction, editedAction);
      return;
    }
    await requireFixedFieldsUnchanged(transaction, action, editedAction);
    await requireValidEdit({ ...context, database: transaction }, editedAction);
    await updatePublicContent(transaction, editedAction);
    announceActionChange(context, transaction, action);
  });
}
