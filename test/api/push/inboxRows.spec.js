import { jest } from '@jest/globals';
import { DAY_MS } from '@townbell/common/constants.js';
import { buildActionLink } from '@townbell/common/links.js';
import {
  DAILY_PUSH_CAP,
  NOTIFICATION_RETENTION_DAYS,
} from '@townbell/common/push.js';
import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';

import { sql } from '../../../server/platform/database.js';
import { enqueueJob } from '../../../server/platform/jobs.js';
import { listBatchIds, MAX_BATCH_SIZE } from '../../../server/push/batches.js';
import { enqueuePush } from '../../../server/push/delivery.js';
import { fanOutMessages } from '../../../server/push/fanOut.js';
import {
  ensureInboxRows,
  insertInboxRows,
} from '../../../server/push/inboxRows.js';
import { deleteExpiredRows } from '../../../server/server.js';
import {
  publishWithBlockedBatch,
  waitForBlockedStatement,
} from '../../support/fanOutLocks.js';
import { createAction } from '../../support/fixtures/actions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  createFollowedPublisher,
  createFollower,
  getUnreadCount,
  insertFollowers,
  listInbox,
  listPending,
  publishAndSend,
} from '../../support/fixtures/push.js';
import { connectSocket } from '../../support/socketClient.js';
import { createListPushGateway } from '../../support/standIns/pushGateway.js';
import { setUpTestServer } from '../../support/testServer.js';

const gateway = createListPushGateway();
const server = setUpTestServer({ createPushGateway: () => gateway });

/** Commits a message's batches, with no job to insert their inbox rows. */
async function fanOutWithoutJob(publisher) {
  const action = await createAction(server, publisher);
  const message = await insertRow(server.database, 'push_messages', {
    actionId: action.id,
    publisherId: publisher.id,
    title: publisher.name,
    body: action.title,
    url: buildActionLink(action.id),
    createdAt: server.clock.now(),
  });
  await fanOutMessages(server.context, publisher.id);
  return message;
}

async function runSendJob(message) {
  await enqueuePush(server.database, { messageId: message.id });
  await server.waitForJobs();
}

async function listInboxUserIds(message) {
  const rows = await server.database.query(
    sql`SELECT user_id FROM notifications WHERE message_id = ${message.id} ORDER BY user_id`,
  );
  return rows.map(row => row.userId);
}

describe('a push whose inbox rows are not inserted yet', () => {
  let publisher;
  let follower;
  let message;

  async function getFunnel() {
    const path = `/v1/actions/${message.actionId}/funnel`;
    return (await publisher.editor.get(path)).body;
  }

  beforeEach(async () => {
    ({ publisher, follower } = await createFollowedPublisher(server));
    message = await fanOutWithoutJob(publisher);
  });

  test('is in the inbox', async () => {
    expect(await listInbox(follower)).toMatchObject([{ id: message.id }]);
  });

  test('is counted as unread', async () => {
    expect(await getUnreadCount(follower)).toBe(1);
  });

  test('is replayed', async () => {
    expect(await listPending(follower)).toHaveLength(1);
  });

  test('can be marked read', async () => {
    await follower
      .post('/v1/notifications/read', { through: server.clock.now() })
      .expect(204);

    expect(await listInbox(follower)).toMatchObject([{ isRead: true }]);
  });

  test('can be opened', async () => {
    await follower.post(`/v1/notifications/${message.id}/open`).expect(204);

    expect((await getFunnel()).openedCount).toBe(1);
  });

  test('can be acknowledged over HTTP', async () => {
    await follower
      .post('/v1/notifications/acknowledge', { ids: [message.id] })
      .expect(204);

    expect((await getFunnel()).deliveredCount).toBe(1);
  });

  test('can be acknowledged over the socket', async () => {
    const socket = await connectSocket(server, follower);

    await socket.emitWithAck(CLIENT_EVENTS.pushAcknowledge, {
      ids: [message.id],
    });

    expect((await getFunnel()).deliveredCount).toBe(1);
  });

  test('is retried after a refusal', async () => {
    await enqueueJob(server.database, 'retryPush', {
      messageId: message.id,
      userIds: [follower.id],
      retryCount: 1,
    });
    await server.waitForJobs();

    expect(gateway.listPushesTo(follower)).toHaveLength(1);
  });

  test('counts towards the cap', async () => {
    for (let index = 0; index < DAILY_PUSH_CAP; index += 1) {
      await publishAndSend(server, publisher);
    }

    expect(gateway.listPushesTo(follower)).toHaveLength(DAILY_PUSH_CAP - 1);
  });

  test('counts towards the cap only once after its rows are inserted', async () => {
    const newFollower = await createFollower(server, publisher);
    await fanOutWithoutJob(publisher);
    await publishAndSend(server, publisher);
    await ensureInboxRows(server.database, [newFollower.id]);

    await publishAndSend(server, publisher);

    expect(await listInbox(newFollower)).toHaveLength(DAILY_PUSH_CAP);
  });

  test('is still sent after a request has inserted its rows', async () => {
    await listInbox(follower);

    await runSendJob(message);

    expect(gateway.listPushesTo(follower)).toHaveLength(1);
  });

  test('is not stored for a deleted account', async () => {
    await follower.delete('/v1/me').expect(204);

    await runSendJob(message);

    expect(await listInboxUserIds(message)).toEqual([]);
  });

  test('is not sent to a deleted account', async () => {
    await follower.delete('/v1/me').expect(204);

    await runSendJob(message);

    expect(gateway.listPushesTo(follower)).toEqual([]);
  });

  test('is stored but not sent once its action has closed', async () => {
    await publisher.editor
      .post(`/v1/actions/${message.actionId}/close`)
      .expect(200);

    await runSendJob(message);

    expect(await listInboxUserIds(message)).toEqual([follower.id]);
    expect(gateway.listPushesTo(follower)).toEqual([]);
  });

  test('is deleted after its retention', async () => {
    await server.advanceTime((NOTIFICATION_RETENTION_DAYS + 1) * DAY_MS);

    await deleteExpiredRows(server.context);

    expect(await listInbox(follower)).toEqual([]);
  });
});

describe('ensureInboxRows for a recipient in the second batch', () => {
  let message;
  let userId;

  beforeEach(async () => {
    const publisher = await createPublisher(server);
    userId = (await insertFollowers(server, publisher, MAX_BATCH_SIZE + 1)).at(
      -1,
    );
    message = await fanOutWithoutJob(publisher);
  });

  test('inserts nothing while the first batch has no rows', async () => {
    await ensureInboxRows(server.database, [userId]);

    expect(await listInboxUserIds(message)).toEqual([]);
  });

  test('inserts their row once the first batch has rows', async () => {
    const [firstBatchId] = await listBatchIds(server.database, message.id);
    await insertInboxRows(server.database, firstBatchId);

    await ensureInboxRows(server.database, [userId]);

    expect(await listInboxUserIds(message)).toContain(userId);
  });
});

test('simultaneous inserts of one batch use one connection', async () => {
  const { database } = server;
  const { publisher } = await createFollowedPublisher(server);
  const message = await fanOutWithoutJob(publisher);
  const [batchId] = await listBatchIds(database, message.id);
  const countedDatabase = { query: jest.fn(database.query) };

  await Promise.all([
    insertInboxRows(countedDatabase, batchId),
    insertInboxRows(countedDatabase, batchId),
  ]);

  expect(countedDatabase.query).toHaveBeenCalledTimes(1);
});

test('an account deleted during the insert of its inbox row keeps no row', async () => {
  const { database } = server;
  const { publisher, follower } = await createFollowedPublisher(server);
  let deletion;

  await publishWithBlockedBatch(
    database,
    { publisher, userId: follower.id },
    async () => {
      deletion = follower.delete('/v1/me').then(response => response.status);
      await waitForBlockedStatement(database, '%array_remove%');
    },
  );

  expect(await deletion).toBe(204);
  expect(
    await database.query(
      sql`SELECT message_id FROM notifications WHERE user_id = ${follower.id}`,
    ),
  ).toEqual([]);
});
