import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { createAudienceIndex } from './audienceIndex.js';
import { findRemovals } from './removals.js';
import { groupFrames, listLocalSockets } from './viewers.js';

function buildPayload(entries) {
  if (entries.length === 0) {
    return null;
  }
  return {
    items: entries.flatMap(entry => entry.removal ?? []),
    staleFeeds: [...new Set(entries.flatMap(entry => entry.staleFeed ?? []))],
  };
}

// Subscriptions are ignored: a phone on another screen holds these rows in its cache.
async function buildFrames(context, changes) {
  const entries = await findRemovals(context.database, changes);
  if (entries.length === 0) {
    return [];
  }
  const index = createAudienceIndex();
  entries.forEach(entry => index.addItem(entry, entry.audience));
  return groupFrames(
    listLocalSockets(context),
    socket => index.getViewerKey(socket.data.userId),
    socket => buildPayload(index.listItems(socket.data.userId)),
  );
}

/**
 * Takes rows off phones. A change is `{ completionId }` or `{ rsvpId }`, both with
 * `previousVisibility` and `relationships`, or `{ userIds }`, `{ authorId }`,
 * `{ erasedAuthor }`, `{ actionId }` or `{ eventId }`. None is skipped: those
 * past `maxBatchSize` wait a turn.
 */
export const removalStream = {
  eventName: SERVER_EVENTS.activityRemove,
  maxBatchSize: 200,
  buildFrames,
};
