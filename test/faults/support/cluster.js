import { systemClock } from '../../../server/platform/clock.js';
import { createDatabase } from '../../../server/platform/database.js';
import { createTestDatabase } from '../../support/databases.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { startFaultySmtpServer } from './faultySmtpServer.js';

const NODE_NAMES = ['first', 'second'];
// With 20 for each node, two clusters fit in PostgreSQL's default 100 connections.
const TEST_POOL_SIZE = 2;

/** A node is a production server process with its own database proxy and SMTP server. */
async function startNode(name, testDatabase) {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const smtp = await startFaultySmtpServer();
  const databaseUrl = new URL(proxy.url);
  databaseUrl.searchParams.set('application_name', name);

  const node = {
    name,
    proxy,
    smtp,
    async startProcess() {
      node.process = await startServerProcess({
        databaseUrl: databaseUrl.href,
        smtpUrl: smtp.url,
      });
    },
    async close() {
      await node.process.stop('SIGKILL');
      await Promise.all([proxy.close(), smtp.close()]);
    },
  };
  await node.startProcess();
  return node;
}

/** Starts two nodes on one database. Fixtures accept the result as their `server`. */
export async function startCluster() {
  const testDatabase = await createTestDatabase();
  const database = createDatabase({
    databaseUrl: testDatabase.url,
    logger: console,
    size: TEST_POOL_SIZE,
  });
  const nodes = await Promise.all(
    NODE_NAMES.map(name => startNode(name, testDatabase)),
  );
  return {
    nodes,
    database,
    clock: systemClock,
    get url() {
      return nodes.find(node => node.process.isRunning()).process.url;
    },
    async close() {
      await Promise.all(nodes.map(node => node.close()));
      await database.close();
      await testDatabase.drop();
    },
  };
}
