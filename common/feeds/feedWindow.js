// A window, `{ items, hasMore }`, is a run of a feed's rows without gaps. A change
// is `{ batch }` from activity:new or `{ removals }` from activity:remove.
import { compareFeedItems } from './ordering.js';

/** The most rows per feed in one activity:new frame; they fill a phone's screen. */
export const MAX_BATCH_ROW_COUNT = 12;

function isMatch(item, match) {
  return Object.entries(match).every(([key, value]) => item[key] === value);
}

function excludeItems(items, excludedItems) {
  const excludedIds = new Set(excludedItems.map(item => item.id));
  return items.filter(item => !excludedIds.has(item.id));
}

function truncateWindow({ items }, lastItem) {
  return {
    items: items.filter(
      item => lastItem && compareFeedItems(item, lastItem) <= 0,
    ),
    hasMore: true,
  };
}

// A row that sorts after the window's end is left to paging.
function upsertItems({ items, hasMore }, changedItems) {
  const mergedWindow = {
    items: [...changedItems, ...excludeItems(items, changedItems)].sort(
      compareFeedItems,
    ),
    hasMore,
  };
  return hasMore ? truncateWindow(mergedWindow, items.at(-1)) : mergedWindow;
}

function removeItems({ items, hasMore }, removals = []) {
  const matches = removals
    .filter(removal => !removal.replacement)
    .map(removal => removal.match);
  return {
    items: items.filter(item => !matches.some(match => isMatch(item, match))),
    hasMore,
  };
}

function listChangedItems({ batch, removals }) {
  return batch?.items ?? removals.flatMap(removal => removal.replacement ?? []);
}

/** Applies `change` to a window that starts at the feed's newest row. */
export function updateLiveWindow(feedWindow, change) {
  const { batch, removals } = change;
  const updatedWindow = removeItems(
    upsertItems(feedWindow, listChangedItems(change)),
    removals,
  );
  return batch?.isTruncated
    ? truncateWindow(updatedWindow, batch.items.at(-1))
    : updatedWindow;
}

/** Applies `change` without adding or moving a row. */
export function updateFrozenWindow({ items, hasMore }, change) {
  const changedItemsById = new Map(
    listChangedItems(change).map(item => [item.id, item]),
  );
  const updatedItems = items.map(item =>
    changedItemsById.has(item.id)
      ? { ...changedItemsById.get(item.id), shownAt: item.shownAt }
      : item,
  );
  return removeItems({ items: updatedItems, hasMore }, change.removals);
}

export function appendPage({ items }, page) {
  return {
    items: [...items, ...excludeItems(page.items, items)],
    hasMore: page.nextCursor !== null,
  };
}
