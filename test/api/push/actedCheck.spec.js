import { sql } from '../../../server/platform/database.js';
import {
  ACTED_CHECK_INTERVAL_MS,
  checkActedStage,
  COMMIT_MARGIN_MS,
  PARTICIPANT_BATCH_SIZE,
} from '../../../server/push/actedCheck.js';
import { recordFunnelStage } from '../../../server/push/funnel.js';
import { waitForBlockedStatement } from '../../support/fanOutLocks.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  createFollowedPublisher,
  getFunnel,
  insertFollowers,
  listInbox,
  openNewestNotification,
  publishAndSend,
  waitForActedStage,
} from '../../support/fixtures/push.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

/** Publishes to `followerCount` followers, of whom the first `openedCount` open the push. */
async function publishToFollowers(followerCount, openedCount = followerCount) {
  const publisher = await createPublisher(server);
  const userIds = await insertFollowers(server, publisher, followerCount);
  const action = await publishAndSend(server, publisher);
  await recordFunnelStage(
    server.database,
    'opened',
    sql`
      SELECT id AS message_id, unnest(${userIds.slice(0, openedCount)}::uuid[]) AS user_id
      FROM push_messages WHERE action_id = ${action.id}`,
  );
  return { publisher, action, userIds };
}

/** Stores participants as a process does that is killed before it announces them. */
function insertParticipants(action, userIds, createdAt = server.clock.now()) {
  return server.database.query(sql`
    INSERT INTO participants (action_id, user_id, created_at)
    SELECT ${action.id}, unnest(${userIds}::uuid[]), ${createdAt}`);
}

async function terminateBlockedActedStatement() {
  const { pid } = await waitForBlockedStatement(
    server.database,
    '%opened_notification%',
  );
  await server.database.query(sql`SELECT pg_terminate_backend(${pid}, 5000)`);
}

/** Calls `sendRequest`, and fails its recordActedStage while that waits for `table`. */
function withFailingActedStatement(table, sendRequest) {
  return server.database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK ${table}`);
    await Promise.all([sendRequest(), terminateBlockedActedStatement()]);
  });
}

function getTimeAfter(delayMs) {
  return new Date(server.clock.now().getTime() + delayMs);
}

// The server's clock stays behind, so that its own check does not run beside this one.
function checkAfterMargin({
  delayMs = COMMIT_MARGIN_MS,
  isStopping = false,
} = {}) {
  return checkActedStage({
    database: server.database,
    clock: { now: () => getTimeAfter(delayMs) },
    isStopping,
  });
}

async function getActedCount(publisher, action) {
  return (await getFunnel(publisher, action)).actedCount;
}

test('the server counts a completion whose first count failed', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);
  await openNewestNotification(follower);
  await withFailingActedStatement(sql`funnel_entries`, () =>
    postCompletion(follower, action).expect(201),
  );

  await server.advanceTime(COMMIT_MARGIN_MS);
  await waitForActedStage(publisher, action, {
    timeoutMs: 3 * ACTED_CHECK_INTERVAL_MS,
  });

  expect(await getActedCount(publisher, action)).toBe(1);
});

test('the check counts only those who both opened and completed', async () => {
  const { publisher, action, userIds } = await publishToFollowers(3, 2);
  await insertParticipants(action, userIds.slice(1));

  await checkAfterMargin();

  expect(await getActedCount(publisher, action)).toBe(1);
});

test('the check counts a participant who commits after a newer one', async () => {
  const { publisher, action, userIds } = await publishToFollowers(3);
  const [oldUserId, lateUserId, newUserId] = userIds;
  const recentTime = getTimeAfter(COMMIT_MARGIN_MS / 2);
  await insertParticipants(action, [oldUserId]);
  await insertParticipants(action, [newUserId], recentTime);
  await checkAfterMargin();
  await insertParticipants(action, [lateUserId], new Date(recentTime - 1));

  await checkAfterMargin({ delayMs: 2 * COMMIT_MARGIN_MS });

  expect(await getActedCount(publisher, action)).toBe(3);
});

test('the check skips a push that another process is checking', async () => {
  const { publisher, action, userIds } = await publishToFollowers(1);
  await insertParticipants(action, userIds);

  await server.database.runTransaction(async transaction => {
    await transaction.query(
      sql`SELECT FROM push_messages WHERE action_id = ${action.id} FOR NO KEY UPDATE`,
    );
    await checkAfterMargin();
  });

  expect(await getActedCount(publisher, action)).toBe(0);
});

test('the check misses nobody when equal times cross the end of a batch', async () => {
  const { publisher, action, userIds } = await publishToFollowers(
    PARTICIPANT_BATCH_SIZE + 2,
  );
  const earlierTime = new Date(server.clock.now() - 1);
  await insertParticipants(action, userIds.slice(1), earlierTime);
  await insertParticipants(action, [userIds[0]]);

  await checkAfterMargin();

  expect(await getActedCount(publisher, action)).toBe(userIds.length);
});

test('the check leaves its work when the server is stopping', async () => {
  const { publisher, action, userIds } = await publishToFollowers(1);
  await insertParticipants(action, userIds);

  await checkAfterMargin({ isStopping: true });

  expect(await getActedCount(publisher, action)).toBe(0);
});

test('an open is not stored if counting it as acted fails', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);
  const [notification] = await listInbox(follower);

  await withFailingActedStatement(sql`participants`, () =>
    follower.post(`/v1/notifications/${notification.id}/open`).expect(503),
  );

  expect((await getFunnel(publisher, action)).openedCount).toBe(0);
});
