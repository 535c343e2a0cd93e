import { expectRecovery } from './support/recovery.js';
import { setUpScenario, waitForClients } from './support/scenario.js';

const ROUND_COUNT = 2;

const scenario = setUpScenario({ userCount: 400 });

test('every client can reconnect at once from one address, and misses no push', async () => {
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    scenario.clients.forEach(client => client.socket.close());
    await waitForClients(scenario);
  }

  await expectRecovery(scenario);
});
