import { createTextSchema, idSchema } from '@townbell/common/schemas/fields.js';
import { MAX_PUBLISHER_NAME_LENGTH } from '@townbell/common/schemas/publishers.js';
import { z } from 'zod';

import { empty, sql } from '../platform/database.js';
import {
  buildPage,
  buildSinglePage,
  parsePageQuery,
} from '../platform/paging.js';
import { selectPublisherColumns } from './publisherViews.js';

const SUGGESTION_COUNT = 8;
const TRIGRAM_LENGTH = 3;

const nameAndIdSchema = z.tuple([
  createTextSchema({ max: MAX_PUBLISHER_NAME_LENGTH }),
  idSchema,
]);

export function parseNamePageQuery(query) {
  return parsePageQuery(query, nameAndIdSchema);
}

// Ordered by name because follower counts change between pages.
async function listByName(database, viewerId, candidates, { after, limit }) {
  const cursorCondition = after
    ? sql`AND (search_name, id) > (normalize_name(${after[0]}), ${after[1]}::uuid)`
    : empty;
  const rows = await database.query(sql`
    SELECT ${selectPublisherColumns(viewerId)} FROM (${candidates}) publishers
    WHERE verified ${cursorCondition}
    ORDER BY search_name, id
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, ({ name, id }) => [name, id]);
}

/**
 * Pages through the verified publishers whose name contains `searchText`. Text
 * shorter than a trigram matches only the start of a word, which is indexed.
 */
export async function searchPublishers(database, viewerId, searchText, page) {
  if (searchText === '') {
    return listByName(database, viewerId, sql`TABLE publishers`, page);
  }
  // normalize_name also removes LIKE's special characters.
  const { term } = await database.queryOne(
    sql`SELECT normalize_name(${searchText}) AS term`,
  );
  if (term === '') {
    return buildSinglePage([]);
  }
  const pattern = term.length < TRIGRAM_LENGTH ? `% ${term}%` : `%${term}%`;
  const matches = sql`SELECT * FROM publishers WHERE ' ' || search_name LIKE ${pattern}`;
  return listByName(database, viewerId, matches, page);
}

export function listFollowedPublishers(database, userId, page) {
  // OFFSET 0 stops the planner from scanning every publisher in name order.
  const followed = sql`
    SELECT * FROM publishers
    WHERE id = ANY(ARRAY(SELECT publisher_id FROM follows WHERE user_id = ${userId}))
    OFFSET 0`;
  return listByName(database, userId, followed, page);
}

/**
 * Lists the offices of the user's own officials, then the most followed
 * publishers. Followed ones stay, so that a row does not vanish once tapped.
 */
export function listSuggestedPublishers(database, user) {
  return database.query(sql`
    WITH own_offices AS (
      SELECT publishers.id FROM officials
      JOIN publishers ON publishers.official_id = officials.id AND publishers.verified
      WHERE officials.active AND officials.state = ${user.state}
        AND (officials.chamber = 'senate' OR officials.district = ${user.district})
    ), most_followed AS (
      SELECT id FROM publishers WHERE verified
      ORDER BY follower_count DESC, id
      LIMIT ${SUGGESTION_COUNT}
    )
    SELECT ${selectPublisherColumns(user.id)} FROM publishers
    WHERE id = ANY(ARRAY(SELECT id FROM own_offices UNION SELECT id FROM most_followed))
    ORDER BY id IN (SELECT id FROM own_offices) DESC, follower_count DESC, id
    LIMIT ${SUGGESTION_COUNT}`);
}
