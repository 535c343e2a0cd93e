/** The feeds whose rows are Activity; For You's rows are Action. */
export const ACTIVITY_FEEDS = ['community', 'friends'];

/** Returns `[ISO time, id]` for an Activity or an Action. */
export function getSortKey(item) {
  return [item.shownAt ?? item.publishedAt, item.id];
}

/** Sorts newest first, as the server's ORDER BY does. */
export function compareFeedItems(left, right) {
  const leftKey = getSortKey(left).join();
  const rightKey = getSortKey(right).join();
  if (leftKey === rightKey) {
    return 0;
  }
  return leftKey > rightKey ? -1 : 1;
}

/** A feed's cursor is its sort key in base64, so paging can resume at any row. */
export function encodeFeedCursor(sortKey) {
  return btoa(JSON.stringify(sortKey));
}
