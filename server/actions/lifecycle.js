import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { queueActionPush } from '../push/notifications.js';
import { acquireActionLock } from './actionLocks.js';
import { lockOwnAction, updatePublicContent } from './actionRows.js';
import { requirePublishable } from './publishChecks.js';

export function announceActionChange({ announcer }, transaction, action) {
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.actionChanged, {
      actionId: action.id,
      publisherId: action.publisherId,
    }),
  );
}

export function requireNotRemoved(action) {
  if (action.state === 'removed') {
    throw new ApiError('conflict', {
      message: 'An admin has removed this action.',
    });
  }
}

export function requireDraftOrPublished(action) {
  requireNotRemoved(action);
  if (action.state === 'closed') {
    throw new ApiError('action_closed');
  }
}

/** Throws what publishAction would throw, and changes nothing. */
export function checkAction(context, userId, actionId) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    requireDraftOrPublished(action);
    await requirePublishable({ ...context, database: transaction }, action);
  });
}

/** Idempotent: publishing a published action changes nothing and sends no push. */
export function publishAction(context, userId, actionId) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    requireDraftOrPublished(action);
    if (action.state === 'published') {
      return;
    }
    await requirePublishable({ ...context, database: transaction }, action);
    await updatePublicContent(transaction, action);
    await transaction.query(sql`
      UPDATE actions SET state = 'published', published_at = ${context.clock.now()}
      WHERE id = ${actionId}`);
    await queueActionPush(context, transaction, {
      actionId,
      publisherId: action.publisherId,
    });
    announceActionChange(context, transaction, action);
  });
}

/** Idempotent. A closed action never reopens. */
export function closeAction(context, userId, actionId) {
  return context.database.runTransaction(async transaction => {
    const action = await lockOwnAction(context, transaction, userId, actionId);
    requireNotRemoved(action);
    if (action.state === 'draft') {
      throw new ApiError('conflict', {
        message: "A draft can't be closed. Publish or delete it.",
      });
    }
    await transaction.query(
      sql`UPDATE actions SET state = 'closed' WHERE id = ${actionId}`,
    );
    announceActionChange(context, transaction, action);
  });
}

/** Moves an action in any state to removed. The caller authorizes the admin. */
export async function removeAction(context, transaction, actionId) {
  await acquireActionLock(transaction, actionId);
  const action = await transaction.queryOne(sql`
    UPDATE actions SET state = 'removed' WHERE id = ${actionId}
    RETURNING id, publisher_id, published_at`);
  if (action?.publishedAt) {
    announceActionChange(context, transaction, action);
  }
}

/** Stores what getActionState derives, so that the open-action indexes stay small. */
export function closeExpiredActions(context) {
  return context.database.runTransaction(async transaction => {
    const actions = await transaction.query(sql`
      UPDATE actions SET state = 'closed'
      WHERE id IN (
        SELECT id FROM actions WHERE state = 'published' AND deadline <= ${context.clock.now()}
        FOR UPDATE SKIP LOCKED)
      RETURNING id, publisher_id`);
    actions.forEach(action =>
      announceActionChange(context, transaction, action),
    );
  });
}
