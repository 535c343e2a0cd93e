import { setCompletionOutcomes } from '../completions/completionWrites.js';
import { sql } from '../platform/database.js';

/** Cancels the user's unsent letters and erases the text of all of them. */
export async function eraseLetterData(context, transaction, userId) {
  // Locks in id order, as recordAcceptances does.
  const messages = await transaction.query(sql`
    SELECT completion_id, status FROM outbound_messages
    WHERE user_id = ${userId}
    ORDER BY id FOR UPDATE`);
  await transaction.query(sql`
    UPDATE outbound_messages
    SET user_id = NULL, request_id = NULL, sender_name = NULL, subject = NULL, body = NULL,
      next_attempt_at = NULL, status = CASE status WHEN 'queued' THEN 'failed' ELSE status END
    WHERE user_id = ${userId}`);
  const cancelledCompletionIds = messages
    .filter(({ status }) => status === 'queued')
    .map(({ completionId }) => completionId);
  await setCompletionOutcomes(
    context,
    transaction,
    cancelledCompletionIds,
    'failed',
  );
}
