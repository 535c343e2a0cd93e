import { SECOND_MS } from '@townbell/common/constants.js';

import { createSmtpMessageSender } from './letters/smtpMessageSender.js';
import { systemClock } from './platform/clock.js';
import { runCommand, waitForShutdownSignal } from './platform/commandLine.js';
import { createLogger } from './platform/logger.js';
import { applyMigrations } from './platform/migrations.js';
import { loadEnvironment, parseSettings } from './platform/settings.js';
import { createSocketPushGateway } from './push/socketPushGateway.js';
import { startServer } from './server.js';

// Below the 10 seconds after which Docker sends SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 9 * SECOND_MS;

// Node's own report prints the error's message, which can quote user data.
function exitOnUncaughtException(logger) {
  process.on('uncaughtException', error => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
}

async function stopAndExit(server, logger) {
  setTimeout(() => {
    logger.fatal(`Shutdown took over ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  logger.info('Stopped');
  // A half-open connection would keep the event loop running.
  process.exit(0);
}

await runCommand(async () => {
  const settings = parseSettings(loadEnvironment());
  await applyMigrations(settings.databaseUrl);

  const logger = createLogger();
  exitOnUncaughtException(logger);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    messageSender: createSmtpMessageSender(settings),
    createPushGateway: createSocketPushGateway,
  });
  logger.info({ url: server.url }, 'Listening');

  await waitForShutdownSignal();
  await stopAndExit(server, logger);
});
