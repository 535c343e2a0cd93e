import { sql } from './database.js';
import { startInterval } from './intervals.js';

const HEARTBEAT_INTERVAL_MS = 2000;
const MAX_MISSED_HEARTBEATS = 5;
const STALE_BEFORE = sql`
  now() - ${HEARTBEAT_INTERVAL_MS * MAX_MISSED_HEARTBEATS}::float8 * interval '1 millisecond'`;

function recordHeartbeats(database, poolIds) {
  return database.query(sql`
    INSERT INTO worker_heartbeats (pool_id, seen_at)
    SELECT unnest(${poolIds}::text[]), now()
    ON CONFLICT (pool_id) DO UPDATE SET seen_at = excluded.seen_at`);
}

async function unlockAbandonedJobs(database) {
  await database.query(
    sql`DELETE FROM worker_heartbeats WHERE seen_at < ${STALE_BEFORE}`,
  );
  await database.query(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${STALE_BEFORE}
      AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats)
    HAVING count(*) > 0`);
}

// A connection that drops just after a fetch commits leaves that job locked by
// a live pool. Its replacement gets a new id, so the old one goes silent.
async function replaceStalledPools(database, { workerPools, runningJobIds }) {
  const rows = await database.query(sql`
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE locked_at < ${STALE_BEFORE} AND id <> ALL(${[...runningJobIds]})`);
  for (const workerPool of workerPools) {
    if (rows.some(row => row.lockedBy === workerPool.id)) {
      workerPool.gracefulShutdown();
    }
  }
}

/**
 * graphile-worker keeps a killed process's jobs locked for four hours. Each
 * process records heartbeats for its pools and unlocks the jobs of silent ones.
 */
export function startJobRecovery({ database, logger }, workers) {
  let consecutiveHeartbeats = 0;
  return startInterval(
    { name: 'job recovery', intervalMs: HEARTBEAT_INTERVAL_MS, logger },
    async () => {
      try {
        await recordHeartbeats(
          database,
          [...workers.workerPools].map(({ id }) => id),
        );
        consecutiveHeartbeats += 1;
      } catch (error) {
        consecutiveHeartbeats = 0;
        throw error;
      }
      // After a database outage every pool looks silent, so live pools get a
      // full timeout to report again.
      if (consecutiveHeartbeats >= MAX_MISSED_HEARTBEATS) {
        await unlockAbandonedJobs(database);
        await replaceStalledPools(database, workers);
      }
    },
  );
}
