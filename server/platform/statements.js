import pg from 'pg';

// count() and sum() return bigint; ours stay far below 2^53.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date has no time zone, so it stays "YYYY-MM-DD".
typeParsers.setTypeParser(pg.types.builtins.DATE, String);

const statementsByText = new Map();

/** Returns `{ name, keys }`. `keys` is null until the statement has run once. */
function getPreparedStatement(text) {
  let statement = statementsByText.get(text);
  if (!statement) {
    statement = { name: `statement_${statementsByText.size}`, keys: null };
    statementsByText.set(text, statement);
  }
  return statement;
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

async function executeStatement(client, { text, values }, timeoutMs) {
  const statement = getPreparedStatement(text);
  const { fields, rows } = await client.query({
    name: statement.name,
    text,
    values,
    rowMode: 'array',
    types: typeParsers,
    query_timeout: timeoutMs,
  });
  statement.keys ??= fields.map(field => convertToCamelCase(field.name));
  return rows.map(columns => {
    const row = {};
    statement.keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row;
  });
}

/**
 * Statements are `sql` templates. Each distinct text is prepared once per
 * connection, so pass lists as arrays (`= ANY`, `unnest`), not as SQL text.
 * Rows have camelCase keys. `timeoutMs` replaces the pool's wait for a reply.
 */
export function createQueryMethods(client, timeoutMs) {
  return {
    query: statement => executeStatement(client, statement, timeoutMs),
    async queryOne(statement) {
      const rows = await executeStatement(client, statement, timeoutMs);
      return rows[0] ?? null;
    },
  };
}
