import { MINUTE_MS } from '@townbell/common/constants.js';

import { startBackendMonitor } from './backendMonitor.js';
import { isConnectionError } from './databaseErrors.js';
import { createQueryMethods } from './statements.js';

const BULK_STATEMENT_TIMEOUT_MS = 15 * MINUTE_MS;

/** Resolves to whether `client` can be reused after `error`. */
async function rollBackTransaction(client, error) {
  if (isConnectionError(error)) {
    return false;
  }
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

async function withTransactionClient(pool, callback) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  let isReusable = true;
  try {
    await client.query('BEGIN');
    result = await callback(client, commitCallback =>
      commitCallbacks.push(commitCallback),
    );
    await client.query('COMMIT');
  } catch (error) {
    isReusable = await rollBackTransaction(client, error);
    throw error;
  } finally {
    client.release(!isReusable);
  }
  await Promise.all(commitCallbacks.map(commitCallback => commitCallback()));
  return result;
}

export function runTransaction(pool, callback) {
  return withTransactionClient(pool, (client, onCommit) =>
    callback({ ...createQueryMethods(client), onCommit }),
  );
}

/** Like runTransaction, for background work that can write millions of rows. */
export function runBulkTransaction({ pool, logger }, callback) {
  return withTransactionClient(pool, async (client, onCommit) => {
    const { rows } = await client.query(
      `SELECT pg_backend_pid() AS pid, set_config('statement_timeout', $1, true)`,
      [BULK_STATEMENT_TIMEOUT_MS],
    );
    const stopMonitor = startBackendMonitor(
      { pool, logger },
      client,
      rows[0].pid,
    );
    try {
      return await callback({
        ...createQueryMethods(client, BULK_STATEMENT_TIMEOUT_MS),
        onCommit,
      });
    } finally {
      stopMonitor();
    }
  });
}
