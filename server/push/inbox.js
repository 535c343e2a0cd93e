import { MAX_UNREAD_COUNT } from '@townbell/common/push.js';

import { empty, sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';
import { buildPage } from '../platform/paging.js';
import { recordActedStage, recordFunnelStage } from './funnel.js';
import {
  ACTION_JOIN,
  buildPush,
  buildUnexpiredCondition,
  MESSAGE_COLUMNS,
} from './messages.js';
import { buildReceipts, insertReceipts } from './receipts.js';

const INBOX_TABLES = sql`
  notifications JOIN push_messages ON push_messages.id = notifications.message_id ${ACTION_JOIN}`;

function buildNotification(row) {
  const { id, createdAt, isRead, isExpired } = row;
  return { id, ...buildPush(row), createdAt, isRead, isExpired };
}

/** Lists the user's notifications, newest first, without those of removed actions. */
export async function listNotifications(context, userId, { limit, after }) {
  const cursorCondition = after
    ? sql`AND (notifications.created_at, message_id) < (${after[0]}, ${after[1]})`
    : empty;
  const rows = await context.database.query(sql`
    SELECT ${MESSAGE_COLUMNS}, notifications.created_at, is_read,
      NOT ${buildUnexpiredCondition(context.clock.now())} AS is_expired
    FROM ${INBOX_TABLES}
    WHERE user_id = ${userId} AND actions.state IS DISTINCT FROM 'removed' ${cursorCondition}
    ORDER BY notifications.created_at DESC, message_id DESC
    LIMIT ${limit + 1}`);
  return buildPage(rows.map(buildNotification), limit, notification => [
    notification.createdAt,
    notification.id,
  ]);
}

export function countUnreadNotifications({ database, clock }, userId) {
  return database.queryOne(sql`
    SELECT count(*) AS unread_count FROM (
      SELECT FROM ${INBOX_TABLES}
      WHERE user_id = ${userId} AND NOT is_read AND ${buildUnexpiredCondition(clock.now())}
      LIMIT ${MAX_UNREAD_COUNT}
    ) AS unread`);
}

/** `through` is the newest `createdAt` that was shown, so a later one stays unread. */
export async function markNotificationsRead(database, userId, through) {
  await database.query(sql`
    UPDATE notifications SET is_read = true
    WHERE user_id = ${userId} AND created_at <= ${through} AND NOT is_read`);
}

/** Opening a notification also reads it and proves its delivery. */
export function markNotificationOpened(database, session, messageId) {
  return database.runTransaction(async transaction => {
    const notification = requireFound(
      await transaction.queryOne(sql`
        UPDATE notifications SET is_read = true FROM push_messages
        WHERE push_messages.id = message_id
          AND message_id = ${messageId} AND user_id = ${session.userId}
        RETURNING user_id, action_id`),
    );
    await insertReceipts(transaction, buildReceipts([messageId], session));
    await recordFunnelStage(
      transaction,
      'opened',
      sql`SELECT ${messageId}::uuid AS message_id, ${session.userId}::uuid AS user_id`,
    );
    await recordActedStage(transaction, [notification]);
  });
}
