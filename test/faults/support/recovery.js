import { MINUTE_MS } from '@townbell/common/constants.js';
import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { sql } from '../../../server/platform/database.js';
import { createApiClient } from '../../support/apiClient.js';
import { publishAction } from '../../support/fixtures/actions.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  expectAcknowledgedWrites,
  expectCapsRespected,
  expectCompleteFanOuts,
  expectExactCounters,
  expectLettersSent,
  expectLogsWithoutPersonalData,
} from './invariants.js';
import { createPublisherWithFollowers } from './records.js';
import { waitForClients } from './scenario.js';

export const RECOVERY_OPTIONS = { timeoutMs: MINUTE_MS };

const ALLOWED_STATUSES = [200, 201, 204, 409, 429, 503];

async function isJobQueueEmpty(database) {
  return !(await database.queryOne(
    sql`SELECT FROM graphile_worker.jobs LIMIT 1`,
  ));
}

async function waitForStoredPushes({ database, clients }) {
  const rows = await database.query(
    sql`SELECT user_id, message_id FROM notifications`,
  );
  const clientsByUserId = new Map(
    clients.map(client => [client.user.id, client]),
  );
  await waitUntil(
    () =>
      rows.every(row =>
        clientsByUserId.get(row.userId).notificationIds.has(row.messageId),
      ),
    RECOVERY_OPTIONS,
  );
}

function hasLiveEvents(socket, action, signerCount) {
  const hasPush = socket
    .listPayloads(SERVER_EVENTS.pushNew)
    .some(push => push.data.actionId === action.id);
  const signerIds = socket
    .listPayloads(SERVER_EVENTS.activityNew)
    .flatMap(frame => frame.community.items)
    .filter(item => item.actionId === action.id)
    .map(item => item.userId);
  return hasPush && new Set(signerIds).size === signerCount;
}

/**
 * Publishes an action and signs it through each node. Resolves to true once every
 * socket has those events, or to false if a resync closed a socket first.
 */
async function probeLiveDelivery(scenario) {
  const { cluster, nodes, clients, records } = scenario;
  await waitForClients(scenario);
  const sockets = clients.map(client => client.socket);
  const action = await publishAction(
    await createPublisherWithFollowers(cluster, records.users),
  );
  for (const [index, node] of nodes.entries()) {
    const api = createApiClient(node.process.url, records.users[index].token);
    await postCompletion(api, action).expect(201);
  }
  await waitUntil(() =>
    sockets.every(
      socket =>
        socket.disconnected || hasLiveEvents(socket, action, nodes.length),
    ),
  );
  return sockets.every(socket => socket.connected);
}

/** Stops the load, waits for the queued work and checks every guarantee. */
export async function expectRecovery(
  scenario,
  { duplicateLetterIds = [] } = {},
) {
  const { database, load, nodes } = scenario;
  await load.stop();
  await waitUntil(() => isJobQueueEmpty(database), RECOVERY_OPTIONS);

  const exitedNodes = nodes.filter(node => !node.process.isRunning());
  expect(exitedNodes.map(node => node.process.readOutput())).toEqual([]);
  expect(
    load.statuses.filter(status => !ALLOWED_STATUSES.includes(status)),
  ).toEqual([]);
  await expectAcknowledgedWrites(scenario);
  await expectExactCounters(scenario);
  await expectCapsRespected(scenario);
  await expectCompleteFanOuts(scenario);
  await expectLettersSent(scenario, duplicateLetterIds);
  expectLogsWithoutPersonalData(scenario);

  await waitForStoredPushes(scenario);
  await waitUntil(() => probeLiveDelivery(scenario), RECOVERY_OPTIONS);
}
