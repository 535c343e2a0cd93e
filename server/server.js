import { once } from 'node:events';
import { createServer } from 'node:http';

import { HOUR_MS } from '@townbell/common/constants.js';
import { Router } from 'express';

import { installAuthentication } from './accounts/authentication.js';
import { FEATURES } from './features.js';
import { createAnnouncer } from './platform/announcements.js';
import { createDatabase } from './platform/database.js';
import { OperatorError } from './platform/errors.js';
import { createHttpApp } from './platform/http.js';
import { startInterval } from './platform/intervals.js';
import { createMailTransport } from './platform/mail.js';
import { createSocketServer } from './platform/sockets.js';
import { startWorkers } from './platform/workers.js';

const CLEANUP_INTERVAL_MS = HOUR_MS / 4;
const CODE_MAIL_CONNECTION_COUNT = 5;

function createRouter(context) {
  const router = Router();
  FEATURES.forEach(feature =>
    feature.registerAnonymousRoutes?.(router, context),
  );
  installAuthentication(router, context);
  FEATURES.forEach(feature => feature.registerRoutes?.(router, context));
  return router;
}

async function listenOnPort(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT.`,
    );
  }
  return `http://${host}:${httpServer.address().port}`;
}

export async function deleteExpiredRows(context) {
  for (const feature of FEATURES) {
    await feature.deleteExpiredRows?.(context);
  }
}

/**
 * Starts the API, the sockets and the job workers on a migrated database.
 * `createPushGateway` receives the context, since a gateway may use its sockets.
 */
export async function startServer({
  settings,
  logger,
  clock,
  messageSender,
  createPushGateway,
}) {
  const { databaseUrl } = settings;
  const database = createDatabase({ databaseUrl, logger });
  const { io, closeAdapter } = createSocketServer({ databaseUrl, logger });
  const announcer = createAnnouncer({ io, logger });
  // Separate from the letters' transport, so a code never waits behind them.
  const codeMailer = createMailTransport(settings.smtpUrl, {
    maxConnections: CODE_MAIL_CONNECTION_COUNT,
  });
  const context = {
    settings,
    logger,
    clock,
    database,
    io,
    announcer,
    codeMailer,
    messageSender,
  };
  context.pushGateway = createPushGateway(context);

  const router = createRouter(context);
  const stopFunctions = FEATURES.map(feature => feature.start?.(context));
  const httpServer = createServer(createHttpApp(context, router));
  io.attach(httpServer);
  const url = await listenOnPort(httpServer, settings);

  const stopWorkers = startWorkers(
    context,
    FEATURES.flatMap(feature => feature.jobs ?? []),
  );
  const stopCleanup = startInterval(
    { name: 'cleanup', intervalMs: CLEANUP_INTERVAL_MS, logger },
    () => deleteExpiredRows(context),
  );

  async function stop() {
    await Promise.all([stopWorkers(), stopCleanup()]);
    announcer.flush();
    // Also closes httpServer, once the requests in progress are answered.
    await io.close();
    await Promise.all(stopFunctions.map(stopFeature => stopFeature?.()));
    codeMailer.close();
    await Promise.all([closeAdapter(), database.close()]);
  }

  return { url, context, router, stop };
}
