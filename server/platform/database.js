import pg from 'pg';

import { OperatorError } from './errors.js';
import { CONNECTION_TIMEOUT_MS, createPool } from './pool.js';
import { createQueryMethods } from './statements.js';
import { runBulkTransaction, runTransaction } from './transactions.js';

export { default as sql, empty, join, raw } from 'sql-template-tag';

const DEFAULT_POOL_OPTIONS = { name: 'main', size: 10 };

/** Takes the options of createPool. */
export function createDatabase(options) {
  const pool = createPool({ ...DEFAULT_POOL_OPTIONS, ...options });
  return {
    ...createQueryMethods(pool),
    pool,
    runTransaction: callback => runTransaction(pool, callback),
    runBulkTransaction: callback =>
      runBulkTransaction({ pool, logger: options.logger }, callback),
    close: () => pool.end(),
  };
}

function describeConnectFailure(error) {
  // This is how pg reports that the server asked for a password and it had none.
  return error.message.includes('client password must be')
    ? 'the server requires a password, and DATABASE_URL has none'
    : error.message || error.code;
}

/** Runs `callback` with one pg client; a failed connect is an OperatorError. */
export async function withClient(databaseUrl, callback) {
  let client;
  try {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
  } catch (error) {
    throw new OperatorError(
      `Cannot connect to PostgreSQL: ${describeConnectFailure(error)}.\n` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.',
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
