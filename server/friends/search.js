import { MAX_PEOPLE_RESULT_COUNT } from '@townbell/common/schemas/friends.js';

import { sql } from '../platform/database.js';
import { matchBlock, matchFriendship } from './relationships.js';

const MAX_CODE_POINT = '\u{10ffff}';

function selectRelationship(viewerId) {
  return sql`coalesce((
    SELECT CASE
      WHEN status = 'accepted' THEN 'friend'
      WHEN requester_id = ${viewerId} THEN 'outgoing'
      WHEN status = 'pending' THEN 'incoming'
    END
    FROM friendships WHERE ${matchFriendship(viewerId, sql`matches.id`)}
  ), 'none')`;
}

/**
 * Lists people whose name starts with `query`, then those with a later word
 * that does. Neither part sorts all of its matches, so common names stay fast.
 */
export function searchPeople(database, viewerId, query) {
  const prefix = sql`normalize_name(${query})`;
  const isVisible = sql`
    id <> ${viewerId} AND suspended_at IS NULL AND NOT ${matchBlock(viewerId, sql`id`)}`;
  // MATERIALIZED hides the LIMIT from the planner, which would otherwise choose
  // a table scan over the trigram index. Rows are still read on demand.
  // A prefix without letters or digits has no trigrams to look up.
  return database.query(sql`
    WITH later_word_matches AS MATERIALIZED (
      SELECT id, display_name, search_name, suspended_at FROM users
      WHERE ${prefix} ~ '[[:alnum:]]'
        AND substring(search_name FROM ' .*') LIKE '% ' || ${prefix} || '%'
    ), matches AS (
      (SELECT id, display_name, search_name, 1 AS rank FROM users
        WHERE ${prefix} <> '' AND ${isVisible}
          AND search_name BETWEEN ${prefix} AND ${prefix} || ${MAX_CODE_POINT}
        ORDER BY search_name, id
        LIMIT ${MAX_PEOPLE_RESULT_COUNT})
      UNION ALL
      (SELECT id, display_name, search_name, 2 AS rank FROM later_word_matches
        WHERE NOT starts_with(search_name, ${prefix}) AND ${isVisible})
      LIMIT ${MAX_PEOPLE_RESULT_COUNT}
    )
    SELECT id, display_name, ${selectRelationship(viewerId)} AS relationship
    FROM matches
    ORDER BY rank, search_name, id
    LIMIT ${MAX_PEOPLE_RESULT_COUNT}`);
}
