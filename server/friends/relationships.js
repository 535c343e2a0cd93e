import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { getUserRoom } from '../platform/sockets.js';

/** SQL condition: either user blocks the other. Ids are values or fragments. */
export function matchBlock(userId, otherId) {
  return sql`EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id = ${userId} AND blocked_id = ${otherId})
      OR (blocker_id = ${otherId} AND blocked_id = ${userId}))`;
}

/** SQL condition: the `friendships` row joins the two users, in either direction. */
export function matchFriendship(userId, otherId) {
  return sql`(
    (requester_id = ${userId} AND addressee_id = ${otherId})
    OR (requester_id = ${otherId} AND addressee_id = ${userId}))`;
}

/** Selects the `id` of each accepted friend of `userId`. */
export function selectFriendIds(userId) {
  return sql`
    SELECT addressee_id AS id FROM friendships
    WHERE requester_id = ${userId} AND status = 'accepted'
    UNION ALL
    SELECT requester_id FROM friendships
    WHERE addressee_id = ${userId} AND status = 'accepted'`;
}

/** Selects the `id` of each user who blocks, or is blocked by, `userId`. */
export function selectBlockedIds(userId) {
  return sql`
    SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}`;
}

/**
 * Returns `{ friendIds, blockedIds }`. While the caller holds lockActiveUser,
 * nobody can become a friend of `userId` or be unblocked.
 */
export function findRelationships(transaction, userId) {
  return transaction.queryOne(sql`
    SELECT to_json(ARRAY(${selectFriendIds(userId)})) AS friend_ids,
      to_json(ARRAY(${selectBlockedIds(userId)})) AS blocked_ids`);
}

/**
 * Like lockActiveUser, for both users; returns `{ user, otherUser }`. Rows are
 * locked in id order, so crossed requests run in turn and cannot deadlock.
 */
export async function lockUserPair(transaction, userId, otherId) {
  if (userId === otherId) {
    throw new ApiError('invalid_input', {
      fields: { userId: 'Choose someone other than yourself.' },
    });
  }
  const users = await transaction.query(sql`
    SELECT id, display_name FROM users
    WHERE id IN (${userId}, ${otherId}) AND deleted_at IS NULL AND suspended_at IS NULL
    ORDER BY id
    FOR NO KEY UPDATE`);
  const user = users.find(({ id }) => id === userId);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  // A user without a name is not visible to anyone.
  const otherUser = users.find(
    ({ id, displayName }) => id === otherId && displayName !== null,
  );
  return { user, otherUser: requireFound(otherUser) };
}

/** After the commit, tells the devices of `userIds` to reload their lists. */
export function emitFriendsChanged({ io }, transaction, userIds) {
  // Socket.IO treats an empty room list as every socket.
  if (userIds.length > 0) {
    transaction.onCommit(() =>
      io.to(userIds.map(getUserRoom)).emit(SERVER_EVENTS.friendsChanged, {}),
    );
  }
}

/** After the commit, announces that the two users' access to each other changed. */
export function announceRelationship({ announcer }, transaction, userIds) {
  transaction.onCommit(() =>
    announcer.announce(ANNOUNCEMENTS.relationshipChanged, { userIds }),
  );
}
