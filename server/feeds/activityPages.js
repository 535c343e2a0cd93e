import { getSortKey } from '@townbell/common/feeds/ordering.js';

import { sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { buildActivityView } from './activityViews.js';
import {
  RSVP_ACTIVITIES,
  selectBlockedIds,
  selectCompletionActivities,
  selectFriendIds,
} from './audience.js';
import { buildPageBounds } from './pageBounds.js';

const NEWEST_FIRST = sql`ORDER BY shown_at DESC, id DESC`;

export async function listCommunityFeed({ database }, viewerId, pageQuery) {
  const { sortKey, rowLimit } = buildPageBounds(pageQuery);
  const rows = await database.query(sql`
    SELECT * FROM (${selectCompletionActivities('community')}) activities
    WHERE (shown_at, id) < ${sortKey} AND user_id <> ALL(ARRAY(${selectBlockedIds(viewerId)}))
    ${NEWEST_FIRST} LIMIT ${rowLimit}`);
  return buildPage(rows.map(buildActivityView), pageQuery.limit, getSortKey);
}

/**
 * Finds the `rowLimit` most recently active friends first. Their newest rows
 * alone fill a page, so no row older than the last of them (`cutoff`) is read.
 */
export async function listFriendsFeed({ database }, viewerId, pageQuery) {
  const { sortKey, rowLimit } = buildPageBounds(pageQuery);
  const completionActivities = selectCompletionActivities('friends');
  const selectFriendRows = activities => sql`
    SELECT * FROM (${activities}) activities
    WHERE user_id = friends.id AND (shown_at, id) < ${sortKey}
      AND shown_at >= (SELECT shown_at FROM cutoff)
    ${NEWEST_FIRST} LIMIT ${rowLimit}`;

  const rows = await database.query(sql`
    WITH all_friends AS (${selectFriendIds(viewerId)}),
    recent_friends AS (
      SELECT friends.id, newest.shown_at
      FROM all_friends friends
      CROSS JOIN LATERAL (
        SELECT shown_at FROM (${completionActivities}) activities
        WHERE user_id = friends.id AND (shown_at, id) < ${sortKey}
        ${NEWEST_FIRST} LIMIT 1
      ) newest
      ORDER BY newest.shown_at DESC FETCH FIRST ${rowLimit} ROWS WITH TIES
    ),
    cutoff AS (
      SELECT CASE WHEN count(*) >= ${rowLimit} THEN min(shown_at) ELSE '-infinity' END AS shown_at
      FROM recent_friends
    )
    SELECT friend_rows.* FROM recent_friends friends
    CROSS JOIN LATERAL (${selectFriendRows(completionActivities)}) friend_rows
    UNION ALL
    SELECT friend_rows.* FROM all_friends friends
    CROSS JOIN LATERAL (${selectFriendRows(RSVP_ACTIVITIES)}) friend_rows
    ${NEWEST_FIRST} LIMIT ${rowLimit}`);
  return buildPage(rows.map(buildActivityView), pageQuery.limit, getSortKey);
}
