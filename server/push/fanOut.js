import { sql } from '../platform/database.js';
import { acquireTransactionLock } from '../platform/locks.js';
import { prepareRecipientQuery } from './audience.js';
import { ACTION_JOIN, buildUnexpiredCondition } from './messages.js';

/** Serializes a publisher's fan-outs on all processes, which keeps the cap exact. */
export function acquireFanOutLock(transaction, publisherId) {
  return acquireTransactionLock(transaction, `fan-out:${publisherId}`);
}

async function insertInboxRows(transaction, message, now) {
  const recipients = await prepareRecipientQuery(
    transaction,
    message.publisherId,
    now,
  );
  // Sorted rows fill both indexes page by page.
  await transaction.query(sql`
    WITH inbox_rows AS (
      INSERT INTO notifications (message_id, user_id, created_at)
      SELECT ${message.id}, user_id, ${now} FROM (${recipients}) AS recipients
      ORDER BY user_id
      RETURNING 1
    )
    UPDATE push_messages SET sent_count = (SELECT count(*) FROM inbox_rows)
    WHERE id = ${message.id}`);
}

/**
 * Writes the inbox rows of the publisher's queued messages, oldest first, so
 * that the cap holds back the latest push in whichever order the jobs run.
 */
export function fanOutMessages({ database, clock }, publisherId) {
  return database.runBulkTransaction(async transaction => {
    await acquireFanOutLock(transaction, publisherId);
    const messages = await transaction.query(sql`
      SELECT push_messages.id, push_messages.publisher_id,
        ${buildUnexpiredCondition(clock.now())} AS is_unexpired
      FROM push_messages ${ACTION_JOIN}
      WHERE push_messages.publisher_id = ${publisherId} AND fanned_out_at IS NULL
      ORDER BY push_messages.created_at`);

    for (const message of messages) {
      const now = clock.now();
      if (message.isUnexpired) {
        await insertInboxRows(transaction, message, now);
      }
      await transaction.query(
        sql`UPDATE push_messages SET fanned_out_at = ${now} WHERE id = ${message.id}`,
      );
    }
  });
}
