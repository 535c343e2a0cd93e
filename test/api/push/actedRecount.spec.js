import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@townbell/common/constants.js';

import { insertCompletionRows } from '../../../server/completions/completionRows.js';
import { sql } from '../../../server/platform/database.js';
import { HEARTBEAT_TIMEOUT_MS } from '../../../server/platform/heartbeats.js';
import { recountActedStage } from '../../../server/push/actedStage.js';
import { waitForBlockedStatement } from '../../support/fanOutLocks.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  acknowledgePending,
  createFollower,
  getFunnel,
  openNewestNotification,
  publishAndSend,
  waitForActedStage,
} from '../../support/fixtures/push.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let publisher;
let followers;
let action;

beforeEach(async () => {
  server = await startTestServer();
  publisher = await createPublisher(server);
  followers = await Promise.all(
    Array.from({ length: 3 }, () => createFollower(server, publisher)),
  );
  action = await publishAndSend(server, publisher);
});

afterEach(() => server.stop());

/** Stores a completion as a process does that is killed before it announces it. */
function insertUnannouncedCompletion(user) {
  const completion = {
    id: randomUUID(),
    userId: user.id,
    actionId: action.id,
    method: 'petition',
    outcome: 'done',
    visibility: 'private',
    name: user.displayName,
    zip: user.zip,
  };
  return insertCompletionRows(
    server.database,
    [completion],
    server.clock.now(),
  );
}

test('the completion of a lost process is counted as acted', async () => {
  const [signer] = followers;
  await openNewestNotification(signer);
  await insertUnannouncedCompletion(signer);

  await server.database.query(sql`
    INSERT INTO worker_heartbeats (pool_id, seen_at)
    VALUES ('lost-pool', ${new Date(Date.now() - HOUR_MS)})`);
  await waitForActedStage(publisher, action, {
    timeoutMs: 4 * HEARTBEAT_TIMEOUT_MS,
  });

  expect((await getFunnel(publisher, action)).actedCount).toBe(1);
});

test('a recount adds only those who both opened and completed', async () => {
  const [signer, reader, recipient] = followers;
  await openNewestNotification(signer);
  await openNewestNotification(reader);
  await acknowledgePending(recipient);
  await insertUnannouncedCompletion(signer);
  await insertUnannouncedCompletion(recipient);

  server.context.resync.resyncLocalSockets();
  await waitForActedStage(publisher, action);
  await server.waitForJobs();

  expect(await getFunnel(publisher, action)).toEqual({
    sentCount: 3,
    deliveredCount: 3,
    openedCount: 2,
    actedCount: 1,
  });
});

test('a completion is counted as acted after its first count failed', async () => {
  const [signer] = followers;
  await openNewestNotification(signer);

  await server.database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK funnel_entries`);
    await postCompletion(signer, action).expect(201);
    const { pid } = await waitForBlockedStatement(
      server.database,
      '%INSERT INTO funnel_entries%',
    );
    await transaction.query(sql`SELECT pg_terminate_backend(${pid}, 5000)`);
  });
  await waitForActedStage(publisher, action);

  expect((await getFunnel(publisher, action)).actedCount).toBe(1);
});

test('a recount that a shutdown interrupts is finished by another job', async () => {
  const [signer] = followers;
  await openNewestNotification(signer);
  await insertUnannouncedCompletion(signer);

  await recountActedStage({ ...server.context, isStopping: true });
  await server.waitForJobs();

  expect((await getFunnel(publisher, action)).actedCount).toBe(1);
});
