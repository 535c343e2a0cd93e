import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from '../../../server/platform/database.js';
import { BATCH_SIZE } from '../../../server/push/batches.js';
import { publishAction } from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  insertFollowers,
  publishAndSend,
  withInboxLock,
} from '../../support/fixtures/push.js';
import { createListPushGateway } from '../../support/standIns/pushGateway.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const FOLLOWER_COUNT = BATCH_SIZE + 1;
const SECOND_BATCH_TIMEOUT_MS = 300;

const gateway = createListPushGateway();
const server = setUpTestServer({ createPushGateway: () => gateway });
const sendWithoutDelay = gateway.send;
let publisher;
let followerIds;

beforeEach(async () => {
  Object.assign(gateway, { pushes: [], send: sendWithoutDelay });
  publisher = await createPublisher(server);
  followerIds = await insertFollowers(server, publisher, FOLLOWER_COUNT);
});

afterEach(() => server.waitForJobs());

test('sending leads the inbox rows by exactly one batch', async () => {
  const sentUserIds = await withInboxLock(server.database, async () => {
    await publishAction(publisher);
    await waitUntil(() => gateway.pushes.length > 0);
    await sleep(SECOND_BATCH_TIMEOUT_MS);
    return gateway.pushes.map(push => push.userId);
  });

  expect(sentUserIds).toEqual(followerIds.slice(0, BATCH_SIZE));
});

test('a pending gateway call delays no inbox row', async () => {
  const gatewayEvents = new EventEmitter();
  const reply = once(gatewayEvents, 'reply');
  gateway.send = () => reply;

  await publishAction(publisher);
  const lastInboxRow = await waitUntil(() =>
    server.database.queryOne(
      sql`SELECT is_read FROM notifications WHERE user_id = ${followerIds.at(-1)}`,
    ),
  ).finally(() => gatewayEvents.emit('reply'));

  expect(lastInboxRow).toEqual({ isRead: false });
});

test('a finished job leaves no batch', async () => {
  await publishAndSend(server, publisher);

  expect(await server.database.query(sql`SELECT id FROM push_batches`)).toEqual(
    [],
  );
});
