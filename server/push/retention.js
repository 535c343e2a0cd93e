import { DAY_MS } from '@townbell/common/constants.js';
import { NOTIFICATION_RETENTION_DAYS } from '@townbell/common/push.js';

import { sql } from '../platform/database.js';

/** Deletes the inbox rows of one message sent before `cutoff`; returns false if none is left. */
async function purgeNextMessage(transaction, cutoff) {
  const message = await transaction.queryOne(sql`
    SELECT id AS message_id, action_id FROM push_messages
    WHERE fanned_out_at < ${cutoff} AND NOT is_purged
    LIMIT 1 FOR UPDATE SKIP LOCKED`);
  if (!message) {
    return false;
  }
  const { messageId, actionId } = message;
  if (actionId) {
    await transaction.query(
      sql`UPDATE push_messages SET is_purged = true WHERE id = ${messageId}`,
    );
  } else {
    await transaction.query(
      sql`DELETE FROM push_messages WHERE id = ${messageId}`,
    );
  }
  // Batches remain only if the message's job never finished.
  await transaction.query(
    sql`DELETE FROM push_batches WHERE message_id = ${messageId}`,
  );
  await transaction.query(
    sql`DELETE FROM notifications WHERE message_id = ${messageId}`,
  );
  return true;
}

/** Deletes notifications past their retention. Editors keep the funnel's counts. */
export async function deleteOldNotifications({ database, clock }) {
  const cutoff = new Date(clock.now() - NOTIFICATION_RETENTION_DAYS * DAY_MS);
  let hasMoreMessages = true;
  while (hasMoreMessages) {
    hasMoreMessages = await database.runBulkTransaction(transaction =>
      purgeNextMessage(transaction, cutoff),
    );
  }
}
