import { setUpProductionServer } from '../support/productionServer.js';

const server = setUpProductionServer();

// "Stopped" is logged in the same tick as the exit, so no periodic flush writes it.
test('SIGTERM writes the buffered log lines before the process exits', async () => {
  await server.stop('SIGTERM');

  expect(server.readOutput()).toContain('"msg":"Stopped"');
});
