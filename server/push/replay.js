import {
  MAX_PAGE_SIZE,
  MINUTE_MS,
  SECOND_MS,
} from '@townbell/common/constants.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { getSessionRoom } from '../accounts/sessions.js';
import { sql } from '../platform/database.js';
import {
  ACTION_JOIN,
  buildPush,
  buildUnexpiredCondition,
  MESSAGE_COLUMNS,
} from './messages.js';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15 * SECOND_MS;
const RESEND_WINDOW_MS = 5 * MINUTE_MS;

// A device is owed what was sent since it signed in and it has not acknowledged.
const IS_PENDING_FOR_SESSION = sql`
  notifications.created_at >= sessions.created_at
  AND NOT EXISTS (
    SELECT FROM push_receipts
    WHERE push_receipts.message_id = notifications.message_id
      AND push_receipts.user_id = notifications.user_id
      AND push_receipts.session_id = sessions.id
  )`;

/** Lists the oldest pushes that the session's device has yet to acknowledge. */
export async function listPendingPushes({ database, clock }, sessionId) {
  const messages = await database.query(sql`
    SELECT ${MESSAGE_COLUMNS}
    FROM sessions
    JOIN notifications ON notifications.user_id = sessions.user_id
    JOIN push_messages ON push_messages.id = notifications.message_id
    ${ACTION_JOIN}
    WHERE sessions.id = ${sessionId} AND ${IS_PENDING_FOR_SESSION}
      AND ${buildUnexpiredCondition(clock.now())}
    ORDER BY notifications.created_at
    LIMIT ${MAX_PAGE_SIZE}`);
  return messages.map(buildPush);
}

/**
 * An emit between processes can be lost while the phone stays connected, so each
 * process repeats recent unacknowledged pushes to its own registered devices.
 */
export async function resendUnacknowledgedPushes({ database, clock, io }) {
  const now = clock.now();
  const sessionIds = [...io.sockets.sockets.values()].map(
    socket => socket.data.sessionId,
  );
  const messages = await database.query(sql`
    SELECT ${MESSAGE_COLUMNS}, array_agg(sessions.id) AS session_ids
    FROM devices
    JOIN sessions ON sessions.id = devices.session_id
    JOIN notifications ON notifications.user_id = sessions.user_id
    JOIN push_messages ON push_messages.id = notifications.message_id
    ${ACTION_JOIN}
    WHERE devices.session_id = ANY(${sessionIds}) AND ${IS_PENDING_FOR_SESSION}
      AND notifications.created_at > ${new Date(now - RESEND_WINDOW_MS)}
      AND notifications.created_at <= ${new Date(now - ACKNOWLEDGEMENT_TIMEOUT_MS)}
      AND ${buildUnexpiredCondition(now)}
    GROUP BY push_messages.id
    ORDER BY push_messages.fanned_out_at`);
  for (const message of messages) {
    io.local
      .to(message.sessionIds.map(getSessionRoom))
      .emit(SERVER_EVENTS.pushNew, buildPush(message));
  }
}
