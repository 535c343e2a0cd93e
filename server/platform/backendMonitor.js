import { SECOND_MS } from '@townbell/common/constants.js';

import { startInterval } from './intervals.js';

const CHECK_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Ends `client` once PostgreSQL no longer has its backend `pid`. That tells a
 * half-open connection from a long statement. Returns a stop function.
 */
export function startBackendMonitor({ pool, logger }, client, pid) {
  return startInterval(
    { name: 'backend monitor', intervalMs: CHECK_INTERVAL_MS, logger },
    async () => {
      const { rowCount } = await pool.query(
        'SELECT FROM pg_stat_activity WHERE pid = $1',
        [pid],
      );
      if (rowCount === 0) {
        client.end();
      }
    },
  );
}
