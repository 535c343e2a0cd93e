import { EventEmitter, once } from 'node:events';

import { SECOND_MS } from '@townbell/common/constants.js';
import { Server } from 'socket.io';

import { convertToApiError } from './http.js';
import { listenForResyncs, resyncLocalSockets } from './resync.js';
import { createSocketAdapter } from './socketAdapter.js';
import { createUpgradeLimiter, limitMessageRate } from './socketLimits.js';
import { parseInput } from './validation.js';

const MAX_MESSAGE_BYTES = 16 * 1024;
const AUTHENTICATION_TIMEOUT_MS = 15 * SECOND_MS;

export function getUserRoom(userId) {
  return `user:${userId}`;
}

/** Closes this process's sockets in `room`, and resolves once the other processes are told. */
export function disconnectRoom({ io, flushAdapter }, room) {
  io.in(room).disconnectSockets(true);
  // The call above closes local sockets only after its NOTIFY has committed.
  io.local.in(room).disconnectSockets(true);
  return flushAdapter();
}

/** Resolves once this process receives the events of the others. */
export async function createSocketServer({ settings, database, logger }) {
  const adapterEvents = new EventEmitter();
  const { adapter, flush, close } = createSocketAdapter({
    databaseUrl: settings.databaseUrl,
    logger,
    getAdapterId: () => io.sockets.adapter.uid,
    onListening: () => adapterEvents.emit('listening'),
    onError: () => resyncLocalSockets(io),
  });
  const io = new Server({
    adapter,
    allowRequest: createUpgradeLimiter({ settings, database, logger }),
    connectTimeout: AUTHENTICATION_TIMEOUT_MS,
    // Without HTTP polling, several processes need no sticky sessions.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });
  listenForResyncs(io);

  await once(adapterEvents, 'listening');
  adapterEvents.on('listening', () => {
    logger.warn('Event listener reconnected');
    resyncLocalSockets(io);
  });
  return { io, flushAdapter: flush, closeAdapter: close };
}

export function attachSocketServer(io, httpServer) {
  io.attach(httpServer);
  io.engine.on('connection', limitMessageRate);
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
