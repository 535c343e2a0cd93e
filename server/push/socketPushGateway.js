import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { getUserRoom } from '../platform/sockets.js';
import { bindDevice } from './devices.js';

/** The PushGateway that delivers over the server's own sockets. */
export function createSocketPushGateway(context) {
  const batchesByPayload = new Map();

  // Each emit crosses PostgreSQL, so sends of one payload share a single emit.
  function createBatch(batchKey, push) {
    const rooms = [];
    const emission = waitForImmediate().then(() => {
      batchesByPayload.delete(batchKey);
      context.io.to(rooms).emit(SERVER_EVENTS.pushNew, push);
    });
    return { rooms, emission };
  }

  return {
    /** `session` is the `{ sessionId, userId }` that presented `token`. */
    register: (token, session) => bindDevice(context, token, session),

    send(userId, title, body, data) {
      const push = { title, body, data };
      const batchKey = JSON.stringify(push);
      if (!batchesByPayload.has(batchKey)) {
        batchesByPayload.set(batchKey, createBatch(batchKey, push));
      }
      const { rooms, emission } = batchesByPayload.get(batchKey);
      rooms.push(getUserRoom(userId));
      return emission;
    },
  };
}
