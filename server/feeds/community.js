import { DEFAULT_PAGE_SIZE } from '@townbell/common/constants.js';

import { selectBlockedIds } from '../friends/relationships.js';
import { sql } from '../platform/database.js';
import {
  buildActivityPage,
  listActivityPages,
  selectNewestRows,
} from './activityPages.js';
import { selectRowCandidates } from './audience.js';
import {
  buildRequestTable,
  createPageLoader,
  CURSOR_SORT_KEY,
} from './pageRequests.js';

// A null viewer has no blocks.
const SHARED_PAGE_REQUEST = {
  viewerId: null,
  limit: DEFAULT_PAGE_SIZE,
  after: null,
};

const PAGE_ROWS = selectNewestRows(
  'community',
  sql`
    SELECT * FROM (${selectRowCandidates('community')}) shared
    WHERE (shown_at, id) < ${CURSOR_SORT_KEY}
      AND user_id <> ALL(ARRAY(${selectBlockedIds(sql`requests.viewer_id`)}))`,
);

/**
 * Reads the first page once. Returns it for each of `pageRequests`, or null
 * where a block hides one of its rows from the viewer.
 */
async function listSharedPages(database, pageRequests) {
  const rows = await database.query(sql`
    SELECT page.*, ARRAY(
      SELECT id FROM (${selectBlockedIds(sql`page.user_id`)}) blocked
      WHERE id = ANY(ARRAY(SELECT viewer_id FROM ${buildRequestTable(pageRequests)}))
    ) AS blocked_viewer_ids
    FROM ${buildRequestTable([SHARED_PAGE_REQUEST])} CROSS JOIN LATERAL (${PAGE_ROWS}) page
    ORDER BY page.shown_at DESC, page.id DESC`);
  const page = buildActivityPage(rows, SHARED_PAGE_REQUEST);
  const blockedViewerIds = new Set(rows.flatMap(row => row.blockedViewerIds));
  return pageRequests.map(({ viewerId }) =>
    blockedViewerIds.has(viewerId) ? null : page,
  );
}

/** Returns `loadPage(pageRequest)`, which resolves to a page of Activity. */
export function createCommunityPageLoader({ database }) {
  const loadSharedPage = createPageLoader(pageRequests =>
    listSharedPages(database, pageRequests),
  );
  const loadOwnPage = createPageLoader(pageRequests =>
    listActivityPages(database, pageRequests, PAGE_ROWS),
  );
  return async function loadPage(pageRequest) {
    const isShareable =
      pageRequest.after === null && pageRequest.limit === DEFAULT_PAGE_SIZE;
    const sharedPage = isShareable ? await loadSharedPage(pageRequest) : null;
    return sharedPage ?? loadOwnPage(pageRequest);
  };
}
