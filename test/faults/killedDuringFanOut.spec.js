import { startMailbox } from '../../dev/standIns/mailbox.js';
import { systemClock } from '../../server/platform/clock.js';
import { createDatabase, sql } from '../../server/platform/database.js';
import { BATCH_SIZE } from '../../server/push/batches.js';
import { acquireFanOutLock } from '../../server/push/fanOut.js';
import { createTestDatabase } from '../support/databases.js';
import { publishAction } from '../support/fixtures/actions.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { insertFollowers } from '../support/fixtures/push.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createListPushGateway } from '../support/standIns/pushGateway.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FOLLOWER_COUNT = 2 * BATCH_SIZE + 1;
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

function waitForBlockedStatement(pattern) {
  return waitUntil(() =>
    database.queryOne(sql`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE ${pattern}`),
  );
}

/** Publishes, and calls `callback` before the job can start its fan-out. */
function publishBeforeFanOut(callback) {
  return database.runTransaction(async transaction => {
    await acquireFanOutLock(transaction, publisher.id);
    await publishAction(publisher);
    await callback();
  });
}

/** Kills the server after it has inserted the batches and before it commits them. */
function publishAndKillBeforeCommit() {
  return database.runTransaction(async transaction => {
    await publishBeforeFanOut(() =>
      transaction.query(sql`SELECT FROM push_messages FOR NO KEY UPDATE`),
    );
    await waitForBlockedStatement('%UPDATE push_messages%');
    await firstProcess.stop('SIGKILL');
  });
}

/** Kills the server after its first batch, and before the second has inbox rows. */
function publishAndKillInSecondBatch() {
  return database.runTransaction(async transaction => {
    // An uncommitted row with the same key blocks the second batch's insert.
    await transaction.query(sql`SAVEPOINT before_conflicting_row`);
    await publishBeforeFanOut(() =>
      transaction.query(sql`
        INSERT INTO notifications (message_id, user_id, created_at)
        SELECT id, ${followerIds[BATCH_SIZE]}, created_at FROM push_messages`),
    );
    const { pid } = await waitForBlockedStatement(
      '%INSERT INTO notifications%',
    );
    await waitUntil(
      async () =>
        (await database.query(sql`SELECT FROM push_batches`)).length === 2,
    );
    await firstProcess.stop('SIGKILL');
    // The backend would otherwise finish the insert without its client.
    await database.query(
      sql`SELECT pg_terminate_backend(${pid}, ${TERMINATION_TIMEOUT_MS})`,
    );
    await transaction.query(sql`ROLLBACK TO before_conflicting_row`);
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
    sentUserIds: followerIds.slice(BATCH_SIZE),
  });
});
