import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@townbell/common/constants.js';
import { runner as migrateSchema } from 'node-pg-migrate';

import { createDatabase } from '../../../server/platform/database.js';
import {
  applyMigrations,
  MIGRATIONS_DIRECTORY,
} from '../../../server/platform/migrations.js';
import { createApiClient } from '../../support/apiClient.js';
import { createTestDatabase } from '../../support/databases.js';
import { createAction } from '../../support/fixtures/actions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createMovableClock } from '../../support/standIns/clock.js';
import { startTestServer } from '../../support/testServer.js';

const FIRST_RELEASE_MIGRATION_COUNT = 12;

const clock = createMovableClock();
let testDatabase;
let database;
let server;

beforeAll(async () => {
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

afterAll(async () => {
  await server?.stop();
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
