import { SECOND_MS } from '@townbell/common/constants.js';
import pg from 'pg';

import { isConnectionError } from './databaseErrors.js';

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;
const REPLY_MARGIN_MS = SECOND_MS;

// After query_timeout, pg keeps the client open and still waiting for the reply.
// Ending it makes the pool discard it, however the caller releases it.
class TimeoutAwareClient extends pg.Client {
  query(...args) {
    const result = super.query(...args);
    // There is no promise in the callback form, which pool.query uses.
    result?.catch(error => {
      if (isConnectionError(error)) {
        this.end();
      }
    });
    return result;
  }
}

function buildTimeoutOptions(timeoutMs) {
  return {
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // On a half-open connection, PostgreSQL releases the transaction's locks...
    idle_in_transaction_session_timeout: timeoutMs,
    // ...and the client stops waiting for the reply.
    query_timeout: timeoutMs + REPLY_MARGIN_MS,
  };
}

/**
 * `name` identifies the connections in pg_stat_activity. Without `timeoutMs`,
 * a statement may run for any length of time. Each of `plannerSettings` is "name=value".
 */
export function createPool({
  databaseUrl,
  logger,
  name,
  size,
  timeoutMs,
  plannerSettings = [],
}) {
  const pool = new pg.Pool({
    Client: TimeoutAwareClient,
    connectionString: databaseUrl,
    application_name: `townbell-${name}`,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // JIT compilation costs more than any of our statements take to run.
    options: ['jit=off', ...plannerSettings]
      .map(setting => `-c ${setting}`)
      .join(' '),
    ...(timeoutMs && buildTimeoutOptions(timeoutMs)),
  });
  // Without both listeners a dropped connection is an uncaught exception.
  const logError = error => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
