import { sql } from '../platform/database.js';

/** Unlinks the user's completions and hides them from feeds. Counts are unchanged. */
export async function eraseCompletionData(context, transaction, userId) {
  await transaction.query(sql`
    UPDATE completions SET
      user_id = NULL, signer_name = NULL, signer_zip = NULL,
      visibility = 'private', friends_shown_at = NULL, public_shown_at = NULL
    WHERE user_id = ${userId}`);
  await transaction.query(
    sql`UPDATE participants SET user_id = NULL WHERE user_id = ${userId}`,
  );
}
