import { startMailbox } from '../../dev/standIns/mailbox.js';
import { systemClock } from '../../server/platform/clock.js';
import { createDatabase, sql } from '../../server/platform/database.js';
import { MAX_BATCH_SIZE } from '../../server/push/batches.js';
import { createTestDatabase } from '../support/databases.js';
import {
  publishBeforeFanOut,
  publishWithBlockedBatch,
  waitForBlockedStatement,
} from '../support/fanOutLocks.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { insertFollowers } from '../support/fixtures/push.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createListPushGateway } from '../support/standIns/pushGateway.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FOLLOWER_COUNT = 3 * MAX_BATCH_SIZE;
const TERMINATION_TIMEOUT_MS = 5000;

let testDatabase;
let database;
let mailbox;
let firstProcess;
let restartedServer;
let publisher;
let followerIds;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({ databaseUrl: testDatabase.url, logger: console });
  mailbox = await startMailbox();
  firstProcess = await startServerProcess({
    databaseUrl: testDatabase.url,
    smtpUrl: mailbox.url,
  });
  const server = { database, clock: systemClock, url: firstProcess.url };
  publisher = await createPublisher(server);
  followerIds = await insertFollowers(server, publisher, FOLLOWER_COUNT);
});

afterEach(async () => {
  await firstProcess.stop('SIGKILL');
  await restartedServer?.stop();
  restartedServer = null;
  await mailbox.close();
  await database.close();
  await testDatabase.drop();
});

/** Kills the server after it has inserted the batches and before it commits them. */
function publishAndKillBeforeCommit() {
  return database.runTransaction(async transaction => {
    await publishBeforeFanOut(database, publisher, () =>
      transaction.query(sql`SELECT FROM push_messages FOR NO KEY UPDATE`),
    );
    await waitForBlockedStatement(database, '%UPDATE push_messages%');
    await firstProcess.stop('SIGKILL');
  });
}

/** Kills the server after its first batch, and before the second has inbox rows. */
function publishAndKillInSecondBatch() {
  const userId = followerIds[MAX_BATCH_SIZE];
  return publishWithBlockedBatch(database, { publisher, userId }, async pid => {
    await waitUntil(
      async () =>
        (await database.query(sql`SELECT FROM push_batches`)).length === 2,
    );
    await firstProcess.stop('SIGKILL');
    // The backend would otherwise finish the insert without its client.
    await database.query(
      sql`SELECT pg_terminate_backend(${pid}, ${TERMINATION_TIMEOUT_MS})`,
    );
  });
}

/** Lets a new server finish the job, and returns the sorted ids that it reached. */
async function finishJobOnNewServer() {
  const gateway = createListPushGateway();
  restartedServer = await startTestServer({
    databaseUrl: testDatabase.url,
    createPushGateway: () => gateway,
  });
  await restartedServer.waitForJobs();
  const inboxRows = await database.query(
    sql`SELECT user_id FROM notifications`,
  );
  return {
    inboxUserIds: inboxRows.map(row => row.userId).sort(),
    sentUserIds: gateway.pushes.map(push => push.userId).sort(),
  };
}

test('a server killed during fan-out loses and doubles no push', async () => {
  await publishAndKillBeforeCommit();

  expect(await finishJobOnNewServer()).toEqual({
    inboxUserIds: followerIds,
    sentUserIds: followerIds,
  });
});

test('a server killed while sending resumes at the unfinished batch', async () => {
  await publishAndKillInSecondBatch();

  expect(await finishJobOnNewServer()).toEqual({
    inboxUserIds: followerIds,
    sentUserIds: followerIds.slice(MAX_BATCH_SIZE),
  });
});
