import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@townbell/common/constants.js';
import { HISTORY_LINK } from '@townbell/common/links.js';
import { runner as migrateSchema } from 'node-pg-migrate';

import { createDatabase, sql } from '../../../server/platform/database.js';
import { enqueueJob } from '../../../server/platform/jobs.js';
import {
  applyMigrations,
  MIGRATIONS_DIRECTORY,
} from '../../../server/platform/migrations.js';
import {
  checkActedStage,
  COMMIT_MARGIN_MS,
} from '../../../server/push/actedCheck.js';
import { MAX_BATCH_SIZE } from '../../../server/push/batches.js';
import { getFunnel } from '../../../server/push/funnel.js';
import { createApiClient } from '../../support/apiClient.js';
import { createTestDatabase } from '../../support/databases.js';
import { createAction } from '../../support/fixtures/actions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { insertFollowers } from '../../support/fixtures/push.js';
import { createMovableClock } from '../../support/standIns/clock.js';
import { createListPushGateway } from '../../support/standIns/pushGateway.js';
import { startTestServer } from '../../support/testServer.js';

const FIRST_RELEASE_MIGRATION_COUNT = 12;

const clock = createMovableClock();
let testDatabase;
let database;
let server;

beforeEach(async () => {
  testDatabase = await createTestDatabase({ isEmpty: true });
  database = createDatabase({ databaseUrl: testDatabase.url, logger: console });
  await migrateSchema({
    databaseUrl: testDatabase.url,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: 'migrations',
    log: () => {},
  });
});

afterEach(async () => {
  await server?.stop();
  server = null;
  await database.close();
  await testDatabase.drop();
});

async function insertAnonymousCompletion(action, { method, outcome }) {
  const sharedColumns = { actionId: action.id, createdAt: clock.now() };
  const participant = await insertRow(database, 'participants', sharedColumns);
  await insertRow(database, 'completions', {
    ...sharedColumns,
    id: randomUUID(),
    participantId: participant.id,
    method,
    outcome,
    visibility: 'private',
    occurredAt: clock.now(),
  });
}

test("the first release's completions are in the results after an upgrade", async () => {
  const signature = { method: 'petition', outcome: 'done' };
  const donation = { method: 'donate', outcome: 'self_reported' };
  const publisher = await createPublisher({ database, clock });
  const action = await createAction({ database, clock }, publisher);
  await insertAnonymousCompletion(action, signature);
  await insertAnonymousCompletion(action, signature);
  clock.advance(2 * MINUTE_MS);
  await insertAnonymousCompletion(action, donation);

  await applyMigrations(testDatabase.url);
  server = await startTestServer({ databaseUrl: testDatabase.url, clock });

  const editor = createApiClient(server.url, publisher.editor.token);
  const { body: results } = await editor
    .get(`/v1/actions/${action.id}/results`)
    .expect(200);
  expect(results.counts).toEqual([
    { ...donation, count: 1 },
    { ...signature, count: 2 },
  ]);
  expect(results.series.map(point => point.completionCount)).toEqual([
    0, 2, 2, 3,
  ]);
});

test('a partly sent push reaches its remaining recipients after an upgrade', async () => {
  const publisher = await createPublisher({ database, clock });
  const userIds = await insertFollowers(
    { database, clock },
    publisher,
    MAX_BATCH_SIZE + 2,
  );
  const message = await insertRow(database, 'push_messages', {
    title: 'Event cancelled',
    body: 'The rally will not take place.',
    url: HISTORY_LINK,
    createdAt: clock.now(),
    fannedOutAt: clock.now(),
    lastSentUserId: userIds[0],
  });
  await database.query(sql`
    INSERT INTO notifications (message_id, user_id, created_at)
    SELECT ${message.id}, unnest(${userIds}::uuid[]), ${clock.now()}`);
  const gateway = createListPushGateway();

  await applyMigrations(testDatabase.url);
  await enqueueJob(database, 'sendPush', { messageId: message.id });
  server = await startTestServer({
    databaseUrl: testDatabase.url,
    createPushGateway: () => gateway,
  });
  await server.waitForJobs();

  expect(gateway.pushes.map(push => push.userId)).toEqual(userIds.slice(1));
});

test('a participant whom the first release missed counts as acted after an upgrade', async () => {
  const publisher = await createPublisher({ database, clock });
  const action = await createAction({ database, clock }, publisher);
  const [userId] = await insertFollowers({ database, clock }, publisher, 1);
  const createdAt = clock.now();
  const { id: messageId } = await insertRow(database, 'push_messages', {
    actionId: action.id,
    publisherId: publisher.id,
    title: publisher.name,
    body: action.title,
    url: HISTORY_LINK,
    createdAt,
    fannedOutAt: createdAt,
  });
  await insertRow(database, 'notifications', { messageId, userId, createdAt });
  await insertRow(database, 'funnel_entries', {
    messageId,
    userId,
    stage: 'opened',
  });
  await insertRow(database, 'participants', {
    actionId: action.id,
    userId,
    createdAt,
  });
  clock.advance(COMMIT_MARGIN_MS);

  await applyMigrations(testDatabase.url);
  await checkActedStage({ database, clock });

  const funnel = await getFunnel(database, publisher.editor.id, action.id);
  expect(funnel.actedCount).toBe(1);
});
