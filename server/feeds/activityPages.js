// What the Community and Friends pages have in common.
import { getSortKey } from '@townbell/common/feeds/ordering.js';

import { raw, sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { buildActivityView } from './activityViews.js';
import { selectCompletionActivity } from './audience.js';
import { buildRequestTable } from './pageRequests.js';

/**
 * Builds rows from the newest `candidates` until the page of `requests` is full. A
 * candidate is skipped when its row stands at an earlier completion.
 */
export function selectNewestRows(feed, candidates) {
  return sql`
    SELECT activity.* FROM (${candidates}) candidates
    CROSS JOIN LATERAL (${selectCompletionActivity(feed, raw('candidates'))}) activity
    WHERE (activity.shown_at, activity.source_id) >= (candidates.shown_at, candidates.source_id)
    ORDER BY candidates.shown_at DESC, candidates.id DESC LIMIT requests.row_limit`;
}

export function buildActivityPage(rows, { limit }) {
  return buildPage(rows.map(buildActivityView), limit, getSortKey);
}

/** Returns a page of Activity for each of `pageRequests`. `pageRows` selects the rows of one. */
export async function listActivityPages(database, pageRequests, pageRows) {
  const rows = await database.query(sql`
    SELECT requests.index AS request_index, page.*
    FROM ${buildRequestTable(pageRequests)} CROSS JOIN LATERAL (${pageRows}) page
    ORDER BY page.shown_at DESC, page.id DESC`);
  return pageRequests.map((pageRequest, index) =>
    buildActivityPage(
      rows.filter(row => row.requestIndex === index),
      pageRequest,
    ),
  );
}
