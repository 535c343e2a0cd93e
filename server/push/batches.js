import { sql } from '../platform/database.js';

export const BATCH_SIZE = 5000;

/** Splits the `user_id`s of `recipientQuery` into batches, and returns the recipient count. */
export async function insertBatches(transaction, messageId, recipientQuery) {
  // Sorted ids fill both indexes of the inbox page by page.
  const { recipientCount } = await transaction.queryOne(sql`
    WITH recipients AS MATERIALIZED (
      SELECT ARRAY(
        SELECT user_id FROM (${recipientQuery}) AS recipient ORDER BY user_id
      ) AS user_ids
    ), batches AS (
      INSERT INTO push_batches (message_id, user_ids)
      SELECT ${messageId}, user_ids[start_index : start_index + ${BATCH_SIZE} - 1]
      FROM recipients, generate_series(1, cardinality(user_ids), ${BATCH_SIZE}) AS start_index
    )
    SELECT cardinality(user_ids) AS recipient_count FROM recipients`);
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
