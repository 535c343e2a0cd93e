import { sql } from '../platform/database.js';
import { announceRelationship, emitFriendsChanged } from './relationships.js';

export async function eraseFriendData(context, transaction, userId) {
  const deletedRows = await transaction.query(sql`
    DELETE FROM friendships WHERE requester_id = ${userId} OR addressee_id = ${userId}
    RETURNING CASE WHEN requester_id = ${userId} THEN addressee_id ELSE requester_id END AS other_id`);
  await transaction.query(sql`
    DELETE FROM blocks WHERE blocker_id = ${userId} OR blocked_id = ${userId}`);

  const otherIds = deletedRows.map(row => row.otherId);
  emitFriendsChanged(context, transaction, otherIds);
  otherIds.forEach(otherId =>
    announceRelationship(context, transaction, [userId, otherId]),
  );
}
