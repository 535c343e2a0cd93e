import { sql } from './database.js';

/**
 * Adds a job, atomically with `transaction`. A job can run more than once, and
 * its payload must hold ids only.
 */
export async function enqueueJob(
  transaction,
  taskName,
  payload,
  { delayMs = 0 } = {},
) {
  await transaction.query(sql`
    SELECT FROM graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at := now() + ${delayMs}::float8 * interval '1 millisecond'
    )`);
}
