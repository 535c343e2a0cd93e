import { randomInt } from 'node:crypto';

import { sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';
import { requireEditor } from '../publishers/editors.js';

const COUNTER_STRIPE_COUNT = 16;

/**
 * Runs `recipientStatement` and counts each `message_id, user_id` that it returns
 * in `stage`, unless already counted. Personal notices have no funnel.
 */
export async function recordFunnelStage(database, stage, recipientStatement) {
  await database.query(sql`
    WITH recipients AS (${recipientStatement}), new_entries AS (
      INSERT INTO funnel_entries (message_id, user_id, stage)
      SELECT message_id, user_id, ${stage}::funnel_stage
      FROM recipients JOIN push_messages ON push_messages.id = message_id
      WHERE push_messages.action_id IS NOT NULL
      -- One lock order for all writers prevents deadlocks.
      ORDER BY message_id, user_id
      ON CONFLICT DO NOTHING
      RETURNING message_id, stage
    )
    INSERT INTO funnel_counters (message_id, stage, stripe, user_count)
    SELECT message_id, stage, ${randomInt(COUNTER_STRIPE_COUNT)}::smallint, count(*)
    FROM new_entries GROUP BY message_id, stage
    ORDER BY message_id
    ON CONFLICT (message_id, stage, stripe)
    DO UPDATE SET user_count = funnel_counters.user_count + excluded.user_count`);
}

/**
 * Counts each `{ userId, actionId }` whose user has both opened the action's push
 * and completed the action. Either can come first, so call it for both.
 */
export function recordActedStage(database, candidates) {
  return recordFunnelStage(
    database,
    'acted',
    sql`
      SELECT opened_notification.*
      FROM unnest(
        ${candidates.map(candidate => candidate.userId)}::uuid[],
        ${candidates.map(candidate => candidate.actionId)}::uuid[]
      ) AS candidates (user_id, action_id),
      LATERAL (
        SELECT message_id, user_id
        FROM notifications
        JOIN funnel_entries USING (message_id, user_id)
        JOIN participants USING (user_id)
        WHERE message_id = (SELECT id FROM push_messages WHERE action_id = candidates.action_id)
          AND user_id = candidates.user_id AND stage = 'opened'
          AND participants.action_id = candidates.action_id
        FOR KEY SHARE OF notifications SKIP LOCKED
      ) AS opened_notification`,
  );
}

/** Returns an action's funnel to one of its editors. A draft's counts are 0. */
export async function getFunnel(database, userId, actionId) {
  const { publisherId, ...funnel } = requireFound(
    await database.queryOne(sql`
      SELECT actions.publisher_id, coalesce(sent_count, 0) AS sent_count,
        coalesce(sum(user_count) FILTER (WHERE stage = 'delivered'), 0) AS delivered_count,
        coalesce(sum(user_count) FILTER (WHERE stage = 'opened'), 0) AS opened_count,
        coalesce(sum(user_count) FILTER (WHERE stage = 'acted'), 0) AS acted_count
      FROM actions
      LEFT JOIN push_messages ON push_messages.action_id = actions.id
      LEFT JOIN funnel_counters ON funnel_counters.message_id = push_messages.id
      WHERE actions.id = ${actionId}
      GROUP BY actions.id, push_messages.id`),
  );
  await requireEditor(database, userId, publisherId);
  return funnel;
}
