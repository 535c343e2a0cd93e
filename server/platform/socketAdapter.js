import {
  setImmediate as waitForImmediate,
  setTimeout as sleep,
} from 'node:timers/promises';

import { createAdapter } from '@socket.io/postgres-adapter';
import { MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';

import { isTransientError } from './databaseErrors.js';
import { connectListener } from './listenerConnection.js';
import { createPool } from './pool.js';

const POOL_OPTIONS = { name: 'events', size: 3, timeoutMs: 10 * SECOND_MS };
// NOTIFY takes fewer than 8,000 bytes; the adapter's default allows exactly 8,000.
const MAX_NOTIFY_BYTES = 7900;
const RETRY_DELAY_MS = 250;
// Longer than the heartbeat timeout, after which other processes resync anyway.
const RETRY_TIMEOUT_MS = MINUTE_MS;
const FLUSH_TIMEOUT_MS = 500;

/**
 * Creates the adapter that carries events between processes. Events before
 * `onListening` were not received. `onError` means that one may have been missed.
 */
export function createSocketAdapter({
  databaseUrl,
  logger,
  getAdapterId,
  onListening,
  onError,
}) {
  const pool = createPool({ databaseUrl, logger, ...POOL_OPTIONS });
  const pendingQueries = new Set();
  let isClosing = false;

  // The adapter drops an event whose statement fails. Every event is safe to repeat.
  async function queryWithRetries(text, values) {
    const deadline = performance.now() + RETRY_TIMEOUT_MS;
    while (true) {
      try {
        return await pool.query(text, values);
      } catch (error) {
        const canRetry = !isClosing && performance.now() < deadline;
        if (!canRetry || !isTransientError(error)) {
          // The adapter calls no errorHandler when sending an attachment fails.
          logger.error({ error }, 'Socket adapter statement failed');
          throw error;
        }
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  function trackQuery(text, values) {
    const query = queryWithRetries(text, values);
    pendingQueries.add(query);
    return query.finally(() => pendingQueries.delete(query));
  }

  async function settlePendingQueries() {
    await Promise.allSettled(pendingQueries);
    // Lets the adapter follow a stored attachment with its NOTIFY.
    await waitForImmediate();
  }

  /**
   * Waits until the events emitted so far have left or failed, for at most
   * FLUSH_TIMEOUT_MS. Those that remain are still retried.
   */
  function flush() {
    // A large event takes two statements.
    const settlement = settlePendingQueries().then(settlePendingQueries);
    return Promise.race([
      settlement,
      sleep(FLUSH_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }

  // pool.end() would abandon the statements that wait for a connection.
  async function close() {
    isClosing = true;
    while (pendingQueries.size > 0) {
      await settlePendingQueries();
    }
    await pool.end();
  }

  const adapter = createAdapter(
    {
      connect: () =>
        connectListener({ pool, logger, onListening, getAdapterId }),
      query: trackQuery,
    },
    {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler(error) {
        logger.error({ error }, 'Socket adapter error');
        onError();
      },
    },
  );
  return { adapter, flush, close };
}
