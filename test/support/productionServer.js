import { startMailbox } from '../../dev/standIns/mailbox.js';
import { systemClock } from '../../server/platform/clock.js';
import { createDatabase } from '../../server/platform/database.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './databases.js';
import { startServerProcess } from './serverProcess.js';

/** Like setUpTestServer, with the production entry point as a child process. */
export function setUpProductionServer() {
  const server = { clock: systemClock };
  let testDatabase;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
    const databaseUrl = testDatabase.url;
    server.database = createDatabase({ databaseUrl, logger: console });
    server.mailbox = await startMailbox();
    Object.assign(
      server,
      await startServerProcess({ databaseUrl, smtpUrl: server.mailbox.url }),
    );
    server.anonymous = createApiClient(server.url);
  });

  afterAll(async () => {
    await server.stop();
    await server.mailbox.close();
    await server.database.close();
    await testDatabase.drop();
  });

  return server;
}
