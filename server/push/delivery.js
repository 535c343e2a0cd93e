import { MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';

import { sql } from '../platform/database.js';
import { enqueueJob } from '../platform/jobs.js';
import { fanOutMessages } from './fanOut.js';
import { buildPush, findUnexpiredMessage } from './messages.js';

const BATCH_SIZE = 5000;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** `publisherId` is given when the message still needs its fan-out. */
export function enqueuePush(transaction, { messageId, publisherId }) {
  return enqueueJob(transaction, 'sendPush', { messageId, publisherId });
}

function getRetryDelayMs(retryCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

/** Hands `message` to the gateway, and queues a retry for only the refused users. */
async function sendBatch(context, message, userIds, retryCount) {
  const { database, logger, pushGateway } = context;
  const { title, body, data } = buildPush(message);
  const results = await Promise.allSettled(
    userIds.map(async userId => pushGateway.send(userId, title, body, data)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (!failure) {
    return;
  }
  logger.warn({ error: failure.reason }, 'PushGateway.send failed');
  await enqueueJob(
    database,
    'retryPush',
    {
      messageId: message.id,
      userIds: userIds.filter(
        (_, index) => results[index].status === 'rejected',
      ),
      retryCount: retryCount + 1,
    },
    { delayMs: getRetryDelayMs(retryCount) },
  );
}

async function listNextRecipientIds(database, message) {
  // A LIMIT that the planner cannot read makes it walk the primary key. Otherwise
  // it expects few rows for a new message and sorts them all for every batch.
  const { userIds } = await database.queryOne(sql`
    SELECT to_json(ARRAY(
      SELECT user_id FROM notifications
      WHERE message_id = ${message.id} AND user_id > ${message.lastSentUserId}
      ORDER BY user_id LIMIT (SELECT ${BATCH_SIZE}::integer)
    )) AS user_ids`);
  return userIds;
}

/** Sends the next batch and returns whether more recipients may remain. */
async function sendNextBatch(context, messageId) {
  const message = await findUnexpiredMessage(context, messageId);
  if (!message) {
    return false;
  }
  const userIds = await listNextRecipientIds(context.database, message);
  if (userIds.length === 0) {
    return false;
  }
  await sendBatch(context, message, userIds, 0);
  await context.database.query(sql`
    UPDATE push_messages SET last_sent_user_id = ${userIds.at(-1)} WHERE id = ${messageId}`);
  return userIds.length === BATCH_SIZE;
}

async function sendPush(context, { messageId, publisherId }) {
  if (publisherId) {
    await fanOutMessages(context, publisherId);
  }
  let hasMoreRecipients = true;
  while (hasMoreRecipients) {
    hasMoreRecipients = await sendNextBatch(context, messageId);
  }
}

/** Retries until the push expires, skipping users who have fetched it meanwhile. */
async function retryPush(context, { messageId, userIds, retryCount }) {
  const message = await findUnexpiredMessage(context, messageId);
  if (!message) {
    return;
  }
  const rows = await context.database.query(sql`
    SELECT user_id FROM notifications WHERE message_id = ${messageId} AND user_id = ANY(${userIds})
    EXCEPT
    SELECT user_id FROM push_receipts WHERE message_id = ${messageId} AND user_id = ANY(${userIds})`);
  const remainingUserIds = rows.map(row => row.userId);
  await sendBatch(context, message, remainingUserIds, retryCount);
}

export const DELIVERY_TASKS = { sendPush, retryPush };
