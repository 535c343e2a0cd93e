import { MINUTE_MS } from '@townbell/common/constants.js';
import { Server } from 'socket.io';

import { convertToApiError } from './http.js';
import { createSocketAdapter } from './socketAdapter.js';
import { parseInput } from './validation.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
const MAX_MESSAGES_PER_MINUTE = 300;

export function getUserRoom(userId) {
  return `user:${userId}`;
}

function limitMessageRate(socket) {
  let windowStart = 0;
  let messageCount = 0;
  socket.onAny(() => {
    if (Date.now() - windowStart > MINUTE_MS) {
      windowStart = Date.now();
      messageCount = 0;
    }
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_MINUTE) {
      socket.disconnect(true);
    }
  });
}

export function createSocketServer({ databaseUrl, logger }) {
  const { adapter, close: closeAdapter } = createSocketAdapter({
    databaseUrl,
    logger,
    // Clients reconnect, which authenticates them again and makes them resync.
    onReconnect: () =>
      io.sockets.sockets.forEach(socket => socket.conn.close()),
  });
  const io = new Server({
    adapter,
    // Without HTTP polling, several processes need no sticky sessions.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  io.on('connection', limitMessageRate);
  return { io, closeAdapter };
}

/**
 * Calls `handler(payload)` for each `eventName` that matches `schema`. A client
 * that asks for an acknowledgement gets `{}` or `{ error }`.
 */
export function handleSocketEvent(
  { logger },
  socket,
  { eventName, schema },
  handler,
) {
  socket.on(eventName, async (payload, acknowledge) => {
    let reply = {};
    try {
      await handler(parseInput(schema, payload));
    } catch (error) {
      reply = { error: convertToApiError(error, logger) };
    }
    if (typeof acknowledge === 'function') {
      acknowledge(reply);
    }
  });
}
