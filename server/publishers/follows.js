import { lockActiveUser } from '../accounts/users.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';

// For You reads an index range per followed publisher, so the count is bounded.
export const MAX_FOLLOW_COUNT = 500;

/** `countDelta` is 1 for an inserted `follow` and -1 for a deleted one. */
async function updateFollowerCounts(transaction, follow, countDelta) {
  const { publisherId, notify } = follow;
  await transaction.query(sql`
    UPDATE publishers SET
      follower_count = follower_count + ${countDelta},
      muted_count = muted_count + ${notify ? 0 : countDelta}
    WHERE id = ${publisherId}`);
}

async function updateNotifySetting({ clock }, transaction, follow) {
  const { userId, publisherId, notify } = follow;
  await transaction.query(sql`
    UPDATE follows SET notify = ${notify}, notify_changed_at = ${clock.now()}
    WHERE user_id = ${userId} AND publisher_id = ${publisherId}`);
  await transaction.query(sql`
    UPDATE publishers SET muted_count = muted_count + ${notify ? -1 : 1}
    WHERE id = ${publisherId}`);
}

async function requireFollowCapacity(transaction, userId) {
  const { followCount } = await transaction.queryOne(sql`
    SELECT count(*) AS follow_count FROM follows WHERE user_id = ${userId}`);
  if (followCount >= MAX_FOLLOW_COUNT) {
    throw new ApiError('conflict', {
      message: `You can follow up to ${MAX_FOLLOW_COUNT} publishers. Unfollow one first.`,
    });
  }
}

/** Idempotent. Without `notify`, a new follow notifies and an existing one is kept. */
export function followPublisher(context, userId, publisherId, notify = null) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, userId);
    const existingFollow = await transaction.queryOne(sql`
      SELECT notify FROM follows WHERE user_id = ${userId} AND publisher_id = ${publisherId}`);
    if (existingFollow) {
      if (notify !== null && notify !== existingFollow.notify) {
        await updateNotifySetting(context, transaction, {
          userId,
          publisherId,
          notify,
        });
      }
      return;
    }

    await requireFollowCapacity(transaction, userId);
    const follow = await transaction.queryOne(sql`
      INSERT INTO follows (user_id, publisher_id, notify, created_at)
      SELECT ${userId}, id, ${notify ?? true}, ${context.clock.now()}
      FROM publishers WHERE id = ${publisherId} AND verified
      RETURNING publisher_id, notify`);
    await updateFollowerCounts(transaction, requireFound(follow), 1);
  });
}

/** Deletes the follow, if it exists. The caller holds the user's row lock. */
export async function deleteFollow(transaction, userId, publisherId) {
  const follow = await transaction.queryOne(sql`
    DELETE FROM follows WHERE user_id = ${userId} AND publisher_id = ${publisherId}
    RETURNING publisher_id, notify`);
  if (follow) {
    await updateFollowerCounts(transaction, follow, -1);
  }
}

export function unfollowPublisher(context, userId, publisherId) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await deleteFollow(transaction, userId, publisherId);
  });
}
