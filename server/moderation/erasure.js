import { sql } from '../platform/database.js';

/** Deletes the reports by and about the user, whose reasons can name them. */
export async function eraseModerationData(context, transaction, userId) {
  await transaction.query(sql`
    DELETE FROM reports
    WHERE reporter_id = ${userId} OR (target_type = 'user' AND target_id = ${userId})`);
}
