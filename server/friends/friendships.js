import { requireDisplayName } from '../accounts/users.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { requireNoBlock } from './blocks.js';
import {
  announceRelationship,
  emitFriendsChanged,
  lockUserPair,
  matchFriendship,
} from './relationships.js';

// Declining is silent: a declined request stays open for its requester, so
// every function here treats it like a pending one.

function findFriendship(transaction, userId, otherId) {
  return transaction.queryOne(sql`
    SELECT requester_id, status FROM friendships
    WHERE ${matchFriendship(userId, otherId)}
    FOR UPDATE`);
}

async function markAccepted(context, transaction, userId, requesterId) {
  await transaction.query(sql`
    UPDATE friendships SET status = 'accepted'
    WHERE requester_id = ${requesterId} AND addressee_id = ${userId}`);
  emitFriendsChanged(context, transaction, [userId, requesterId]);
  announceRelationship(context, transaction, [userId, requesterId]);
}

/** Returns the addressee as a Person. Crossed requests become a friendship. */
export function sendFriendRequest(context, userId, addresseeId) {
  return context.database.runTransaction(async transaction => {
    const { user, otherUser } = await lockUserPair(
      transaction,
      userId,
      addresseeId,
    );
    requireDisplayName(user);
    await requireNoBlock(transaction, userId, addresseeId);

    const friendship = await findFriendship(transaction, userId, addresseeId);
    if (friendship?.status === 'accepted') {
      return { ...otherUser, relationship: 'friend' };
    }
    if (friendship?.requesterId === addresseeId) {
      await markAccepted(context, transaction, userId, addresseeId);
      return { ...otherUser, relationship: 'friend' };
    }
    if (!friendship) {
      await transaction.query(sql`
        INSERT INTO friendships (requester_id, addressee_id, status, created_at)
        VALUES (${userId}, ${addresseeId}, 'pending', ${context.clock.now()})`);
      emitFriendsChanged(context, transaction, [userId, addresseeId]);
    }
    return { ...otherUser, relationship: 'outgoing' };
  });
}

/** Returns the requester as a Person. */
export function acceptFriendRequest(context, userId, requesterId) {
  return context.database.runTransaction(async transaction => {
    const { otherUser } = await lockUserPair(transaction, userId, requesterId);
    const friendship = await findFriendship(transaction, userId, requesterId);
    if (friendship?.status === 'accepted') {
      return { ...otherUser, relationship: 'friend' };
    }
    if (friendship?.requesterId !== requesterId) {
      throw new ApiError('not_found', {
        message: 'That friend request is no longer open.',
      });
    }
    await markAccepted(context, transaction, userId, requesterId);
    return { ...otherUser, relationship: 'friend' };
  });
}

export function declineFriendRequest(context, userId, requesterId) {
  return context.database.runTransaction(async transaction => {
    await transaction.query(sql`
      UPDATE friendships SET status = 'declined'
      WHERE requester_id = ${requesterId} AND addressee_id = ${userId} AND status = 'pending'`);
    emitFriendsChanged(context, transaction, [userId]);
  });
}

export function cancelFriendRequest(context, userId, addresseeId) {
  return context.database.runTransaction(async transaction => {
    const deletedRow = await transaction.queryOne(sql`
      DELETE FROM friendships
      WHERE requester_id = ${userId} AND addressee_id = ${addresseeId} AND status <> 'accepted'
      RETURNING status`);
    if (deletedRow) {
      emitFriendsChanged(context, transaction, [userId, addresseeId]);
    }
  });
}

export function removeFriend(context, userId, friendId) {
  return context.database.runTransaction(async transaction => {
    const deletedRow = await transaction.queryOne(sql`
      DELETE FROM friendships
      WHERE ${matchFriendship(userId, friendId)} AND status = 'accepted'
      RETURNING status`);
    if (deletedRow) {
      emitFriendsChanged(context, transaction, [userId, friendId]);
      announceRelationship(context, transaction, [userId, friendId]);
    }
  });
}
