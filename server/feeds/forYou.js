import { getSortKey } from '@townbell/common/feeds/ordering.js';

import {
  buildActionViews,
  selectActionColumns,
} from '../actions/actionViews.js';
import { sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { IS_LISTED_ACTION } from './audience.js';
import { buildPageBounds } from './pageBounds.js';

/** Returns a page of Action from the publishers that `viewerId` follows. */
export async function listForYouFeed(context, viewerId, pageQuery) {
  const { sortKey, rowLimit } = buildPageBounds(pageQuery);
  const rows = await context.database.query(sql`
    WITH page AS (
      SELECT newest.id
      FROM follows
      CROSS JOIN LATERAL (
        SELECT id, published_at FROM actions
        WHERE publisher_id = follows.publisher_id AND ${IS_LISTED_ACTION}
          AND (published_at, id) < ${sortKey}
        ORDER BY published_at DESC, id DESC LIMIT ${rowLimit}
      ) newest
      WHERE follows.user_id = ${viewerId}
      ORDER BY newest.published_at DESC, newest.id DESC LIMIT ${rowLimit}
    )
    SELECT ${selectActionColumns(viewerId)}
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE actions.id = ANY(ARRAY(SELECT id FROM page))
    ORDER BY actions.published_at DESC, actions.id DESC`);
  const page = buildPage(rows, pageQuery.limit, getSortKey);
  return { ...page, items: await buildActionViews(context, page.items) };
}
