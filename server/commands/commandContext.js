import { systemClock } from '../platform/clock.js';
import { createDatabase } from '../platform/database.js';
import { createLogger } from '../platform/logger.js';
import { applyMigrations } from '../platform/migrations.js';
import { parseDatabaseUrl } from '../platform/settings.js';

/** Runs `callback` with `{ database, clock }` and closes the database after it. */
export async function withContext(databaseUrl, callback) {
  const logger = createLogger(process.stderr);
  const database = createDatabase({ databaseUrl, logger });
  try {
    return await callback({ database, clock: systemClock });
  } finally {
    await database.close();
  }
}

/** Migrates first, so that a command works before the server has ever run. */
export async function withMigratedContext(environment, callback) {
  const databaseUrl = parseDatabaseUrl(environment);
  await applyMigrations(databaseUrl);
  return withContext(databaseUrl, callback);
}
