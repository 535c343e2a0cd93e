import { empty, sql } from '../../platform/database.js';
import { buildPage } from '../../platform/paging.js';
import { COMPLETION_COLUMNS } from '../completionRows.js';

/** Lists a page of Completions, newest first. A removed `action` is null. */
export async function listHistory(database, userId, { limit, after }) {
  const cursorCondition = after
    ? sql`AND (occurred_at, id) < (${after[0]}, ${after[1]})`
    : empty;
  const rows = await database.query(sql`
    SELECT ${COMPLETION_COLUMNS},
      (SELECT json_build_object('title', actions.title, 'publisherName', publishers.name)
        FROM actions JOIN publishers ON publishers.id = actions.publisher_id
        WHERE actions.id = completions.action_id AND actions.state <> 'removed') AS action,
      (SELECT json_build_object('name', name, 'chamber', chamber, 'state', state)
        FROM officials WHERE officials.id = completions.official_id) AS official
    FROM completions
    WHERE user_id = ${userId} ${cursorCondition}
    ORDER BY occurred_at DESC, id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, row => [row.occurredAt, row.id]);
}

export function countHistory(database, userId) {
  return database.query(sql`
    SELECT method, outcome, count(*) FROM completions
    WHERE user_id = ${userId}
    GROUP BY method, outcome
    ORDER BY method, outcome`);
}
