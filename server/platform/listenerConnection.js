import { SECOND_MS } from '@townbell/common/constants.js';

import { startInterval } from './intervals.js';

const PING_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Returns the client methods that the Socket.IO adapter calls on its LISTEN
 * connection. Any failure ends the connection, and the adapter then opens
 * another. `onListening` runs once LISTEN has taken effect.
 */
export async function connectListener({
  pool,
  logger,
  onListening,
  getAdapterId,
}) {
  const client = await pool.connect();
  let isReleased = false;

  // A half-open connection receives nothing and raises no error by itself.
  const stopPings = startInterval(
    { name: 'listener ping', intervalMs: PING_INTERVAL_MS, logger },
    () => client.query('SELECT 1').catch(release),
  );

  function release() {
    if (!isReleased) {
      isReleased = true;
      stopPings();
      client.release(true);
    }
  }

  // The adapter abandons a dropped client without releasing its pool slot.
  client.once('end', release);

  // The adapter would fetch and decode its own attachments before discarding them.
  function isOwnNotification(notification) {
    return notification.payload.startsWith(`{"uid":"${getAdapterId()}"`);
  }

  function addListener(eventName, listener) {
    client.on(eventName, event => {
      if (eventName !== 'notification' || !isOwnNotification(event)) {
        listener(event);
      }
    });
  }

  return {
    on: addListener,
    removeAllListeners: eventName => client.removeAllListeners(eventName),
    // A rejection as well as "end" would make the adapter reconnect twice.
    query: text => client.query(text).then(onListening, release),
    release,
  };
}
