import { MINUTE_MS } from '@townbell/common/constants.js';
import { HISTORY_LINK } from '@townbell/common/links.js';
import { formatOfficialSalutation } from '@townbell/common/officials.js';

import { setCompletionOutcomes } from '../completions/completionWrites.js';
import { sql } from '../platform/database.js';
import { enqueueJob } from '../platform/jobs.js';
import { notifyUsers } from '../push/notifications.js';
import { announceLetterChange } from './statusEvents.js';

export const SEND_LETTER_TASK = 'sendLetter';

const RETRY_DELAYS_MS = [1, 5, 30].map(minutes => minutes * MINUTE_MS);

/** `attempts` is the number made so far; a job with a stale count does nothing. */
export function enqueueAttempt(transaction, { messageId, attempts, delayMs }) {
  return enqueueJob(
    transaction,
    SEND_LETTER_TASK,
    { messageId, attempts },
    { delayMs },
  );
}

/** Marks the messages as sent. Idempotent. */
export function recordAcceptances(context, messageIds) {
  return context.database.runTransaction(async transaction => {
    // Locks in id order, as eraseLetterData does.
    const sentMessages = await transaction.query(sql`
      UPDATE outbound_messages
      SET status = 'sent', attempts = attempts + 1, error = NULL,
        next_attempt_at = NULL, sent_at = ${context.clock.now()}
      WHERE id = ANY(ARRAY(
        SELECT id FROM outbound_messages
        WHERE id = ANY(${messageIds}) AND status = 'queued'
        ORDER BY id FOR UPDATE
      ))
      RETURNING completion_id, user_id`);
    await setCompletionOutcomes(
      context,
      transaction,
      sentMessages.map(({ completionId }) => completionId),
      'sent',
    );
    sentMessages.forEach(message =>
      announceLetterChange(context, transaction, message),
    );
  });
}

// The sender's own error text is not stored: it can quote addresses and hosts.
function describeRefusal(sendError) {
  return sendError.responseCode
    ? 'The mail server refused it.'
    : "The mail server couldn't be reached.";
}

// Waits for a deletion in progress, so that no notice is stored after it.
function lockSender(transaction, { userId }) {
  return transaction.query(
    sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
  );
}

async function reportFinalFailure(context, transaction, message, noticeBody) {
  const { channel, completionId, userId } = message;
  await setCompletionOutcomes(context, transaction, [completionId], 'failed');
  await notifyUsers(context, transaction, {
    userIds: [userId],
    title: `Your ${channel} wasn't sent`,
    body: noticeBody,
    url: HISTORY_LINK,
  });
}

/** Schedules the next attempt, or fails the message after the last. Idempotent. */
export function recordRefusal(context, message, sendError) {
  const delayMs = RETRY_DELAYS_MS[message.attempts];
  const isFinal = delayMs === undefined;
  const nextAttemptAt = isFinal
    ? null
    : new Date(context.clock.now().getTime() + delayMs);

  return context.database.runTransaction(async transaction => {
    await lockSender(transaction, message);
    const nextAttempt = await transaction.queryOne(sql`
      UPDATE outbound_messages
      SET status = ${isFinal ? 'failed' : 'queued'}, attempts = attempts + 1,
        error = ${describeRefusal(sendError)}, next_attempt_at = ${nextAttemptAt}
      WHERE id = ${message.id} AND status = 'queued' AND attempts = ${message.attempts}
      RETURNING id AS message_id, attempts`);
    if (!nextAttempt) {
      return;
    }
    if (isFinal) {
      await reportFinalFailure(
        context,
        transaction,
        message,
        `We couldn't get your letter to ${formatOfficialSalutation(message.recipient)}. You can try again from your history.`,
      );
    } else {
      await enqueueAttempt(transaction, { ...nextAttempt, delayMs });
    }
    announceLetterChange(context, transaction, message);
  });
}

/** Fails the message with `reason`, without another attempt. Idempotent. */
export function recordCancellation(context, message, reason) {
  return context.database.runTransaction(async transaction => {
    await lockSender(transaction, message);
    const cancelledMessage = await transaction.queryOne(sql`
      UPDATE outbound_messages SET status = 'failed', error = ${reason}, next_attempt_at = NULL
      WHERE id = ${message.id} AND status = 'queued'
      RETURNING id`);
    if (!cancelledMessage) {
      return;
    }
    await reportFinalFailure(
      context,
      transaction,
      message,
      `Your letter to ${formatOfficialSalutation(message.recipient)} was cancelled. ${reason}`,
    );
    announceLetterChange(context, transaction, message);
  });
}
