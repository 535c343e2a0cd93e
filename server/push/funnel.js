import { sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';
import { requireEditor } from '../publishers/editors.js';

/** Counts the people at each stage. Each stage is a subset of the one before. */
export function countFunnel(database, { messageId, actionId }) {
  return database.queryOne(sql`
    SELECT count(*) AS sent_count,
      (SELECT count(DISTINCT user_id) FROM push_receipts WHERE message_id = ${messageId})
        AS delivered_count,
      count(*) FILTER (WHERE is_opened) AS opened_count,
      count(
        (SELECT id FROM participants WHERE user_id = notifications.user_id AND action_id = ${actionId})
      ) FILTER (WHERE is_opened) AS acted_count
    FROM notifications WHERE message_id = ${messageId}`);
}

/** Returns an action's funnel to one of its editors. A draft's counts are 0. */
export async function getFunnel(database, userId, actionId) {
  const { publisherId, messageId, archivedFunnel } = requireFound(
    await database.queryOne(sql`
      SELECT actions.publisher_id, push_messages.id AS message_id, archived_funnel
      FROM actions LEFT JOIN push_messages ON push_messages.action_id = actions.id
      WHERE actions.id = ${actionId}`),
  );
  await requireEditor(database, userId, publisherId);
  return archivedFunnel ?? countFunnel(database, { messageId, actionId });
}
