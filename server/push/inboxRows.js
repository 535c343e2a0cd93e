import { sql } from '../platform/database.js';

const runningInsertsByBatchId = new Map();

// The row lock makes a second caller wait for the first, and then insert nothing.
function runInsert(database, batchId) {
  return database.query(sql`
    WITH batch AS (
      UPDATE push_batches SET has_inbox_rows = true
      WHERE id = ${batchId} AND NOT has_inbox_rows
      RETURNING message_id, user_ids
    )
    INSERT INTO notifications (message_id, user_id, created_at)
    SELECT message_id, unnest(user_ids), fanned_out_at
    FROM batch JOIN push_messages ON push_messages.id = message_id`);
}

/** Idempotent. Simultaneous callers share one statement, and so one connection. */
export function insertInboxRows(database, batchId) {
  if (!runningInsertsByBatchId.has(batchId)) {
    runningInsertsByBatchId.set(
      batchId,
      runInsert(database, batchId).finally(() =>
        runningInsertsByBatchId.delete(batchId),
      ),
    );
  }
  return runningInsertsByBatchId.get(batchId);
}

export async function insertInboxRowsInOrder(database, batchIds) {
  for (const batchId of batchIds) {
    await insertInboxRows(database, batchId);
  }
}

/**
 * A push can reach a phone before its inbox row exists. Call this, outside any
 * transaction, before reading or updating the `notifications` of `userIds`.
 */
export async function ensureInboxRows(database, userIds) {
  // Of a message's batches without inbox rows, only the first can have been sent.
  const batches = await database.query(sql`
    SELECT id FROM (
      SELECT DISTINCT ON (message_id) id, first_user_id, last_user_id
      FROM push_batches WHERE NOT has_inbox_rows
      ORDER BY message_id, first_user_id
    ) AS first_batches
    WHERE EXISTS (
      SELECT FROM unnest(${userIds}::uuid[]) AS user_id
      WHERE user_id BETWEEN first_user_id AND last_user_id
    )`);
  await insertInboxRowsInOrder(
    database,
    batches.map(batch => batch.id),
  );
}
