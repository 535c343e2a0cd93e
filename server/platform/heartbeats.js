import { SECOND_MS } from '@townbell/common/constants.js';

import { createDatabase, sql } from './database.js';
import { startInterval } from './intervals.js';

export const HEARTBEAT_TIMEOUT_MS = 10 * SECOND_MS;

const HEARTBEAT_INTERVAL_MS = SECOND_MS;
// A late heartbeat makes another process repeat this one's jobs. So it never waits
// behind requests, and replaces a half-open connection within HEARTBEAT_TIMEOUT_MS.
const POOL_OPTIONS = { name: 'heartbeat', size: 1, timeoutMs: 3 * SECOND_MS };

/** Records that the job pools in `workerPools`, a live Set, are running. */
export function startHeartbeats({ settings, logger }, workerPools) {
  const { databaseUrl } = settings;
  const database = createDatabase({ databaseUrl, logger, ...POOL_OPTIONS });
  const recordedPoolIds = new Set();
  let consecutiveCount = 0;

  // An exited pool's row is deleted, so a stale row always means a lost process.
  async function recordHeartbeats() {
    const poolIds = [...workerPools].map(({ id }) => id);
    poolIds.forEach(id => recordedPoolIds.add(id));
    const exitedIds = [...recordedPoolIds].filter(id => !poolIds.includes(id));
    try {
      await database.query(sql`
        WITH exited AS (DELETE FROM worker_heartbeats WHERE pool_id = ANY(${exitedIds}))
        INSERT INTO worker_heartbeats (pool_id, seen_at)
        SELECT unnest(${poolIds}::text[]), now()
        ON CONFLICT (pool_id) DO UPDATE SET seen_at = excluded.seen_at`);
      exitedIds.forEach(id => recordedPoolIds.delete(id));
      consecutiveCount += 1;
    } catch (error) {
      consecutiveCount = 0;
      logger.error({ error }, 'Recording a heartbeat failed');
    }
  }

  const firstHeartbeat = recordHeartbeats();
  const stopInterval = startInterval(
    { name: 'heartbeat', intervalMs: HEARTBEAT_INTERVAL_MS, logger },
    recordHeartbeats,
  );

  return {
    /** False after a database outage, until live pools have had time to report. */
    canDetectStalePools: () =>
      consecutiveCount * HEARTBEAT_INTERVAL_MS >= HEARTBEAT_TIMEOUT_MS,
    /** Call after the pools have exited. */
    async stop() {
      await Promise.all([firstHeartbeat, stopInterval()]);
      await recordHeartbeats();
      await database.close();
    },
  };
}
