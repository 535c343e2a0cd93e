import { subscriptionsSchema } from '@townbell/common/schemas/subscriptions.js';
import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';

import { handleSocketEvent } from '../../platform/sockets.js';

const NO_SUBSCRIPTIONS = { feeds: [], actionIds: [] };
const SUBSCRIPTIONS_EVENT = {
  eventName: CLIENT_EVENTS.subscriptionsUpdate,
  schema: subscriptionsSchema,
};

/**
 * Keeps `socket.data.subscriptions` current, and calls `onWatch` when
 * the socket starts watching an action.
 */
export function trackSubscriptions(context, socket, onWatch) {
  socket.data.subscriptions = NO_SUBSCRIPTIONS;
  handleSocketEvent(context, socket, SUBSCRIPTIONS_EVENT, subscriptions => {
    const previousIds = socket.data.subscriptions.actionIds;
    socket.data.subscriptions = subscriptions;
    if (subscriptions.actionIds.some(id => !previousIds.includes(id))) {
      onWatch();
    }
  });
}

export function listLocalSockets({ io }) {
  return [...io.sockets.sockets.values()];
}

export function findLocalSockets({ io }, socketIds) {
  return socketIds.flatMap(id => io.sockets.sockets.get(id) ?? []);
}

export function isViewingFeed(socket, feed) {
  return socket.data.subscriptions.feeds.includes(feed);
}

/**
 * Builds one frame per distinct `getKey(socket)`, so that it is encoded once.
 * `buildPayload(socket)` returns null when those sockets get nothing.
 */
export function groupFrames(sockets, getKey, buildPayload) {
  const framesByKey = new Map();
  for (const socket of sockets) {
    const key = getKey(socket);
    if (!framesByKey.has(key)) {
      framesByKey.set(key, { socketIds: [], payload: buildPayload(socket) });
    }
    framesByKey.get(key).socketIds.push(socket.id);
  }
  return [...framesByKey.values()].filter(frame => frame.payload !== null);
}
