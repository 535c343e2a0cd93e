// PostgreSQL grants a shared row lock ahead of a waiting exclusive one, so a
// stream of completions could block a change to their action indefinitely.
// Advisory locks are granted in order, so both sides take one before the row lock.

import { sql } from '../platform/database.js';

function buildLockKey(actionId) {
  return sql`hashtextextended('action:' || ${actionId}::uuid, 0)`;
}

/** Returns an SQL expression that waits for any change to `actionId` in progress. */
export function buildSharedActionLock(actionId) {
  return sql`pg_advisory_xact_lock_shared(${buildLockKey(actionId)})`;
}

/** Waits for completions in progress, and blocks new ones until `transaction` ends. */
export async function acquireActionLock(transaction, actionId) {
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(${buildLockKey(actionId)})`,
  );
}
