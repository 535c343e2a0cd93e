import { getActionState } from '@townbell/common/actionState.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { sql } from '../../platform/database.js';
import { collectIds } from './changedRows.js';
import { isViewingFeed, listLocalSockets } from './viewers.js';

/** `followerIds` holds those of `viewerIds` who follow the action's publisher. */
function findChangedActions(database, actionIds, viewerIds) {
  return database.query(sql`
    SELECT id, publisher_id, state, deadline,
      to_json(ARRAY(
        SELECT user_id FROM follows
        WHERE publisher_id = actions.publisher_id
          AND user_id IN (SELECT unnest(${viewerIds}::uuid[]))
      )) AS follower_ids
    FROM actions WHERE id = ANY(${actionIds}) AND published_at IS NOT NULL
    ORDER BY published_at DESC`);
}

function listRecipientIds(sockets, action) {
  const followerIds = new Set(action.followerIds);
  const isRecipient = socket =>
    socket.data.subscriptions.actionIds.includes(action.id) ||
    (isViewingFeed(socket, 'for-you') && followerIds.has(socket.data.userId));
  return sockets.filter(isRecipient).map(socket => socket.id);
}

async function buildFrames(context, changes, deferChange) {
  const sockets = listLocalSockets(context);
  const actions = await findChangedActions(
    context.database,
    collectIds(changes, 'actionId'),
    sockets
      .filter(socket => isViewingFeed(socket, 'for-you'))
      .map(socket => socket.data.userId),
  );

  const frames = [];
  const addressedSocketIds = new Set();
  for (const action of actions) {
    const { id: actionId, publisherId } = action;
    const socketIds = listRecipientIds(sockets, action);
    if (socketIds.some(id => addressedSocketIds.has(id))) {
      deferChange({ actionId });
    } else {
      const state = getActionState(action, context.clock.now());
      frames.push({ socketIds, payload: { actionId, publisherId, state } });
      socketIds.forEach(id => addressedSocketIds.add(id));
    }
  }
  return frames;
}

/** Tells watchers, and followers looking at For You, that `{ actionId }` changed. */
export const actionStream = {
  eventName: SERVER_EVENTS.actionChanged,
  maxBatchSize: 20,
  buildFrames,
};
