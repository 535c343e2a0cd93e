import { sql } from '../platform/database.js';
import { deleteFollow } from './follows.js';

/** Deletes the user's follows, editor rights and applications. Verified publishers stay. */
export async function erasePublisherData(context, transaction, userId) {
  // A fixed order keeps simultaneous deletions from deadlocking on publishers.
  const follows = await transaction.query(sql`
    SELECT publisher_id FROM follows WHERE user_id = ${userId} ORDER BY publisher_id`);
  for (const { publisherId } of follows) {
    await deleteFollow(transaction, userId, publisherId);
  }
  await transaction.query(
    sql`DELETE FROM publisher_editors WHERE user_id = ${userId}`,
  );
  await transaction.query(
    sql`DELETE FROM publishers WHERE applicant_id = ${userId} AND NOT verified`,
  );
}
