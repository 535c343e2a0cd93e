import { createSmtpMessageSender } from './letters/smtpMessageSender.js';
import { systemClock } from './platform/clock.js';
import { runCommand, waitForShutdownSignal } from './platform/commandLine.js';
import { createLogger } from './platform/logger.js';
import { applyMigrations } from './platform/migrations.js';
import { loadEnvironment, parseSettings } from './platform/settings.js';
import { createSocketPushGateway } from './push/socketPushGateway.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const settings = parseSettings(loadEnvironment());
  await applyMigrations(settings.databaseUrl);

  const logger = createLogger();
  const messageSender = createSmtpMessageSender(settings);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    messageSender,
    createPushGateway: createSocketPushGateway,
  });
  logger.info({ url: server.url }, 'Listening');

  await waitForShutdownSignal();
  await server.stop();
  messageSender.close();
  logger.info('Stopped');
});
