import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';

import { withClient } from '../platform/database.js';
import { MIGRATIONS_DIRECTORY } from '../platform/migrations.js';

async function listAppliedMigrations(client) {
  const tables = await client.query(
    `SELECT WHERE to_regclass('migrations') IS NOT NULL`,
  );
  if (tables.rowCount === 0) {
    return [];
  }
  const { rows } = await client.query('SELECT name FROM migrations');
  return rows.map(row => row.name);
}

export async function listPendingMigrations(databaseUrl) {
  const appliedNames = await withClient(databaseUrl, listAppliedMigrations);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
}
