import { sql, withClient } from '../../server/platform/database.js';
import { createAction } from '../support/fixtures/actions.js';
import { postLetter } from '../support/fixtures/letters.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const LETTER_COUNT = 6;

const sendResolvers = [];
const server = setUpTestServer({
  messageSender: {
    send: () => new Promise(resolve => sendResolvers.push(resolve)),
  },
});

function terminateBlockedJobStatement() {
  return waitUntil(() =>
    server.database.queryOne(sql`
      SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'townbell-jobs'
        AND wait_event_type = 'Lock'`),
  );
}

async function countJobs() {
  const rows = await server.database.query(
    sql`SELECT FROM graphile_worker.jobs`,
  );
  return rows.length;
}

test('a job pool that fails to delete a finished job is replaced, and no letter is resent', async () => {
  const officials = Object.values(await createNewYorkDelegation(server));
  const action = await createAction(server, await createPublisher(server));
  const user = await createUser(server);
  await postLetter(user, action, officials).expect(201);
  await postLetter(user, action, officials, { method: 'fax' }).expect(201);
  await waitUntil(() => sendResolvers.length === LETTER_COUNT);

  await withClient(server.databaseUrl, async client => {
    // Never committed: it only holds the row locks of the jobs.
    await client.query(`BEGIN;
      SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs))`);
    sendResolvers[0]();
    await terminateBlockedJobStatement();
  });
  // Successful deletions during the shutdown leave the pool's promise pending.
  for (const resolveSend of sendResolvers.slice(1)) {
    const jobCount = await countJobs();
    resolveSend();
    await waitUntil(async () => (await countJobs()) < jobCount);
  }
  await server.waitForJobs();

  expect(sendResolvers).toHaveLength(LETTER_COUNT);
});
