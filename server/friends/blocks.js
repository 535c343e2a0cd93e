import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import {
  announceRelationship,
  emitFriendsChanged,
  lockUserPair,
  matchBlock,
  matchFriendship,
} from './relationships.js';

/** Throws the same not_found as for an unknown user, so a block is not revealed. */
export async function requireNoBlock(database, userId, otherId) {
  const { isBlocked } = await database.queryOne(
    sql`SELECT ${matchBlock(userId, otherId)} AS is_blocked`,
  );
  if (isBlocked) {
    throw new ApiError('not_found');
  }
}

/** Also deletes any friendship or request between the two users. */
export function blockUser(context, userId, blockedId) {
  return context.database.runTransaction(async transaction => {
    await lockUserPair(transaction, userId, blockedId);
    const insertedRow = await transaction.queryOne(sql`
      INSERT INTO blocks (blocker_id, blocked_id, created_at)
      VALUES (${userId}, ${blockedId}, ${context.clock.now()})
      ON CONFLICT DO NOTHING RETURNING blocked_id`);
    if (!insertedRow) {
      return;
    }
    const deletedRow = await transaction.queryOne(sql`
      DELETE FROM friendships WHERE ${matchFriendship(userId, blockedId)}
      RETURNING status`);
    // The blocked user gets an event only if one of their own lists changed.
    emitFriendsChanged(
      context,
      transaction,
      deletedRow ? [userId, blockedId] : [userId],
    );
    announceRelationship(context, transaction, [userId, blockedId]);
  });
}

export function unblockUser(context, userId, blockedId) {
  return context.database.runTransaction(async transaction => {
    // The locks of lockUserPair, which would refuse a suspended `blockedId`.
    await transaction.query(sql`
      SELECT FROM users WHERE id IN (${userId}, ${blockedId}) ORDER BY id FOR NO KEY UPDATE`);
    const deletedRow = await transaction.queryOne(sql`
      DELETE FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${blockedId}
      RETURNING blocked_id`);
    if (deletedRow) {
      emitFriendsChanged(context, transaction, [userId]);
      announceRelationship(context, transaction, [userId, blockedId]);
    }
  });
}
