import { sql } from '../../server/platform/database.js';
import { waitUntil } from '../support/waitUntil.js';
import { expectRecovery } from './support/recovery.js';
import { injectSmtpFault, setUpScenario } from './support/scenario.js';

const scenario = setUpScenario();

test('SIGTERM lets the letters in progress finish, so none is sent twice', async () => {
  const [node] = scenario.nodes;
  const [client] = scenario.clients;
  await injectSmtpFault(node, 'delayReply');

  const exit = node.process.stop('SIGTERM');
  await waitUntil(() => client.socket.disconnected);
  node.smtp.sendDelayedReplies();

  expect(await exit).toBe(0);
  await node.startProcess();
  await expectRecovery(scenario);
});

// A shutdown that exceeds its timeout exits with 1.
test('SIGTERM exits cleanly while SMTP hangs, and uses no attempt', async () => {
  const [node] = scenario.nodes;
  await injectSmtpFault(node, 'hang');

  expect(await node.process.stop('SIGTERM')).toBe(0);

  node.smtp.fault = null;
  await node.startProcess();
  await expectRecovery(scenario);
  expect(
    await scenario.database.query(
      sql`SELECT DISTINCT attempts FROM outbound_messages`,
    ),
  ).toEqual([{ attempts: 1 }]);
});
