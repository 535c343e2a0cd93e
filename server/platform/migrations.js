import { fileURLToPath } from 'node:url';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';

import { withClient } from './database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

/** Applies pending migrations. Concurrent callers wait for each other. */
export function applyMigrations(databaseUrl) {
  return withClient(databaseUrl, async client => {
    // One session lock covers both our schema and the job queue's.
    await client.query(
      `SELECT pg_advisory_lock(hashtextextended('migrations', 0))`,
    );
    await migrateJobQueue({ connectionString: databaseUrl });
    await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  });
}
