import { MINUTE_MS } from '@townbell/common/constants.js';

import { sql, withClient } from '../../server/platform/database.js';
import { createTestDatabase } from '../support/databases.js';
import { createAction } from '../support/fixtures/actions.js';
import { queueLetter, reloadLetter } from '../support/fixtures/letters.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

let testDatabase;
let server;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
});

afterEach(async () => {
  await server.stop();
  await testDatabase.drop();
});

async function queueRefusedLetter() {
  server = await startTestServer({ databaseUrl: testDatabase.url });
  server.mailbox.isRefusingLetters = true;
  const { okafor } = await createNewYorkDelegation(server);
  const action = await createAction(server, await createPublisher(server));
  const user = await createUser(server);
  const letter = await queueLetter(user, action, okafor);
  await server.waitForJobs();
  server.mailbox.isRefusingLetters = false;
  return { user, letter };
}

async function hasBlockedStatement() {
  const rows = await server.database.query(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rows.length > 0;
}

test('a scheduled retry survives a restart, with the same Message-ID', async () => {
  const { letter } = await queueRefusedLetter();

  await server.stop();
  server = await startTestServer({ databaseUrl: testDatabase.url });
  await server.advanceTime(MINUTE_MS);
  await server.waitForJobs();

  expect(server.mailbox.messages).toMatchObject([
    { messageId: `<${letter.id}@townbell.test>` },
  ]);
});

test('connections dropped between acceptance and its record do not resend a letter', async () => {
  const { user, letter } = await queueRefusedLetter();

  await withClient(testDatabase.url, async client => {
    // The row lock stops the job at the statement that records the acceptance.
    await client.query('BEGIN; SELECT FROM outbound_messages FOR UPDATE');
    await server.advanceTime(MINUTE_MS);
    await waitUntil(() => server.mailbox.messages.length > 0);
    await waitUntil(hasBlockedStatement);
    await client.query(`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`);
  });
  await server.waitForJobs();
  await server.advanceTime(60 * MINUTE_MS);
  await server.waitForJobs();

  expect(server.mailbox.messages).toHaveLength(1);
  expect(await reloadLetter(user, letter)).toMatchObject({
    status: 'sent',
    attempts: 2,
  });
});
