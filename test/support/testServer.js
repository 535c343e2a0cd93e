import { buildLocalEnvironment } from '../../dev/settings.js';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { createSmtpMessageSender } from '../../server/letters/smtpMessageSender.js';
import { sql } from '../../server/platform/database.js';
import { parseSettings } from '../../server/platform/settings.js';
import { createSocketPushGateway } from '../../server/push/socketPushGateway.js';
import { startServer } from '../../server/server.js';
import { createApiClient } from './apiClient.js';
import { createTestDatabase } from './databases.js';
import { createMovableClock } from './standIns/clock.js';
import { waitUntil } from './waitUntil.js';

// Prints the errors behind a 500 in full; the production logger omits messages.
const testLogger = {
  info() {},
  warn() {},
  error({ error }, message) {
    if (message === 'Request failed' || process.env.LOG_SERVER_ERRORS) {
      console.error(message, error);
    }
  },
};

export function moveJobsEarlier(database, durationMs) {
  return database.query(sql`
    SELECT graphile_worker.reschedule_jobs(
      ARRAY[id], run_at := run_at - ${durationMs}::float8 * interval '1 millisecond')
    FROM graphile_worker.jobs`);
}

async function hasNoDueJobs(database) {
  const dueJobs = await database.query(sql`
    SELECT FROM graphile_worker.jobs WHERE run_at <= now() OR locked_at IS NOT NULL`);
  return dueJobs.length === 0;
}

/**
 * Starts the real server in this process, with its own database and mailbox.
 * Options: `environment` overrides settings; `databaseUrl` joins another
 * server's database; the rest override the arguments of startServer.
 */
export async function startTestServer({
  environment,
  databaseUrl,
  ...overrides
} = {}) {
  const ownDatabase = databaseUrl ? null : await createTestDatabase();
  const mailbox = await startMailbox();
  const settings = parseSettings({
    ...buildLocalEnvironment({
      databaseUrl: databaseUrl ?? ownDatabase.url,
      smtpUrl: mailbox.url,
    }),
    ...environment,
  });
  const smtpMessageSender = createSmtpMessageSender(settings);
  const server = await startServer({
    settings,
    logger: testLogger,
    clock: createMovableClock(),
    messageSender: smtpMessageSender,
    createPushGateway: createSocketPushGateway,
    ...overrides,
  });
  const { database, clock } = server.context;

  return {
    ...server,
    database,
    databaseUrl: settings.databaseUrl,
    clock,
    mailbox,
    anonymous: createApiClient(server.url),
    /** Resolves when no job is running or due. */
    waitForJobs: () => waitUntil(() => hasNoDueJobs(database)),
    /** Moves the clock and every scheduled job by `durationMs`. */
    async advanceTime(durationMs) {
      clock.advance(durationMs);
      await moveJobsEarlier(database, durationMs);
    },
    async stop() {
      await server.stop();
      smtpMessageSender.close();
      await mailbox.close();
      await ownDatabase?.drop();
    },
  };
}

/** Starts a test server before the suite's tests and stops it after them. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.stop());
  return server;
}
