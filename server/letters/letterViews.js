import { sql } from '../platform/database.js';

/** Selects the API's Letter shape from `outbound_messages`. */
const LETTER_COLUMNS = sql`
  id, completion_id, channel, to_official_id,
  sender_name, subject, body, status, attempts, error,
  created_at, next_attempt_at, sent_at,
  (SELECT action_id FROM completions WHERE id = completion_id) AS action_id`;

/** Returns the latest Letter of a completion, if it belongs to `userId`. */
export function findLetter(database, { userId, completionId }) {
  return database.queryOne(sql`
    SELECT ${LETTER_COLUMNS} FROM outbound_messages
    WHERE completion_id = ${completionId} AND user_id = ${userId}
    ORDER BY created_at DESC
    LIMIT 1`);
}

export function listRequestLetters(database, { userId, requestId }) {
  return database.query(sql`
    SELECT ${LETTER_COLUMNS} FROM outbound_messages
    WHERE request_id = ${requestId} AND user_id = ${userId}
    ORDER BY id`);
}
