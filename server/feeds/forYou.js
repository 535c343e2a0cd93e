import { getSortKey } from '@townbell/common/feeds/ordering.js';

import {
  buildActionViews,
  buildOwnCompletionViews,
  selectOwnCompletions,
  SHARED_ACTION_COLUMNS,
} from '../actions/actionViews.js';
import { sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { IS_LISTED_ACTION } from './audience.js';
import {
  buildRequestTable,
  createPageLoader,
  CURSOR_SORT_KEY,
} from './pageRequests.js';

const PAGE_ACTION_IDS = sql`
  SELECT newest.id
  FROM follows CROSS JOIN LATERAL (
    SELECT id, published_at FROM actions
    WHERE publisher_id = follows.publisher_id AND ${IS_LISTED_ACTION}
      AND (published_at, id) < ${CURSOR_SORT_KEY}
    ORDER BY published_at DESC, id DESC LIMIT requests.row_limit
  ) newest
  WHERE follows.user_id = requests.viewer_id
  ORDER BY newest.published_at DESC, newest.id DESC LIMIT requests.row_limit`;

/**
 * Returns each action on any of the pages once, newest first. `completionsByRequest`
 * pairs the index of each request that lists it with that viewer's completions.
 */
function findPageActions(database, pageRequests) {
  const ownCompletions = selectOwnCompletions(
    sql`requests.viewer_id`,
    sql`page.id`,
  );
  return database.query(sql`
    SELECT action.*, cards.completions_by_request
    FROM (
      SELECT page.id, json_agg(json_build_array(requests.index, (${ownCompletions})))
        AS completions_by_request
      FROM ${buildRequestTable(pageRequests)} CROSS JOIN LATERAL (${PAGE_ACTION_IDS}) page
      GROUP BY page.id
    ) cards
    CROSS JOIN LATERAL (
      SELECT ${SHARED_ACTION_COLUMNS}
      FROM actions JOIN publishers ON publishers.id = actions.publisher_id
      -- LIMIT keeps this an index lookup: the planner cannot estimate the number of cards.
      WHERE actions.id = cards.id LIMIT 1
    ) action
    ORDER BY action.published_at DESC, action.id DESC`);
}

function addOwnCompletions(action, completions) {
  return completions.length === 0
    ? action
    : { ...action, myCompletions: buildOwnCompletionViews(completions) };
}

async function listForYouPages(context, pageRequests) {
  const rows = await findPageActions(context.database, pageRequests);
  const actions = await buildActionViews(context, rows);

  const cardsByRequest = pageRequests.map(() => []);
  rows.forEach(({ completionsByRequest }, rowIndex) => {
    for (const [requestIndex, completions] of completionsByRequest) {
      cardsByRequest[requestIndex].push(
        addOwnCompletions(actions[rowIndex], completions),
      );
    }
  });
  return pageRequests.map(({ limit }, requestIndex) =>
    buildPage(cardsByRequest[requestIndex], limit, getSortKey),
  );
}

/** Returns `loadPage(pageRequest)`, which resolves to a page of Action from followed publishers. */
export function createForYouPageLoader(context) {
  return createPageLoader(pageRequests =>
    listForYouPages(context, pageRequests),
  );
}
