import { sql } from '../platform/database.js';
import { acquireFanOutLock } from './fanOut.js';

// A fan-out takes no user locks, so one in progress could record the user after the erasure.
async function blockFanOuts(transaction, userId) {
  const follows = await transaction.query(
    sql`SELECT publisher_id FROM follows WHERE user_id = ${userId} ORDER BY publisher_id`,
  );
  for (const { publisherId } of follows) {
    await acquireFanOutLock(transaction, publisherId);
  }
}

/** Deletes the user's devices, unsent pushes, inbox, receipts and the notices written only to them. */
export async function erasePushData(context, transaction, userId) {
  await blockFanOuts(transaction, userId);
  await transaction.query(sql`
    DELETE FROM devices USING sessions
    WHERE sessions.id = devices.session_id AND sessions.user_id = ${userId}`);
  // This waits for a batch whose inbox rows are being inserted, so it must precede the DELETE.
  await transaction.query(sql`
    UPDATE push_batches SET user_ids = array_remove(user_ids, ${userId})
    WHERE ${userId} BETWEEN first_user_id AND last_user_id AND ${userId} = ANY(user_ids)`);
  await transaction.query(sql`
    WITH erased AS (DELETE FROM notifications WHERE user_id = ${userId} RETURNING message_id)
    DELETE FROM push_messages
    WHERE id IN (SELECT message_id FROM erased) AND action_id IS NULL
      AND NOT EXISTS (
        SELECT FROM notifications WHERE message_id = push_messages.id AND user_id <> ${userId}
      )`);
}
