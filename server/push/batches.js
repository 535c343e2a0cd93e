import { sql } from '../platform/database.js';

// A batch's acknowledgements delay the next batch, and requests can wait for its
// inbox rows. This size keeps both delays short.
export const MAX_BATCH_SIZE = 10_000;

/** Splits the `user_id`s of `recipientQuery` into equal batches, and returns the recipient count. */
export async function insertBatches(transaction, messageId, recipientQuery) {
  // Sorted ids fill both indexes of the inbox page by page.
  const { recipientCount } = await transaction.queryOne(sql`
    WITH recipients AS MATERIALIZED (
      SELECT ARRAY(
        SELECT user_id FROM (${recipientQuery}) AS recipient ORDER BY user_id
      ) AS user_ids
    ), sizes AS (
      SELECT recipient_count, ceil(recipient_count::numeric / ${MAX_BATCH_SIZE})::bigint AS batch_count
      FROM (SELECT cardinality(user_ids) AS recipient_count FROM recipients) AS counted
    ), batches AS (
      INSERT INTO push_batches (message_id, user_ids)
      SELECT ${messageId}, user_ids[
        recipient_count * batch_index / batch_count + 1 : recipient_count * (batch_index + 1) / batch_count
      ]
      FROM recipients, sizes, generate_series(0, batch_count - 1) AS batch_index
    )
    SELECT recipient_count FROM sizes`);
  return recipientCount;
}

export async function listBatchIds(database, messageId) {
  const batches = await database.query(
    sql`SELECT id FROM push_batches WHERE message_id = ${messageId} ORDER BY first_user_id`,
  );
  return batches.map(batch => batch.id);
}

/** Returns no ids for a deleted batch. */
export async function listBatchUserIds(database, batchId) {
  // JSON.parse is faster than pg's array parser.
  const batch = await database.queryOne(
    sql`SELECT to_json(user_ids) AS user_ids FROM push_batches WHERE id = ${batchId}`,
  );
  return batch?.userIds ?? [];
}

export async function deleteBatch(database, batchId) {
  await database.query(sql`DELETE FROM push_batches WHERE id = ${batchId}`);
}
