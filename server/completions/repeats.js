import {
  getWashingtonDate,
  isBetterCallOutcome,
} from '@townbell/common/calls.js';

import { sql } from '../platform/database.js';
import { COMPLETION_COLUMNS } from './completionRows.js';
import { updateCompletions } from './completionWrites.js';

/** Returns the Completion that this user's client id already produced, or null. */
export function findPreviousResult(transaction, { user, actionId, input }) {
  return transaction.queryOne(sql`
    SELECT ${COMPLETION_COLUMNS} FROM completions
    WHERE user_id = ${user.id}
      AND (id = ${input.id} OR (action_id = ${actionId} AND ${input.id} = ANY(redial_ids)))`);
}

/**
 * If `completion` is a redial with a better outcome than that day's call to the
 * same official, updates that call and returns it. Otherwise returns null.
 */
export async function applyRedial(context, transaction, completion) {
  const { id, userId, actionId, officialId, outcome, visibility } = completion;
  if (completion.method !== 'call') {
    return null;
  }
  const previousCall = await transaction.queryOne(sql`
    SELECT id, outcome, redial_ids FROM completions
    WHERE user_id = ${userId} AND action_id = ${actionId} AND official_id = ${officialId}
      AND call_date = ${getWashingtonDate(completion.occurredAt)}`);
  if (!previousCall || !isBetterCallOutcome(outcome, previousCall.outcome)) {
    return null;
  }
  const [call] = await updateCompletions(
    context,
    transaction,
    sql`id = ${previousCall.id}`,
    { outcome, visibility, redialIds: [...previousCall.redialIds, id] },
  );
  return call;
}
