import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { getUserRoom } from '../platform/sockets.js';
import { bindDevice } from './devices.js';

function isSamePush(left, right) {
  return (
    left.title === right.title &&
    left.body === right.body &&
    isDeepStrictEqual(left.data, right.data)
  );
}

/** The PushGateway that delivers over the server's own sockets. */
export function createSocketPushGateway(context) {
  let openBatch = null;

  // Each emit crosses PostgreSQL, so consecutive sends of one push share an emit.
  function createBatch(push) {
    const rooms = [];
    const emission = waitForImmediate().then(() => {
      openBatch = null;
      context.io.to(rooms).emit(SERVER_EVENTS.pushNew, push);
    });
    return { push, rooms, emission };
  }

  return {
    /** `session` is the `{ sessionId, userId }` that presented `token`. */
    register: (token, session) => bindDevice(context, token, session),

    send(userId, title, body, data) {
      const push = { title, body, data };
      if (!openBatch || !isSamePush(openBatch.push, push)) {
        openBatch = createBatch(push);
      }
      openBatch.rooms.push(getUserRoom(userId));
      return openBatch.emission;
    },
  };
}
