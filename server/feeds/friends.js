import { selectFriendIds } from '../friends/relationships.js';
import { raw, sql } from '../platform/database.js';
import { listActivityPages, selectNewestRows } from './activityPages.js';
import {
  RSVP_ACTIVITIES,
  selectCompletionActivity,
  selectRowCandidates,
} from './audience.js';
import { createPageLoader, CURSOR_SORT_KEY } from './pageRequests.js';

const NEWEST_FIRST = sql`ORDER BY shown_at DESC, id DESC`;

/** Selects the oldest time in `rows` if they fill a page: no older row can be on it. */
function selectCutoff(rows) {
  return sql`
    SELECT CASE WHEN count(*) = requests.row_limit THEN min(shown_at) ELSE '-infinity' END
    FROM (${rows}) known_rows`;
}

/** Selects the friends' rows among `allRows`, from the cursor back to `cutoff`. */
function selectFriendRows(allRows, cutoff) {
  return sql`
    SELECT * FROM (${allRows}) shared
    WHERE user_id = ANY(ARRAY(TABLE friends))
      AND (shown_at, id) < ${CURSOR_SORT_KEY} AND shown_at >= (${cutoff})`;
}

// One row for each of the most recently active friends. With fewer friends than
// two pages have rows, finding this cutoff costs more than it saves.
const LATEST_ROWS = sql`
  SELECT activity.shown_at
  FROM (
    SELECT newest.* FROM friends CROSS JOIN LATERAL (
      SELECT * FROM (${selectRowCandidates('friends')}) shared
      WHERE user_id = friends.id AND (shown_at, id) < ${CURSOR_SORT_KEY}
      ${NEWEST_FIRST} LIMIT 1
    ) newest
    ${NEWEST_FIRST}
  ) latest
  CROSS JOIN LATERAL (${selectCompletionActivity('friends', raw('latest'))}) activity
  WHERE (SELECT count(*) FROM friends) >= 2 * requests.row_limit
  LIMIT requests.row_limit`;

// Sorted here, so that rows are built only for the candidates that the page needs.
const CANDIDATES = sql`
  ${selectFriendRows(selectRowCandidates('friends'), selectCutoff(LATEST_ROWS))}
  ${NEWEST_FIRST}`;

const PAGE_ROWS = sql`
  WITH friends AS (${selectFriendIds(sql`requests.viewer_id`)}),
  completion_rows AS (${selectNewestRows('friends', CANDIDATES)})
  TABLE completion_rows
  UNION ALL
  ${selectFriendRows(RSVP_ACTIVITIES, selectCutoff(sql`TABLE completion_rows`))}
  ${NEWEST_FIRST} LIMIT requests.row_limit`;

/** Returns `loadPage(pageRequest)`, which resolves to a page of Activity. */
export function createFriendsPageLoader({ database }) {
  return createPageLoader(pageRequests =>
    listActivityPages(database, pageRequests, PAGE_ROWS),
  );
}
