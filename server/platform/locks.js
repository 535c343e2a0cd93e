import { sql } from './database.js';

/**
 * Serializes transactions that use the same `key`. The lock is a statement of
 * its own so that the next statement's snapshot sees the previous holder's rows.
 */
export async function acquireTransactionLock(transaction, key) {
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
