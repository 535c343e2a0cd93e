import { buildActionLink } from '@townbell/common/links.js';
import { buildActionPushText } from '@townbell/common/push.js';

import { sql } from '../platform/database.js';
import { insertBatches, listBatchIds } from './batches.js';
import { enqueuePush } from './delivery.js';
import { insertInboxRowsInOrder } from './inboxRows.js';

/** Queues the one push of an action, atomically with `transaction`. */
export async function queueActionPush(
  { clock },
  transaction,
  { actionId, publisherId },
) {
  const names = await transaction.queryOne(sql`
    SELECT actions.title AS action_title, publishers.name AS publisher_name
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE actions.id = ${actionId}`);
  const { title, body } = buildActionPushText(names);
  const url = buildActionLink(actionId);
  const message = await transaction.queryOne(sql`
    INSERT INTO push_messages (action_id, publisher_id, title, body, url, created_at)
    VALUES (${actionId}, ${publisherId}, ${title}, ${body}, ${url}, ${clock.now()})
    ON CONFLICT (action_id) DO NOTHING
    RETURNING id`);
  if (message) {
    await enqueuePush(transaction, { messageId: message.id, publisherId });
  }
}

/** Stores and queues a personal notice. Follow settings and the cap do not apply. */
export async function notifyUsers(
  { clock },
  transaction,
  { userIds, title, body, url },
) {
  const now = clock.now();
  const recipientQuery = sql`
    SELECT id AS user_id FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NULL`;
  const message = await transaction.queryOne(sql`
    INSERT INTO push_messages (title, body, url, created_at, fanned_out_at)
    SELECT ${title}, ${body}, ${url}, ${now}, ${now}
    WHERE EXISTS (${recipientQuery})
    RETURNING id`);
  if (!message) {
    return;
  }
  await insertBatches(transaction, message.id, recipientQuery);
  // An account's erasure finds its notices through their inbox rows.
  await insertInboxRowsInOrder(
    transaction,
    await listBatchIds(transaction, message.id),
  );
  await enqueuePush(transaction, { messageId: message.id });
}
