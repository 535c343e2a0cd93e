import { DEFAULT_ACTION_CONTENT } from '@townbell/common/schemas/actions.js';

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { requireEditor } from '../publishers/editors.js';
import { insertDraft, lockOwnAction } from './actionRows.js';
import { requireNotRemoved } from './lifecycle.js';

/** Returns the new draft's id. */
export async function createDraft({ database, clock }, userId, content) {
  await requireEditor(database, userId, content.publisherId);
  return insertDraft(
    database,
    { ...DEFAULT_ACTION_CONTENT, ...content },
    clock.now(),
  );
}

/** Copies an action to a new draft, without a deadline that has passed. Returns its id. */
export function duplicateAction(context, userId, actionId) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    requireNotRemoved(action);
    const now = context.clock.now();
    const deadline = action.deadline > now ? action.deadline : null;
    return insertDraft(transaction, { ...action, deadline }, now);
  });
}

export function deleteDraft(context, userId, actionId) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    if (action.state !== 'draft') {
      throw new ApiError('conflict', {
        message: 'Only drafts can be deleted.',
      });
    }
    await transaction.query(sql`DELETE FROM actions WHERE id = ${actionId}`);
  });
}
