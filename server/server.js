import { HOUR_MS, SECOND_MS } from '@townbell/common/constants.js';
import { Router } from 'express';

import { installAuthentication } from './accounts/authentication.js';
import { FEATURES } from './features.js';
import { createAnnouncer } from './platform/announcements.js';
import { createDatabase } from './platform/database.js';
import { createHttpApp } from './platform/http.js';
import { createHttpServer, listenOnPort } from './platform/httpServer.js';
import { startInterval } from './platform/intervals.js';
import { createMailTransport } from './platform/mail.js';
import { deleteExpiredRateLimits } from './platform/rateLimits.js';
import { attachSocketServer, createSocketServer } from './platform/sockets.js';
import { createUserEmitter } from './platform/userEmitter.js';
import { startWorkers } from './platform/workers.js';

const CLEANUP_INTERVAL_MS = HOUR_MS / 4;
// The timeout is below the app's, so that the user sees the cause of a failure.
const CODE_MAIL_OPTIONS = { maxConnections: 5, replyTimeoutMs: 10 * SECOND_MS };
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;
const SHUTDOWN_GRACE_PERIOD_MS = 5 * SECOND_MS;

function createRouter(context) {
  const router = Router();
  FEATURES.forEach(feature =>
    feature.registerAnonymousRoutes?.(router, context),
  );
  installAuthentication(router, context);
  FEATURES.forEach(feature => feature.registerRoutes?.(router, context));
  return router;
}

export async function deleteExpiredRows(context) {
  await deleteExpiredRateLimits(context);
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
  const database = createDatabase({
    databaseUrl: settings.databaseUrl,
    logger,
    timeoutMs: STATEMENT_TIMEOUT_MS,
  });
  const { io, flushAdapter, closeAdapter } = await createSocketServer({
    settings,
    database,
    logger,
  });
  const announcer = createAnnouncer({ io, logger });
  // Separate from the letters' transport, so a code never waits behind them.
  const codeMailer = createMailTransport(settings.smtpUrl, CODE_MAIL_OPTIONS);
  const context = {
    settings,
    logger,
    clock,
    database,
    io,
    flushAdapter,
    announcer,
    emitToUsers: createUserEmitter({ io, flushAdapter }),
    codeMailer,
    messageSender,
    isStopping: false,
  };
  context.pushGateway = createPushGateway(context);

  const router = createRouter(context);
  const stopFunctions = FEATURES.map(feature => feature.start?.(context));
  const { httpServer, disableKeepAlive, destroyConnections } = createHttpServer(
    createHttpApp(context, router),
  );
  attachSocketServer(io, httpServer);
  const url = await listenOnPort(httpServer, settings);

  const stopWorkers = startWorkers(
    context,
    FEATURES.flatMap(feature => feature.jobs ?? []),
  );
  const stopCleanup = startInterval(
    { name: 'cleanup', intervalMs: CLEANUP_INTERVAL_MS, logger },
    () => deleteExpiredRows(context),
  );

  function abortWorkInProgress() {
    messageSender.close?.({ force: true });
    codeMailer.close({ force: true });
    destroyConnections();
  }

  async function stop() {
    context.isStopping = true;
    const abortTimer = setTimeout(
      abortWorkInProgress,
      SHUTDOWN_GRACE_PERIOD_MS,
    );
    disableKeepAlive();
    // Sends in progress finish, and those still waiting return to the job queue.
    messageSender.close?.();
    // io.close also closes httpServer, once the requests in progress are answered.
    await Promise.all([io.close(), stopWorkers(), stopCleanup()]);
    clearTimeout(abortTimer);

    await Promise.all(stopFunctions.map(stopFeature => stopFeature?.()));
    announcer.flushAnnouncements();
    codeMailer.close();
    await closeAdapter();
    await database.close();
  }

  return { url, context, router, stop };
}
