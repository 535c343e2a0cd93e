import { lockActiveUser } from '../accounts/users.js';
import { findRelationships } from '../friends/relationships.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import {
  announceCompletionRows,
  buildShownTimes,
  COMPLETION_COLUMNS,
  convertToCompletion,
  insertCompletionRows,
  UNIQUE_VIOLATION,
} from './completionRows.js';
import { requireOpenAction } from './eligibility.js';

/**
 * Inserts `{ id, userId, actionId, method, officialId, outcome, visibility,
 * occurredAt?, name?, zip? }` and returns the Completion. `transaction` must hold
 * lockActiveUser. Throws not_found, action_closed or already_done.
 */
export async function insertCompletion(context, transaction, completion) {
  const now = context.clock.now();
  const rows = await insertCompletionRows(transaction, [completion], now);
  if (rows.length === 0) {
    const action = await transaction.queryOne(
      sql`SELECT state, deadline FROM actions WHERE id = ${completion.actionId}`,
    );
    requireOpenAction(action, now);
    throw new ApiError('already_done');
  }
  transaction.onCommit(() => announceCompletionRows(context, rows));
  return convertToCompletion(rows[0]);
}

/**
 * Applies the given changes to the rows that match `condition` and returns them.
 * To change `visibility`, the caller holds lockActiveUser.
 */
export async function updateCompletions(
  context,
  transaction,
  condition,
  {
    outcome = sql`outcome`,
    visibility = sql`visibility`,
    redialIds = sql`redial_ids`,
  },
) {
  const { friendsShownAt, publicShownAt } = buildShownTimes({
    visibility,
    outcome,
    now: context.clock.now(),
  });
  const rows = await transaction.query(sql`
    WITH previous (previous_id, previous_visibility) AS (
      SELECT id, visibility FROM completions WHERE ${condition} ORDER BY id FOR UPDATE
    )
    UPDATE completions SET
      outcome = ${outcome}, visibility = ${visibility}, redial_ids = ${redialIds},
      friends_shown_at = coalesce(friends_shown_at, ${friendsShownAt}),
      public_shown_at = coalesce(public_shown_at, ${publicShownAt})
    FROM previous WHERE id = previous_id
    RETURNING ${COMPLETION_COLUMNS},
      CASE WHEN friends_shown_at IS NOT NULL THEN nullif(previous_visibility, visibility) END
        AS previous_visibility`);
  for (const row of rows) {
    if (row.previousVisibility) {
      row.relationships = await findRelationships(transaction, row.userId);
    }
  }
  transaction.onCommit(() => announceCompletionRows(context, rows));
  return rows.map(convertToCompletion);
}

/** Throws already_done when a failed letter is queued after another replaced it. */
export async function setCompletionOutcomes(
  context,
  transaction,
  completionIds,
  outcome,
) {
  try {
    return await updateCompletions(
      context,
      transaction,
      sql`id = ANY(${completionIds})`,
      { outcome },
    );
  } catch (error) {
    throw error.code === UNIQUE_VIOLATION
      ? new ApiError('already_done')
      : error;
  }
}

export async function setCompletionVisibility(
  context,
  { userId, completionId, visibility },
) {
  const [completion] = await context.database.runTransaction(
    async transaction => {
      await lockActiveUser(transaction, userId);
      return updateCompletions(
        context,
        transaction,
        sql`user_id = ${userId} AND (id = ${completionId} OR ${completionId} = ANY(redial_ids))`,
        { visibility },
      );
    },
  );
  return requireFound(completion);
}
