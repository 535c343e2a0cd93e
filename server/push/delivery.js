import { MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';

import { sql } from '../platform/database.js';
import { enqueueJob } from '../platform/jobs.js';
import { deleteBatch, listBatchIds, listBatchUserIds } from './batches.js';
import { fanOutMessages } from './fanOut.js';
import {
  ensureInboxRows,
  insertInboxRows,
  insertInboxRowsInOrder,
} from './inboxRows.js';
import { buildPush, findUnexpiredMessage } from './messages.js';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** `publisherId` is given when the message still needs its fan-out. */
export function enqueuePush(transaction, { messageId, publisherId }) {
  return enqueueJob(transaction, 'sendPush', { messageId, publisherId });
}

function getRetryDelayMs(retryCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
}

function findFailure(results) {
  return results.find(result => result.status === 'rejected');
}

/** Hands `message` to the gateway, and queues a retry for only the refused users. */
async function sendToUsers(context, message, userIds, retryCount) {
  const { database, logger, pushGateway } = context;
  const { title, body, data } = buildPush(message);
  const results = await Promise.allSettled(
    userIds.map(async userId => pushGateway.send(userId, title, body, data)),
  );
  const failure = findFailure(results);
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

async function sendBatch(context, messageId, batchId) {
  const [message, userIds] = await Promise.all([
    findUnexpiredMessage(context, messageId),
    listBatchUserIds(context.database, batchId),
  ]);
  if (message) {
    await sendToUsers(context, message, userIds, 0);
  }
}

async function sendBatches(context, messageId, batchIds) {
  for (const batchId of batchIds) {
    await sendBatch(context, messageId, batchId);
    // ensureInboxRows requires that sending leads the inbox by at most one batch.
    await insertInboxRows(context.database, batchId);
    await deleteBatch(context.database, batchId);
  }
}

async function sendPush(context, { messageId, publisherId }) {
  if (publisherId) {
    await fanOutMessages(context, publisherId);
  }
  const batchIds = await listBatchIds(context.database, messageId);
  // The batches are committed, so sending and inserting can run side by side.
  // Both must settle before a failure is thrown, or the job's retry would overlap them.
  const results = await Promise.allSettled([
    sendBatches(context, messageId, batchIds),
    insertInboxRowsInOrder(context.database, batchIds),
  ]);
  const failure = findFailure(results);
  if (failure) {
    throw failure.reason;
  }
}

/** Retries until the push expires, skipping users who have fetched it meanwhile. */
async function retryPush(context, { messageId, userIds, retryCount }) {
  const message = await findUnexpiredMessage(context, messageId);
  if (!message) {
    return;
  }
  await ensureInboxRows(context.database, userIds);
  const rows = await context.database.query(sql`
    SELECT user_id FROM notifications WHERE message_id = ${messageId} AND user_id = ANY(${userIds})
    EXCEPT
    SELECT user_id FROM push_receipts WHERE message_id = ${messageId} AND user_id = ANY(${userIds})`);
  const remainingUserIds = rows.map(row => row.userId);
  await sendToUsers(context, message, remainingUserIds, retryCount);
}

export const DELIVERY_TASKS = { sendPush, retryPush };
