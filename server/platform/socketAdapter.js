import { createAdapter } from '@socket.io/postgres-adapter';

import { createPool } from './database.js';

const POOL_SIZE = 3;
// NOTIFY takes fewer than 8,000 bytes; the adapter's default allows exactly 8,000.
const MAX_NOTIFY_BYTES = 7900;

/**
 * Creates the adapter that carries events between processes. Events are lost
 * while its LISTEN connection is down, so `onReconnect` runs when it is back.
 */
export function createSocketAdapter({ databaseUrl, logger, onReconnect }) {
  const pool = createPool({ databaseUrl, logger, size: POOL_SIZE });
  let hasConnected = false;

  // The adapter calls `connect` only for its LISTEN connection.
  async function connectListener() {
    const client = await pool.connect();
    // The adapter abandons a dropped client without releasing its pool slot.
    client.once('end', () => client.release(true));
    if (hasConnected) {
      // "drain" follows the LISTEN statement that the adapter sends next.
      client.once('drain', onReconnect);
    }
    hasConnected = true;
    return client;
  }

  const adapter = createAdapter(
    {
      connect: connectListener,
      query: (text, values) => pool.query(text, values),
    },
    {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: error => logger.error({ error }, 'Socket adapter error'),
    },
  );
  return { adapter, close: () => pool.end() };
}
