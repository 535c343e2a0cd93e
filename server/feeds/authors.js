import { raw, sql } from '../platform/database.js';
import { selectAudience } from './audience.js';

/**
 * Returns `{ userId, isSuspended, wasInCommunity, communityAudience,
 * friendsAudience }` for each of `userIds` that is not deleted.
 */
export function findAuthors(database, userIds) {
  return database.query(sql`
    SELECT users.id AS user_id, users.suspended_at IS NOT NULL AS is_suspended,
      EXISTS (
        SELECT FROM completions WHERE user_id = users.id AND public_shown_at IS NOT NULL
      ) AS was_in_community,
      ${selectAudience('community', raw('users.id'))} AS community_audience,
      ${selectAudience('friends', raw('users.id'))} AS friends_audience
    FROM users WHERE users.id = ANY(${userIds}) AND users.deleted_at IS NULL`);
}
