import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';

import { sql } from '../platform/database.js';
import {
  recordAcceptances,
  recordCancellation,
  recordRefusal,
} from './attempts.js';

const BATCH_DELAY_MS = 10;
const RECORD_RETRY_DELAY_MS = 500;

const BATCH_OPTIONS = {
  cache: false,
  batchScheduleFn: runBatch => setTimeout(runBatch, BATCH_DELAY_MS),
};

const batchersByContext = new WeakMap();

async function findQueuedMessages(database, messageIds) {
  const messages = await database.query(sql`
    SELECT messages.id, completion_id, user_id, channel, to_address, sender_name,
      subject, body, attempts, messages.created_at,
      users.email AS reply_to, users.suspended_at IS NOT NULL AS is_sender_suspended,
      (SELECT actions.state = 'removed' FROM completions JOIN actions ON actions.id = action_id
        WHERE completions.id = completion_id) AS is_action_removed,
      (SELECT json_build_object('name', name, 'lastName', last_name, 'chamber', chamber, 'state', state)
        FROM officials WHERE id = to_official_id) AS recipient
    FROM outbound_messages messages JOIN users ON users.id = user_id
    WHERE messages.id = ANY(${messageIds}) AND status = 'queued'`);
  return messageIds.map(id => messages.find(message => message.id === id));
}

// A closed action is no reason: the letter was written while it was open.
function findCancellationReason({ isSenderSuspended, isActionRemoved }) {
  if (isSenderSuspended) {
    return 'Your account was suspended.';
  }
  return isActionRemoved ? 'An admin removed this action.' : null;
}

// Failing the job instead would run it again and send the letter twice.
async function retryUntilRecorded({ logger }, recordAttempt) {
  while (true) {
    try {
      return await recordAttempt();
    } catch (error) {
      logger.error({ error }, 'Recording a letter attempt failed; retrying');
      await sleep(RECORD_RETRY_DELAY_MS);
    }
  }
}

function createBatchers(context) {
  return {
    queuedMessages: new DataLoader(
      messageIds => findQueuedMessages(context.database, messageIds),
      BATCH_OPTIONS,
    ),
    acceptances: new DataLoader(async messageIds => {
      await retryUntilRecorded(context, () =>
        recordAcceptances(context, messageIds),
      );
      return messageIds;
    }, BATCH_OPTIONS),
  };
}

/** Concurrent jobs share one read and one commit. */
function getBatchers(context) {
  if (!batchersByContext.has(context)) {
    batchersByContext.set(context, createBatchers(context));
  }
  return batchersByContext.get(context);
}

/** The job that makes one attempt to send a message. */
export async function sendLetter(context, { messageId, attempts }) {
  const { queuedMessages, acceptances } = getBatchers(context);
  const message = await queuedMessages.load(messageId);
  if (message?.attempts !== attempts) {
    return;
  }
  const cancellationReason = findCancellationReason(message);
  if (cancellationReason) {
    await recordCancellation(context, message, cancellationReason);
    return;
  }
  try {
    await context.messageSender.send(message.channel, message.toAddress, {
      messageId,
      senderName: message.senderName,
      replyTo: message.replyTo,
      subject: message.subject,
      text: message.body,
      recipient: message.recipient,
      date: message.createdAt,
    });
  } catch (error) {
    // A send that the shutdown interrupted uses no attempt: the job runs again.
    if (context.isStopping && !error.responseCode) {
      throw error;
    }
    context.logger.warn({ error }, 'MessageSender refused a letter');
    await retryUntilRecorded(context, () =>
      recordRefusal(context, message, error),
    );
    return;
  }
  await acceptances.load(messageId);
}
