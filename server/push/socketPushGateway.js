import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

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
    const userIds = [];
    const emission = waitForImmediate().then(() => {
      openBatch = null;
      return context.emitToUsers(userIds, SERVER_EVENTS.pushNew, push);
    });
    return { push, userIds, emission };
  }

  return {
    /** `session` is the `{ sessionId, userId }` that presented `token`. */
    register: (token, session) => bindDevice(context, token, session),

    send(userId, title, body, data) {
      const push = { title, body, data };
      if (!openBatch || !isSamePush(openBatch.push, push)) {
        openBatch = createBatch(push);
      }
      openBatch.userIds.push(userId);
      return openBatch.emission;
    },
  };
}
