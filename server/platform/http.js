import express from 'express';
import helmet from 'helmet';

import { sql } from './database.js';
import { isTransientError } from './databaseErrors.js';
import { ApiError } from './errors.js';

const MAX_BODY_BYTES = 128 * 1024;

// Logs the route pattern, never the URL: ids and queries say who acted on what.
function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Maps any thrown value to an ApiError, and logs the unexpected ones. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large');
  }
  // Express sets a 4xx status on malformed JSON, encodings and URLs.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('invalid_input', {
      message: 'The request is not valid JSON or URL syntax.',
    });
  }
  logger.error({ error }, 'Request failed');
  return new ApiError(isTransientError(error) ? 'unavailable' : 'internal');
}

// The route has no rate limit, so concurrent requests share one query.
function createHealthHandler(database) {
  let pendingQuery = null;
  return async (request, response) => {
    pendingQuery ??= database.query(sql`SELECT 1`).finally(() => {
      pendingQuery = null;
    });
    await pendingQuery;
    response.json({ status: 'ok' });
  };
}

export function createHttpApp({ database, logger }, router) {
  const app = express();
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), disableCaching);
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  app.get('/health', createHealthHandler(database));
  app.use(router);

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use((error, request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const apiError = convertToApiError(error, logger);
    if (apiError.retryAfterSeconds) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    response.status(apiError.status).json({ error: apiError });
  });
  return app;
}
