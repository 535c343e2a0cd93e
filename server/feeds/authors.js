import { raw, sql } from '../platform/database.js';
import {
  IS_LISTED_ACTION,
  matchSharedCompletion,
  selectAudience,
} from './audience.js';

/**
 * Returns `{ userId, isSuspended, hasPublicRows, communityAudience,
 * friendsAudience }` for each of `userIds` that is not deleted.
 */
export function findAuthors(database, userIds) {
  return database.query(sql`
    SELECT users.id AS user_id, users.suspended_at IS NOT NULL AS is_suspended,
      EXISTS (
        SELECT FROM completions JOIN actions ON actions.id = completions.action_id
        WHERE completions.user_id = users.id
          AND ${matchSharedCompletion('community')} AND ${IS_LISTED_ACTION}
      ) AS has_public_rows,
      ${selectAudience('community', raw('users.id'))} AS community_audience,
      ${selectAudience('friends', raw('users.id'))} AS friends_audience
    FROM users WHERE users.id = ANY(${userIds}) AND users.deleted_at IS NULL`);
}
