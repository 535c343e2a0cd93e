import { startMailbox } from '../../dev/standIns/mailbox.js';
import { systemClock } from '../../server/platform/clock.js';
import { createDatabase, sql } from '../../server/platform/database.js';
import { acquireFanOutLock } from '../../server/push/fanOut.js';
import { createTestDatabase } from '../support/databases.js';
import { publishAction } from '../support/fixtures/actions.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createFollower } from '../support/fixtures/push.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createListPushGateway } from '../support/standIns/pushGateway.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FOLLOWER_COUNT = 20;

let testDatabase;
let database;
let mailbox;
let firstProcess;
let restartedServer;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = createDatabase({ databaseUrl: testDatabase.url, logger: console });
  mailbox = await startMailbox();
  firstProcess = await startServerProcess({
    databaseUrl: testDatabase.url,
    smtpUrl: mailbox.url,
  });
});

afterAll(async () => {
  await firstProcess.stop('SIGKILL');
  await restartedServer?.stop();
  await mailbox.close();
  await database.close();
  await testDatabase.drop();
});

function waitForBlockedUpdate() {
  return waitUntil(() =>
    database.queryOne(sql`
      SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'
        AND query LIKE '%UPDATE push_messages%'`),
  );
}

/** Kills the server after it has inserted the inbox rows and before it commits them. */
function publishAndKillDuringFanOut(publisher) {
  return database.runTransaction(async messageLockTransaction => {
    // The job cannot start until the message's row is locked.
    await database.runTransaction(async fanOutLockTransaction => {
      await acquireFanOutLock(fanOutLockTransaction, publisher.id);
      await publishAction(publisher);
      await messageLockTransaction.query(
        sql`SELECT FROM push_messages FOR UPDATE`,
      );
    });
    await waitForBlockedUpdate();
    await firstProcess.stop('SIGKILL');
  });
}

test('a server killed during fan-out loses and doubles no push', async () => {
  const server = { database, clock: systemClock, url: firstProcess.url };
  const publisher = await createPublisher(server);
  const followers = await Promise.all(
    Array.from({ length: FOLLOWER_COUNT }, () =>
      createFollower(server, publisher),
    ),
  );
  const expectedUserIds = followers.map(follower => follower.id).sort();
  const gateway = createListPushGateway();

  await publishAndKillDuringFanOut(publisher);
  restartedServer = await startTestServer({
    databaseUrl: testDatabase.url,
    createPushGateway: () => gateway,
  });
  await restartedServer.waitForJobs();

  const inboxRows = await database.query(
    sql`SELECT user_id FROM notifications`,
  );
  expect(inboxRows.map(row => row.userId).sort()).toEqual(expectedUserIds);
  expect(gateway.pushes.map(push => push.userId).sort()).toEqual(
    expectedUserIds,
  );
});
