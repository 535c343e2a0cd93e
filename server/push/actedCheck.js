import { MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';

import { sql } from '../platform/database.js';
import { recordActedStage } from './funnel.js';

export const ACTED_CHECK_INTERVAL_MS = 15 * SECOND_MS;
// A participant's row, or a simultaneous open, can commit after the row's created_at.
export const COMMIT_MARGIN_MS = MINUTE_MS;
export const PARTICIPANT_BATCH_SIZE = 2000;

function listMessagesToCheck(database, cutoff) {
  // Only participants_by_action_time matches this row comparison and order, so
  // one index entry is read per message, whatever the statistics are.
  return database.query(sql`
    SELECT push_messages.id FROM push_messages, LATERAL (
      SELECT action_id, created_at FROM participants
      WHERE (action_id, created_at) > (push_messages.action_id, acted_checked_through)
      ORDER BY action_id, created_at LIMIT 1
    ) AS next_participant
    WHERE push_messages.action_id IS NOT NULL AND NOT is_purged
      AND next_participant.action_id = push_messages.action_id
      AND next_participant.created_at <= ${cutoff}`);
}

/** Returns false if no participant is left to check, or another process has the message. */
async function checkNextParticipants(transaction, messageId, cutoff) {
  const participants = await transaction.query(sql`
    WITH message AS (
      SELECT action_id, acted_checked_through FROM push_messages
      WHERE id = ${messageId} FOR NO KEY UPDATE SKIP LOCKED
    ), batch AS (
      SELECT user_id, action_id, created_at FROM participants
      WHERE action_id = (SELECT action_id FROM message)
        AND created_at > (SELECT acted_checked_through FROM message) AND created_at <= ${cutoff}
      ORDER BY created_at
      FETCH FIRST (${PARTICIPANT_BATCH_SIZE}::integer) ROWS WITH TIES
    ), updated_message AS (
      UPDATE push_messages SET acted_checked_through = (SELECT max(created_at) FROM batch)
      WHERE id = ${messageId} AND EXISTS (SELECT FROM batch)
    )
    SELECT user_id, action_id FROM batch`);
  await recordActedStage(transaction, participants);
  return participants.length > 0;
}

/**
 * A completion reaches the acted stage by an announcement, which is lost if a
 * process or a statement fails. So each stored participant is checked once more.
 */
export async function checkActedStage(context) {
  const { database, clock } = context;
  const cutoff = new Date(clock.now() - COMMIT_MARGIN_MS);
  for (const message of await listMessagesToCheck(database, cutoff)) {
    let hasMoreParticipants = true;
    while (hasMoreParticipants && !context.isStopping) {
      hasMoreParticipants = await database.runTransaction(transaction =>
        checkNextParticipants(transaction, message.id, cutoff),
      );
    }
  }
}
