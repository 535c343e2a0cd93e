import { getSortKey } from '@townbell/common/feeds/ordering.js';

import { raw, sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { buildActivityView } from './activityViews.js';
import {
  RSVP_ACTIVITIES,
  selectBlockedIds,
  selectCompletionActivity,
  selectFriendIds,
  selectRowCandidates,
} from './audience.js';
import { buildPageBounds } from './pageBounds.js';

const NEWEST_FIRST = sql`ORDER BY shown_at DESC, id DESC`;

/**
 * Builds rows from the newest `candidates` until it has `rowLimit`. A candidate is
 * skipped when its row stands at an earlier completion.
 */
function selectNewestRows(feed, candidates, rowLimit) {
  return sql`
    SELECT activity.* FROM (${candidates}) candidates
    CROSS JOIN LATERAL (${selectCompletionActivity(feed, raw('candidates'))}) activity
    WHERE (activity.shown_at, activity.source_id) >= (candidates.shown_at, candidates.source_id)
    ORDER BY candidates.shown_at DESC, candidates.id DESC LIMIT ${rowLimit}`;
}

export async function listCommunityFeed({ database }, viewerId, pageQuery) {
  const { sortKey, rowLimit } = buildPageBounds(pageQuery);
  const candidates = sql`
    SELECT * FROM (${selectRowCandidates('community')}) shared
    WHERE (shown_at, id) < ${sortKey} AND user_id <> ALL(ARRAY(${selectBlockedIds(viewerId)}))`;
  const rows = await database.query(
    selectNewestRows('community', candidates, rowLimit),
  );
  return buildPage(rows.map(buildActivityView), pageQuery.limit, getSortKey);
}

/**
 * Finds the most recently active friends first. When one row from each of them
 * fills a page, nothing older than the oldest of those rows (`cutoff`) is read.
 */
export async function listFriendsFeed({ database }, viewerId, pageQuery) {
  const { sortKey, rowLimit } = buildPageBounds(pageQuery);
  const selectFriendRows = allRows => sql`
    SELECT * FROM (${allRows}) shared WHERE user_id = friends.id AND (shown_at, id) < ${sortKey}`;
  // Sorted here, so that rows are built only for the candidates that the page needs.
  const candidates = sql`
    SELECT * FROM (${selectRowCandidates('friends')}) shared
    WHERE user_id = ANY(ARRAY(SELECT user_id FROM latest WHERE shown_at >= (TABLE cutoff)))
      AND (shown_at, id) < ${sortKey} AND shown_at >= (TABLE cutoff)
    ${NEWEST_FIRST}`;

  const rows = await database.query(sql`
    WITH friends AS (${selectFriendIds(viewerId)}),
    latest AS (
      SELECT newest.* FROM friends CROSS JOIN LATERAL (
        ${selectFriendRows(selectRowCandidates('friends'))} ${NEWEST_FIRST} LIMIT 1
      ) newest
    ),
    cutoff AS (
      SELECT CASE WHEN count(*) = ${rowLimit} THEN min(shown_at) ELSE '-infinity' END
      FROM (
        SELECT activity.shown_at FROM (SELECT * FROM latest ${NEWEST_FIRST}) recent
        CROSS JOIN LATERAL (${selectCompletionActivity('friends', raw('recent'))}) activity
        WHERE (SELECT count(*) FROM latest) >= ${rowLimit}
        LIMIT ${rowLimit}
      ) recent_rows
    )
    (${selectNewestRows('friends', candidates, rowLimit)})
    UNION ALL
    SELECT rsvp.* FROM friends CROSS JOIN LATERAL (
      ${selectFriendRows(RSVP_ACTIVITIES)} AND shown_at >= (TABLE cutoff)
      ${NEWEST_FIRST} LIMIT ${rowLimit}
    ) rsvp
    ${NEWEST_FIRST} LIMIT ${rowLimit}`);
  return buildPage(rows.map(buildActivityView), pageQuery.limit, getSortKey);
}
