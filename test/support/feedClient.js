/** Follows `nextCursor` to the end and returns every item. */
export async function loadWholeFeed(user, feed, { limit = 20 } = {}) {
  const items = [];
  let cursor;
  do {
    const { body } = await user
      .get(`/v1/feeds/${feed}`)
      .query({ cursor, limit })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
