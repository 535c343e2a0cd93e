import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@townbell/common/constants.js';
import { buildActionLink } from '@townbell/common/links.js';
import { buildActionPushText } from '@townbell/common/push.js';

import { sql } from '../../server/platform/database.js';
import {
  recordActedStage,
  recordFunnelStage,
} from '../../server/push/funnel.js';
import { insertReceipts } from '../../server/push/receipts.js';
import { insertRows } from './insertRows.js';

const DELIVERY_PROBABILITY = 0.8;
const OPEN_PROBABILITY = 0.2;

async function seedPush({ transaction, random, now }, action) {
  const { actionId, publisherId, publishedAt } = action;
  const messageId = randomUUID();
  const followers = await transaction.query(sql`
    SELECT follows.user_id, participants.id IS NOT NULL AS has_acted
    FROM follows
    LEFT JOIN participants ON participants.user_id = follows.user_id AND action_id = ${actionId}
    WHERE publisher_id = ${publisherId} AND notify`);
  const recipients = followers.map(({ userId, hasActed }) => {
    const isOpened = random.drawBoolean(OPEN_PROBABILITY) || hasActed;
    return { userId, actionId, isOpened };
  });
  const notifications = recipients.map(({ userId, isOpened }) => {
    const isRead = isOpened || now - publishedAt > DAY_MS;
    return { messageId, userId, createdAt: publishedAt, isRead };
  });
  const receipts = recipients
    .filter(
      ({ isOpened }) => random.drawBoolean(DELIVERY_PROBABILITY) || isOpened,
    )
    .map(({ userId }) => ({ messageId, userId, sessionId: randomUUID() }));
  const openerIds = recipients
    .filter(({ isOpened }) => isOpened)
    .map(({ userId }) => userId);

  await insertRows(transaction, 'push_messages', [
    {
      id: messageId,
      actionId,
      publisherId,
      ...buildActionPushText(action),
      url: buildActionLink(actionId),
      createdAt: publishedAt,
      fannedOutAt: publishedAt,
      sentCount: recipients.length,
    },
  ]);
  await insertRows(transaction, 'notifications', notifications);
  await insertReceipts(transaction, receipts);
  await recordFunnelStage(
    transaction,
    'opened',
    sql`SELECT ${messageId}::uuid AS message_id, unnest(${openerIds}::uuid[]) AS user_id`,
  );
  await recordActedStage(transaction, recipients);
}

/** Gives each published action the push that it would have sent. */
export async function seedNotifications(seedContext) {
  const actions = await seedContext.transaction.query(sql`
    SELECT actions.id AS action_id, actions.title AS action_title, publisher_id, published_at,
      publishers.name AS publisher_name
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE published_at IS NOT NULL`);
  for (const action of actions) {
    await seedPush(seedContext, action);
  }
}
