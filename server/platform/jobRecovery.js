import { SECOND_MS } from '@townbell/common/constants.js';

import { sql } from './database.js';
import { HEARTBEAT_TIMEOUT_MS, startHeartbeats } from './heartbeats.js';
import { startInterval } from './intervals.js';
import { resyncAllSockets } from './resync.js';

const RECOVERY_INTERVAL_MS = 2 * SECOND_MS;
const STALE_BEFORE = sql`now() - ${HEARTBEAT_TIMEOUT_MS}::float8 * interval '1 millisecond'`;

async function removeStaleHeartbeats({ database, io, logger }) {
  const rows = await database.query(
    sql`DELETE FROM worker_heartbeats WHERE seen_at < ${STALE_BEFORE} RETURNING pool_id`,
  );
  if (rows.length > 0) {
    logger.warn('A server process stopped sending heartbeats');
    // It may have committed writes whose events it never sent.
    resyncAllSockets(io);
  }
}

async function unlockAbandonedJobs({ database }) {
  await database.query(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${STALE_BEFORE}
      AND locked_by NOT IN (SELECT pool_id FROM worker_heartbeats)
    HAVING count(*) > 0`);
}

// A connection that drops just after a fetch commits leaves that job locked by
// a live pool. Its replacement gets a new id, so the job counts as abandoned.
async function replaceStalledPools(
  { database },
  { workerPools, runningJobIds },
) {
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
export function startJobRecovery(context, workers) {
  const { logger } = context;
  const heartbeats = startHeartbeats(context, workers.workerPools);
  const stopInterval = startInterval(
    { name: 'job recovery', intervalMs: RECOVERY_INTERVAL_MS, logger },
    async () => {
      if (heartbeats.canDetectStalePools()) {
        await removeStaleHeartbeats(context);
        await unlockAbandonedJobs(context);
        await replaceStalledPools(context, workers);
      }
    },
  );
  return () => Promise.all([stopInterval(), heartbeats.stop()]);
}
