import { createServer as createViteServer } from 'vite';

import { withContext } from '../server/commands/commandContext.js';
import { createSmtpMessageSender } from '../server/letters/smtpMessageSender.js';
import { systemClock } from '../server/platform/clock.js';
import {
  runCommand,
  waitForShutdownSignal,
} from '../server/platform/commandLine.js';
import { sql } from '../server/platform/database.js';
import { applyMigrations } from '../server/platform/migrations.js';
import { loadEnvironment, parseSettings } from '../server/platform/settings.js';
import { createSocketPushGateway } from '../server/push/socketPushGateway.js';
import { startServer } from '../server/server.js';
import { DEV_DATABASE_NAME, ensureDatabase } from './databases.js';
import { seedDatabase } from './seed/index.js';
import { refreshSeed } from './seed/refresh.js';
import { buildLocalEnvironment } from './settings.js';
import { startMailbox } from './standIns/mailbox.js';
import { createApiProxy, createViteConfig } from './viteConfig.js';
import { createWorkbenchPlugin, resetTestLoginLimits } from './workbenchApi.js';

const DEFAULT_API_PORT = 3000;

// Unlike the production logger, this one prints error messages.
const consoleLogger = {
  info() {},
  warn() {},
  error: ({ error }, message) => console.error(message, error ?? ''),
};

async function prepareSeed(context) {
  if (await context.database.queryOne(sql`SELECT FROM users LIMIT 1`)) {
    await refreshSeed(context);
  } else {
    console.log(`Seeding ${DEV_DATABASE_NAME}…`);
    await seedDatabase(context);
  }
}

async function startPreview(apiUrl, mailbox) {
  const viteServer = await createViteServer({
    ...createViteConfig({
      isDevelopment: true,
      plugins: [createWorkbenchPlugin(mailbox)],
    }),
    server: {
      host: '127.0.0.1',
      proxy: createApiProxy(apiUrl),
      forwardConsole: false,
    },
  });
  return viteServer.listen();
}

await runCommand(async () => {
  const databaseUrl = await ensureDatabase(DEV_DATABASE_NAME);
  await applyMigrations(databaseUrl);
  // Before the server starts, which would close the actions that are past their deadlines.
  await withContext(databaseUrl, prepareSeed);

  const mailbox = await startMailbox({
    onMessage: () => resetTestLoginLimits(server.context.database),
  });
  const port = loadEnvironment().PORT || DEFAULT_API_PORT;
  const settings = parseSettings(
    buildLocalEnvironment({ databaseUrl, smtpUrl: mailbox.url, port }),
  );
  const server = await startServer({
    settings,
    logger: consoleLogger,
    clock: systemClock,
    messageSender: createSmtpMessageSender(settings),
    createPushGateway: createSocketPushGateway,
  });
  const preview = await startPreview(server.url, mailbox);

  console.log(`
  Townbell is running. Press Ctrl-C to stop.

  Open the app:    ${preview.resolvedUrls.local[0]}
  API for phones:  ${server.url}
`);

  await waitForShutdownSignal();
  await preview.close();
  await server.stop();
  await mailbox.close();
});
