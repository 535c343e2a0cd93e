import { MINUTE_MS } from '@townbell/common/constants.js';

import { getClientKey } from '../platform/clientAddress.js';
import { ApiError } from '../platform/errors.js';
import { convertToApiError } from '../platform/http.js';
import { createBatchedRateLimiter } from '../platform/rateLimits.js';
import { createSessionFinder } from './sessions.js';

const REQUEST_RATE_LIMIT = {
  name: 'requests',
  limit: 600,
  windowMs: MINUTE_MS,
  batchSize: 50,
};
// Only failures count and only failures are refused, so that one client cannot
// lock out the signed-in users who share its address.
const FAILURES_PER_CLIENT = {
  name: 'failures-per-client',
  limit: 600,
  windowMs: MINUTE_MS,
  batchSize: 50,
};

function parseBearerToken(authorizationHeader) {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}

function requireAdmin(request, response, next) {
  if (request.user.role !== 'admin') {
    throw new ApiError('forbidden');
  }
  next();
}

/**
 * Requires a bearer token on the socket handshake and on every route registered
 * after this call, and the admin role under /v1/admin. Sets `request.user`,
 * `request.sessionId`, `socket.data.userId` and `socket.data.sessionId`.
 */
export function installAuthentication(router, context) {
  const { database, io, logger, settings } = context;
  const findSession = createSessionFinder(context);
  const rateLimiter = createBatchedRateLimiter(database, REQUEST_RATE_LIMIT);
  const failureLimiter = createBatchedRateLimiter(
    database,
    FAILURES_PER_CLIENT,
  );

  async function authenticateToken(token, request) {
    const session = typeof token === 'string' ? await findSession(token) : null;
    if (!session) {
      await failureLimiter.consume(getClientKey(request, settings));
      throw new ApiError('unauthenticated');
    }
    await rateLimiter.consume(session.user.id);
    return session;
  }

  router.use(async (request, response, next) => {
    const session = await authenticateToken(
      parseBearerToken(request.headers.authorization),
      request,
    );
    request.user = session.user;
    request.sessionId = session.sessionId;
    next();
  });
  router.use('/v1/admin', requireAdmin);

  io.use(async (socket, next) => {
    const { auth, headers } = socket.handshake;
    try {
      const { sessionId, user } = await authenticateToken(
        auth.token ?? parseBearerToken(headers.authorization),
        socket.request,
      );
      socket.data = { sessionId, userId: user.id };
      next();
    } catch (error) {
      const apiError = convertToApiError(error, logger);
      next(
        Object.assign(new Error(apiError.message), { data: apiError.toJSON() }),
      );
    }
  });
}
