import { sql } from '../../server/platform/database.js';
import { acquireFanOutLock } from '../../server/push/fanOut.js';
import { publishAction } from './fixtures/actions.js';
import { waitUntil } from './waitUntil.js';

export const INBOX_INSERT_PATTERN = '%INSERT INTO notifications%';

/** Lists the statements that match the LIKE `pattern` and wait for a lock. */
export function listBlockedStatements(database, pattern) {
  return database.query(sql`
    SELECT pid, application_name FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE ${pattern}`);
}

export function waitForBlockedStatement(database, pattern) {
  return waitUntil(
    async () => (await listBlockedStatements(database, pattern))[0],
  );
}

/** Publishes, and calls `callback` with the action before its fan-out can start. */
export function publishBeforeFanOut(database, publisher, callback) {
  return database.runTransaction(async transaction => {
    await acquireFanOutLock(transaction, publisher.id);
    await callback(await publishAction(publisher));
  });
}

/**
 * Publishes, and calls `callback` with the `pid` of the statement that inserts the
 * inbox rows of `userId`'s batch. That statement is blocked until `callback` resolves.
 */
export function publishWithBlockedBatch(
  database,
  { publisher, userId },
  callback,
) {
  return database.runTransaction(async transaction => {
    await transaction.query(sql`SAVEPOINT before_conflicting_row`);
    // An uncommitted row with the same key blocks the insert.
    await publishBeforeFanOut(database, publisher, action =>
      transaction.query(sql`
        INSERT INTO notifications (message_id, user_id, created_at)
        SELECT id, ${userId}, created_at FROM push_messages WHERE action_id = ${action.id}`),
    );
    const { pid } = await waitForBlockedStatement(
      database,
      INBOX_INSERT_PATTERN,
    );
    const result = await callback(pid);
    await transaction.query(sql`ROLLBACK TO before_conflicting_row`);
    return result;
  });
}
