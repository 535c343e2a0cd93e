import { sql } from '../../server/platform/database.js';
import { createApiClient } from '../support/apiClient.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectRecovery, RECOVERY_OPTIONS } from './support/recovery.js';
import {
  injectSmtpFault,
  interruptFanOut,
  setUpScenario,
} from './support/scenario.js';

const OUTAGE_REFUSAL_COUNT = 100;

const scenario = setUpScenario();

function terminateServerConnections() {
  return scenario.database.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ANY(${scenario.nodes.map(node => node.name)})`);
}

function waitForListenerReconnection(node) {
  return waitUntil(
    () => node.process.readOutput().includes('Event listener reconnected'),
    RECOVERY_OPTIONS,
  );
}

function countRefusals() {
  return scenario.load.statuses.filter(status => status === 503).length;
}

test('both processes recover when PostgreSQL drops and then refuses their connections', async () => {
  const { nodes, cluster } = scenario;

  await terminateServerConnections();
  nodes.forEach(node => node.proxy.startOutage());
  await waitUntil(() => countRefusals() >= OUTAGE_REFUSAL_COUNT);
  await createApiClient(cluster.url).get('/health').expect(503);
  nodes.forEach(node => node.proxy.endOutage());

  await Promise.all(nodes.map(waitForListenerReconnection));
  await expectRecovery(scenario);
});

test('a process recovers from half-open connections during a fan-out and a send', async () => {
  const { nodes } = scenario;
  await Promise.all(nodes.map(node => injectSmtpFault(node, 'delayReply')));

  const affectedNode = await interruptFanOut(scenario, node =>
    node.proxy.makeConnectionsHalfOpen(),
  );
  nodes.forEach(node => node.smtp.sendDelayedReplies());

  await waitForListenerReconnection(affectedNode);
  await expectRecovery(scenario);
});
