import { acknowledgementSchema } from '@townbell/common/schemas/notifications.js';
import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';
import DataLoader from 'dataloader';

import { sql } from '../platform/database.js';
import { handleSocketEvent } from '../platform/sockets.js';
import { recordFunnelStage } from './funnel.js';
import { ensureInboxRows } from './inboxRows.js';

const BATCH_DELAY_MS = 100;
const MAX_BATCH_SIZE = 5000;

/**
 * Stores each `{ messageId, userId, sessionId }` that names a notification of
 * that user. Repeats, and notifications that are being deleted, are skipped.
 */
export function insertReceipts(database, receipts) {
  const insertStatement = sql`
    INSERT INTO push_receipts (message_id, user_id, session_id)
    SELECT receipts.message_id, receipts.user_id, receipts.session_id
    FROM unnest(
      ${receipts.map(receipt => receipt.messageId)}::uuid[],
      ${receipts.map(receipt => receipt.userId)}::uuid[],
      ${receipts.map(receipt => receipt.sessionId)}::uuid[]
    ) AS receipts (message_id, user_id, session_id),
    LATERAL (
      SELECT FROM notifications
      WHERE message_id = receipts.message_id AND user_id = receipts.user_id
      FOR KEY SHARE SKIP LOCKED
    ) AS notification
    ORDER BY receipts.message_id, receipts.session_id
    ON CONFLICT DO NOTHING
    RETURNING message_id, user_id`;
  return recordFunnelStage(database, 'delivered', insertStatement);
}

export function buildReceipts(messageIds, { userId, sessionId }) {
  return messageIds.map(messageId => ({ messageId, userId, sessionId }));
}

/** A push to thousands is acknowledged by thousands, so they share one INSERT. */
export function listenForAcknowledgements(context) {
  const receiptWriter = new DataLoader(
    async receipts => {
      const userIds = receipts.map(receipt => receipt.userId);
      await ensureInboxRows(context.database, userIds);
      await insertReceipts(context.database, receipts);
      return receipts;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_DELAY_MS),
    },
  );
  const event = {
    eventName: CLIENT_EVENTS.pushAcknowledge,
    schema: acknowledgementSchema,
  };
  context.io.on('connection', socket => {
    handleSocketEvent(context, socket, event, ({ ids }) =>
      Promise.all(
        buildReceipts(ids, socket.data).map(receipt =>
          receiptWriter.load(receipt),
        ),
      ),
    );
  });
}
