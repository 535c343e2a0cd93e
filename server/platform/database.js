import pg from 'pg';

import { OperatorError } from './errors.js';

export { default as sql, empty, join, raw } from 'sql-template-tag';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const CONNECTION_ERROR_CODE_PATTERN =
  /^(08|57P0|53300|ECONNREFUSED|ECONNRESET|ENOENT|EPIPE|ETIMEDOUT)/;
const CONNECTION_ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Client has encountered a connection error)/;

// count() and sum() return bigint; ours stay far below 2^53.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it stays "YYYY-MM-DD".
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

async function executeStatement(client, { text, values }) {
  const { fields, rows } = await client.query({
    name: getStatementName(text),
    text,
    values,
    rowMode: 'array',
    types: typeParsers,
  });
  const keys = fields.map(field => convertToCamelCase(field.name));
  return rows.map(columns => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row;
  });
}

/**
 * Statements are `sql` templates. Each distinct text is prepared once per
 * connection, so pass lists as arrays (`= ANY`, `unnest`), not as SQL text.
 * Rows have camelCase keys.
 */
function createQueryMethods(client) {
  return {
    query: statement => executeStatement(client, statement),
    async queryOne(statement) {
      const rows = await executeStatement(client, statement);
      return rows[0] ?? null;
    },
  };
}

async function runTransaction(pool, callback) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  let rollbackError;
  try {
    await client.query('BEGIN');
    result = await callback({
      ...createQueryMethods(client),
      onCommit: commitCallback => commitCallbacks.push(commitCallback),
    });
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK').catch(failure => {
      rollbackError = failure;
    });
    throw error;
  } finally {
    // Releasing with an error discards the connection.
    client.release(rollbackError);
  }
  commitCallbacks.forEach(commitCallback => commitCallback());
  return result;
}

export function createPool({ databaseUrl, logger, size }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than any of our statements take to run.
    options: '-c jit=off',
  });
  // Without both listeners a dropped connection is an uncaught exception.
  const logError = error => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, logger, size: POOL_SIZE });
  return {
    ...createQueryMethods(pool),
    pool,
    runTransaction: callback => runTransaction(pool, callback),
    close: () => pool.end(),
  };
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
      `Cannot connect to PostgreSQL: ${error.message || error.code}.\n` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.',
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export function isConnectionError(error) {
  return (
    CONNECTION_ERROR_CODE_PATTERN.test(error.code) ||
    CONNECTION_ERROR_MESSAGE_PATTERN.test(error.message)
  );
}
