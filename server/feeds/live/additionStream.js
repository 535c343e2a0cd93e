import { MAX_BATCH_ROW_COUNT } from '@townbell/common/feeds/feedWindow.js';
import { compareFeedItems } from '@townbell/common/feeds/ordering.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { buildActivityView } from '../activityViews.js';
import { findCounters } from '../counters.js';
import { createAudienceIndex } from './audienceIndex.js';
import {
  collectIds,
  findChangedCompletionRows,
  findChangedRsvpRows,
} from './changedRows.js';
import { groupFrames, isViewingFeed, listLocalSockets } from './viewers.js';

function indexRows(rows, changes) {
  const sourceIds = new Set(
    changes.map(change => change.completionId ?? change.rsvpId),
  );
  const index = createAudienceIndex();
  rows
    .map(row => ({
      activity: buildActivityView(row),
      audience: row.audience,
      // Otherwise an existing row gained a completion.
      isNew: sourceIds.has(row.sourceId),
    }))
    .sort((left, right) => compareFeedItems(left.activity, right.activity))
    .forEach(entry => index.addItem(entry, entry.audience));
  return index;
}

/**
 * With `isTruncated`, the phone gets the rows after `items` by paging. Rows bring
 * their `counters` because in a surge counterStream gets only one turn a second.
 */
function buildBatch(entries, counters) {
  const items = entries
    .slice(0, MAX_BATCH_ROW_COUNT)
    .map(entry => entry.activity);
  const actionIds = collectIds(items, 'actionId');
  const skippedEntries = entries.slice(MAX_BATCH_ROW_COUNT);
  return {
    items,
    counters: counters.filter(({ actionId }) => actionIds.includes(actionId)),
    isTruncated: skippedEntries.length > 0,
    skippedCount: skippedEntries.filter(entry => entry.isNew).length,
  };
}

async function buildFrames(context, changes) {
  const { database } = context;
  const [publicRows, friendRows, rsvpRows, counters] = await Promise.all([
    findChangedCompletionRows(database, 'community', changes),
    findChangedCompletionRows(database, 'friends', changes),
    findChangedRsvpRows(database, changes),
    findCounters(database, collectIds(changes, 'actionId')),
  ]);
  if (publicRows.length + friendRows.length + rsvpRows.length === 0) {
    return [];
  }
  const community = indexRows(publicRows, changes);
  const friends = indexRows([...friendRows, ...rsvpRows], changes);

  const listIndexes = socket =>
    Object.entries(
      isViewingFeed(socket, 'community') ? { community, friends } : { friends },
    );
  const getKey = socket =>
    listIndexes(socket)
      .map(([, index]) => index.getViewerKey(socket.data.userId))
      .join();

  return groupFrames(listLocalSockets(context), getKey, socket => {
    const batches = listIndexes(socket)
      .map(([feed, index]) => [
        feed,
        buildBatch(index.listItems(socket.data.userId), counters),
      ])
      .filter(([, batch]) => batch.items.length > 0);
    return batches.length > 0 ? Object.fromEntries(batches) : null;
  });
}

/** Sends new and changed rows. A change is `{ completionId }`, `{ rsvpId }` or `{ authorId }`. */
export const additionStream = {
  eventName: SERVER_EVENTS.activityNew,
  maxBatchSize: 5000,
  hasPriority: true,
  buildFrames,
};
