import { io } from 'socket.io-client';

import { getRetryDelay, MAX_RETRY_DELAY_MS } from '../utils/backoff';

/**
 * The realtime service. Besides the server's events, `on` takes "connect",
 * "disconnect" and "connect_error".
 */
export function createSocketClient(baseUrl) {
  const socket = io(baseUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let refusalCount = 0;
  let retryTimer;

  // socket.io-client gives up after a refused handshake or a server-side disconnect.
  function retryIfInactive() {
    if (!socket.active) {
      retryTimer = setTimeout(
        () => socket.connect(),
        getRetryDelay(refusalCount),
      );
      refusalCount += 1;
    }
  }

  socket.on('connect_error', retryIfInactive);
  socket.on('disconnect', retryIfInactive);
  socket.on('connect', () => {
    refusalCount = 0;
  });

  return {
    connect(auth) {
      socket.auth = auth;
      socket.connect();
    },
    disconnect() {
      socket.disconnect();
      clearTimeout(retryTimer);
    },
    /** Returns a function that removes `listener`. */
    on(eventName, listener) {
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },
    /** Dropped while disconnected: a buffered event could reach the next session. */
    emit(eventName, payload, ...acknowledgement) {
      if (socket.connected) {
        socket.emit(eventName, payload, ...acknowledgement);
      }
    },
  };
}
