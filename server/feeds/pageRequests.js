// A page request is `{ viewerId, limit, after }`: a viewer and parsePageQuery's result.
import DataLoader from 'dataloader';

import { sql } from '../platform/database.js';

// Small enough that a burst of requests is spread over several connections.
const MAX_BATCH_SIZE = 16;
const FIRST_PAGE_SORT_KEY = [
  'infinity',
  '00000000-0000-0000-0000-000000000000',
];

/** The sort key that every row of the page of `requests` is less than. */
export const CURSOR_SORT_KEY = sql`(requests.cursor_time, requests.cursor_id)`;

/**
 * Returns `pageRequests` as the SQL table `requests`. They are passed as JSON
 * because an array or LIMIT parameter makes PostgreSQL plan every execution.
 */
export function buildRequestTable(pageRequests) {
  const records = pageRequests.map(({ viewerId, limit, after }, index) => {
    const [cursorTime, cursorId] = after ?? FIRST_PAGE_SORT_KEY;
    return {
      index,
      viewer_id: viewerId,
      row_limit: limit + 1,
      cursor_time: cursorTime,
      cursor_id: cursorId,
    };
  });
  return sql`
    json_to_recordset(${JSON.stringify(records)}) AS requests (
      index integer, viewer_id uuid, row_limit integer, cursor_time timestamptz, cursor_id uuid)`;
}

/**
 * Returns `loadPage(pageRequest)`. Concurrent calls share one `loadPages` call,
 * which starts after all of them. Nothing is cached, so no page is stale.
 */
export function createPageLoader(loadPages) {
  const loader = new DataLoader(loadPages, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return pageRequest => loader.load(pageRequest);
}
