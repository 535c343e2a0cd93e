import { createTextSchema, idSchema } from '@townbell/common/schemas/fields.js';
import { MAX_DISPLAY_NAME_LENGTH } from '@townbell/common/schemas/profile.js';
import { z } from 'zod';

import { empty, sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { selectFriendIds } from './relationships.js';

/** The cursor of every list here: `[displayName, id]`. */
export const personSortKeySchema = z.tuple([
  createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH }),
  idSchema,
]);

function selectRelatedIds(userId, relationship) {
  const statementByRelationship = {
    friend: selectFriendIds(userId),
    incoming: sql`
      SELECT requester_id FROM friendships WHERE addressee_id = ${userId} AND status = 'pending'`,
    // Includes declined requests, because declining is silent.
    outgoing: sql`
      SELECT addressee_id FROM friendships WHERE requester_id = ${userId} AND status <> 'accepted'`,
    blocked: sql`SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}`,
  };
  return statementByRelationship[relationship];
}

/** Returns a page, by name, of the people who have `relationship` to `userId`. */
export async function listPeople(
  database,
  userId,
  relationship,
  { limit, after },
) {
  const cursorCondition = after
    ? sql`AND (search_name, id) > (normalize_name(${after[0]}), ${after[1]})`
    : empty;
  const rows = await database.query(sql`
    SELECT id, display_name, ${relationship}::text AS relationship FROM users
    WHERE id = ANY(ARRAY(${selectRelatedIds(userId, relationship)}))
      AND suspended_at IS NULL ${cursorCondition}
    ORDER BY search_name, id
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, person => [person.displayName, person.id]);
}
