import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { getUserRoom } from '../platform/sockets.js';

export function createSocketPushGateway({ io }) {
  return {
    async send(userId, title, body, data) {
      io.to(getUserRoom(userId)).emit(SERVER_EVENTS.pushNew, {
        title,
        body,
        data,
      });
    },
  };
}
