import { startMailbox } from '../../dev/standIns/mailbox.js';
import { systemClock } from '../../server/platform/clock.js';
import { createDatabase, sql } from '../../server/platform/database.js';
import { createTestDatabase } from '../support/databases.js';
import {
  INBOX_INSERT_PATTERN,
  listBlockedStatements,
  waitForBlockedStatement,
} from '../support/fanOutLocks.js';
import { publishAction } from '../support/fixtures/actions.js';
import {
  createFollowedPublisher,
  listInbox,
} from '../support/fixtures/push.js';
import { startServerProcess } from '../support/serverProcess.js';
import { waitUntil } from '../support/waitUntil.js';
import { startDatabaseProxy } from './support/databaseProxy.js';

// Long enough for a job pool to exit and its replacement to be due.
const OUTAGE_REFUSAL_COUNT = 60;
const JOB_POOL_COUNT = 2;
const TASK_LOOKUP_PATTERN = 'insert into %tasks%';

let testDatabase;
let database;
let mailbox;
let proxy;
let serverProcess;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({ databaseUrl: testDatabase.url, logger: console });
  mailbox = await startMailbox();
  proxy = await startDatabaseProxy(testDatabase.url);
});

afterEach(async () => {
  await serverProcess.stop('SIGKILL');
  await Promise.all([proxy.close(), mailbox.close(), database.close()]);
  await testDatabase.drop();
});

/** There is one process, so that no other can take its jobs. */
async function startOnlyProcess() {
  serverProcess = await startServerProcess({
    databaseUrl: proxy.url,
    smtpUrl: mailbox.url,
  });
}

function createPublisherOnProcess() {
  const server = { database, clock: systemClock, url: serverProcess.url };
  return createFollowedPublisher(server);
}

function waitForPush(follower, action) {
  return waitUntil(async () =>
    (await listInbox(follower)).find(
      notification => notification.data.actionId === action.id,
    ),
  );
}

/** Starts an outage while a push job runs, and resolves once its pool has exited. */
async function startOutageDuringPush(publisher) {
  await database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK notifications IN SHARE MODE`);
    await publishAction(publisher);
    await waitForBlockedStatement(database, INBOX_INSERT_PATTERN);
    proxy.startOutage();
  });
  await waitUntil(() => proxy.countRefusals() >= OUTAGE_REFUSAL_COUNT);
}

test('a process sends pushes again after an outage has ended its job pool', async () => {
  await startOnlyProcess();
  const { publisher, follower } = await createPublisherOnProcess();
  await startOutageDuringPush(publisher);

  proxy.endOutage();
  const action = await publishAction(publisher);

  expect((await waitForPush(follower, action)).body).toBe(action.title);
});

test('a process sends pushes although the first statement of its job pools failed', async () => {
  await database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK graphile_worker.jobs IN SHARE MODE`);
    await startOnlyProcess();
    const lookups = await waitUntil(async () => {
      const rows = await listBlockedStatements(database, TASK_LOOKUP_PATTERN);
      return rows.length >= JOB_POOL_COUNT && rows;
    });
    for (const { pid } of lookups) {
      await transaction.query(sql`SELECT pg_cancel_backend(${pid})`);
    }
  });
  const { publisher, follower } = await createPublisherOnProcess();

  const action = await publishAction(publisher);

  expect((await waitForPush(follower, action)).body).toBe(action.title);
});
