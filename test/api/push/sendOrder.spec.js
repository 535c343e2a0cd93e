import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { MAX_BATCH_SIZE } from '../../../server/push/batches.js';
import {
  INBOX_INSERT_PATTERN,
  listBlockedStatements,
  publishWithBlockedBatch,
} from '../../support/fanOutLocks.js';
import { publishAction } from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  insertFollowers,
  publishAndSend,
} from '../../support/fixtures/push.js';
import { createListPushGateway } from '../../support/standIns/pushGateway.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const FOLLOWER_COUNT = 2 * MAX_BATCH_SIZE;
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
  const sentUserIds = await publishWithBlockedBatch(
    server.database,
    { publisher, userId: followerIds[0] },
    async () => {
      await waitUntil(() => gateway.pushes.length > 0);
      await sleep(SECOND_BATCH_TIMEOUT_MS);
      return gateway.pushes.map(push => push.userId);
    },
  );

  expect(sentUserIds).toEqual(followerIds.slice(0, MAX_BATCH_SIZE));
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

test('a failed insert of inbox rows is retried', async () => {
  const { database } = server;

  await publishWithBlockedBatch(
    database,
    { publisher, userId: followerIds[0] },
    async () => {
      await waitUntil(async () => {
        for (const { pid } of await listBlockedStatements(
          database,
          INBOX_INSERT_PATTERN,
        )) {
          await database.query(sql`SELECT pg_cancel_backend(${pid})`);
        }
        return database.queryOne(
          sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`,
        );
      });
    },
  );
  await server.advanceTime(MINUTE_MS);
  await server.waitForJobs();

  expect(
    await database.queryOne(
      sql`SELECT count(*) AS row_count FROM notifications WHERE user_id = ANY(${followerIds})`,
    ),
  ).toEqual({ rowCount: FOLLOWER_COUNT });
});

test('a finished job leaves no batch', async () => {
  await publishAndSend(server, publisher);

  expect(await server.database.query(sql`SELECT id FROM push_batches`)).toEqual(
    [],
  );
});
