// A feed's state is the window on screen plus `pending`. At the top of the list
// `pending` is null and the window is live. Once the reader scrolls, the window is
// frozen and `pending` is the live one, with what is needed to count its new rows.
import { DEFAULT_PAGE_SIZE } from '../constants.js';
import { updateFrozenWindow, updateLiveWindow } from './feedWindow.js';
import { compareFeedItems, getSortKey } from './ordering.js';

export const MAX_LIVE_ROW_COUNT = 100;
export const MAX_FROZEN_ROW_COUNT = 1000;

function keepNewestItems({ items, hasMore }, maxCount) {
  return {
    items: items.slice(0, maxCount),
    hasMore: hasMore || items.length > maxCount,
  };
}

function countUnseenItems(items, { newestSeenItem }) {
  const unseenItems = items.filter(
    item => compareFeedItems(item, newestSeenItem) < 0,
  );
  return new Set(unseenItems.map(item => item.id)).size;
}

/** Counts the rows that arrived since the reader scrolled. */
export function countNewItems({ pending }) {
  return pending
    ? countUnseenItems(pending.items, pending) + pending.droppedCount
    : 0;
}

export function freezeFeed(state) {
  const { items, hasMore, pending } = state;
  if (pending || items.length === 0) {
    return state;
  }
  const [shownAt, id] = getSortKey(items[0]);
  return {
    ...state,
    pending: {
      items,
      hasMore,
      newestSeenItem: { shownAt, id },
      droppedCount: 0,
      isCountExact: true,
    },
  };
}

export function unfreezeFeed(state) {
  const { pending } = state;
  if (!pending) {
    return state;
  }
  // The copy on screen is kept: the app patches it when the user acts.
  const items = pending.items.map(
    item =>
      state.items.find(
        shownItem =>
          shownItem.id === item.id && shownItem.shownAt === item.shownAt,
      ) ?? item,
  );
  return { items, hasMore: pending.hasMore, pending: null };
}

export function isFeedState(data) {
  return data.hasMore !== undefined && data.pending !== undefined;
}

/** Returns the state to store for offline use: the newest page. */
export function keepNewestPage(state) {
  return {
    ...keepNewestItems(unfreezeFeed(state), DEFAULT_PAGE_SIZE),
    pending: null,
  };
}

function countDroppedItems(pending, liveWindow, batch) {
  const knownItems = [...pending.items, ...batch.items];
  return (
    batch.skippedCount +
    countUnseenItems(knownItems, pending) -
    countUnseenItems(liveWindow.items, pending)
  );
}

export function applyChange(state, change) {
  const { pending } = state;
  const liveWindow = keepNewestItems(
    updateLiveWindow(pending ?? state, change),
    MAX_LIVE_ROW_COUNT,
  );
  const frozenWindow = pending && updateFrozenWindow(state, change);
  if (!pending || frozenWindow.items.length === 0) {
    return { ...liveWindow, pending: null };
  }
  const droppedCount =
    pending.droppedCount +
    (change.batch ? countDroppedItems(pending, liveWindow, change.batch) : 0);
  return {
    ...frozenWindow,
    pending: { ...pending, ...liveWindow, droppedCount },
  };
}

/** Returns `pending` with a reloaded `liveWindow`, which may not reach the seen rows. */
export function replacePendingWindow(pending, liveWindow) {
  const unseenCount = countUnseenItems(liveWindow.items, pending);
  const isCountExact =
    !liveWindow.hasMore || unseenCount < liveWindow.items.length;
  const droppedCount = isCountExact
    ? 0
    : Math.max(0, countNewItems({ pending }) - unseenCount);
  return { ...pending, ...liveWindow, droppedCount, isCountExact };
}
