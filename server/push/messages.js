import { sql } from '../platform/database.js';

/** Selects what buildPush needs. */
export const MESSAGE_COLUMNS = sql`
  push_messages.id, push_messages.action_id, push_messages.publisher_id, push_messages.title,
  push_messages.body, push_messages.url, push_messages.fanned_out_at`;

export const ACTION_JOIN = sql`LEFT JOIN actions ON actions.id = push_messages.action_id`;

/** A condition over ACTION_JOIN: a push expires when its action closes. */
export function buildUnexpiredCondition(now) {
  return sql`(
    push_messages.action_id IS NULL
    OR is_action_open(actions.state, actions.deadline, ${now})
  )`;
}

/** Returns `{ title, body, data }`. Push services accept only strings in `data`. */
export function buildPush(message) {
  const { id, actionId, publisherId, title, body, url, fannedOutAt } = message;
  return {
    title,
    body,
    data: {
      notificationId: id,
      url,
      sentAt: fannedOutAt.toISOString(),
      ...(actionId && { actionId, publisherId }),
    },
  };
}

export function findUnexpiredMessage({ database, clock }, messageId) {
  return database.queryOne(sql`
    SELECT ${MESSAGE_COLUMNS}
    FROM push_messages ${ACTION_JOIN}
    WHERE push_messages.id = ${messageId} AND ${buildUnexpiredCondition(clock.now())}`);
}
