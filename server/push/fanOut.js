import { sql } from '../platform/database.js';
import { acquireTransactionLock } from '../platform/locks.js';
import { prepareRecipientQuery } from './audience.js';
import { insertBatches } from './batches.js';
import { ACTION_JOIN, buildUnexpiredCondition } from './messages.js';

/** Serializes a publisher's fan-outs on all processes, which keeps the cap exact. */
export function acquireFanOutLock(transaction, publisherId) {
  return acquireTransactionLock(transaction, `fan-out:${publisherId}`);
}

async function recordRecipients(transaction, message, now) {
  const recipientQuery = await prepareRecipientQuery(
    transaction,
    message.publisherId,
    now,
  );
  return insertBatches(transaction, message.id, recipientQuery);
}

/**
 * Records the recipients of the publisher's queued messages, oldest first, so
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
      const sentCount = message.isUnexpired
        ? await recordRecipients(transaction, message, now)
        : 0;
      await transaction.query(sql`
        UPDATE push_messages SET fanned_out_at = ${now}, sent_count = ${sentCount}
        WHERE id = ${message.id}`);
    }
  });
}
