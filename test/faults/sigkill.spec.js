import { sql } from '../../server/platform/database.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectRecovery } from './support/recovery.js';
import {
  injectSmtpFault,
  interruptFanOut,
  setUpScenario,
} from './support/scenario.js';

const scenario = setUpScenario();

async function hasNoConnections(node) {
  const rows = await scenario.database.query(sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = ${node.name}`);
  return rows.length === 0;
}

async function listUnrecordedLetterIds(killedNode) {
  await waitUntil(() => hasNoConnections(killedNode));
  const rows = await scenario.database.query(sql`
    SELECT id FROM outbound_messages WHERE id = ANY(${killedNode.smtp.acceptedIds}) AND status = 'queued'`);
  return rows.map(row => row.id);
}

test('SIGKILL during a fan-out loses no push', async () => {
  const node = await interruptFanOut(scenario, ({ process }) =>
    process.stop('SIGKILL'),
  );
  const duplicateLetterIds = await listUnrecordedLetterIds(node);
  await node.startProcess();

  await expectRecovery(scenario, { duplicateLetterIds });
});

test('SIGKILL during sending repeats only the letters accepted but not recorded', async () => {
  const [node] = scenario.nodes;
  await injectSmtpFault(node, 'delayReply');

  await node.process.stop('SIGKILL');
  const duplicateLetterIds = await listUnrecordedLetterIds(node);
  node.smtp.fault = null;
  await node.startProcess();

  expect(duplicateLetterIds).not.toHaveLength(0);
  await expectRecovery(scenario, { duplicateLetterIds });
});

test("SIGKILL makes the other process's clients resync, since events may be lost", async () => {
  const [killedNode] = scenario.nodes;
  const [, otherNodeClient] = scenario.clients;
  const disconnection = new Promise(resolve =>
    otherNodeClient.socket.once('disconnect', resolve),
  );

  await killedNode.process.stop('SIGKILL');

  expect(await disconnection).toBe('transport close');
});
