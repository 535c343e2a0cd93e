import { jest } from '@jest/globals';
import { MINUTE_MS } from '@townbell/common/constants.js';
import { DAILY_PUSH_CAP } from '@townbell/common/push.js';

import { sql } from '../../../server/platform/database.js';
import {
  INBOX_INSERT_PATTERN,
  waitForBlockedStatement,
} from '../../support/fanOutLocks.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startCluster } from './cluster.js';
import { startLiveClient } from './liveClient.js';
import { startMixedLoad } from './mixedLoad.js';
import { createRecords } from './records.js';

const TEST_TIMEOUT_MS = 3 * MINUTE_MS;

export function waitForClients({ clients }) {
  return waitUntil(() => clients.every(client => client.socket?.connected), {
    timeoutMs: MINUTE_MS,
  });
}

/**
 * Before each test, starts two server processes, a connected client for each
 * user and the mixed load, and waits until the load has reached the push cap.
 */
export function setUpScenario({ userCount = 40 } = {}) {
  const scenario = {};
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeEach(async () => {
    const cluster = await startCluster();
    const { nodes, database } = cluster;
    Object.assign(scenario, { cluster, nodes, database, clients: [] });
    scenario.records = await createRecords(cluster, userCount);
    scenario.clients = scenario.records.users.map((user, index) =>
      startLiveClient(nodes[index % nodes.length], user),
    );
    await waitForClients(scenario);
    scenario.load = startMixedLoad(nodes, scenario.records);
    await waitUntil(
      () => scenario.load.writes.publishedActions.length > DAILY_PUSH_CAP,
    );
  });

  afterEach(() =>
    Promise.all([
      scenario.load?.stop(),
      ...scenario.clients.map(client => client.stop()),
      scenario.cluster.close(),
    ]),
  );

  return scenario;
}

/** Blocks the next insert of inbox rows and calls `callback` with its node. */
export function interruptFanOut({ database, nodes }, callback) {
  return database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK TABLE notifications IN SHARE MODE`);
    const { applicationName } = await waitForBlockedStatement(
      database,
      INBOX_INSERT_PATTERN,
    );
    const node = nodes.find(({ name }) => name === applicationName);
    await callback(node);
    return node;
  });
}

/** Sets the `fault` of the node's SMTP server and waits until a letter meets it. */
export function injectSmtpFault({ smtp }, fault) {
  smtp.fault = fault;
  return waitUntil(() => smtp.faultCount > 0);
}
