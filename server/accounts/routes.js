import { HOUR_MS } from '@townbell/common/constants.js';
import {
  codeRequestSchema,
  tokenRequestSchema,
} from '@townbell/common/schemas/auth.js';
import { profileChangesSchema } from '@townbell/common/schemas/profile.js';

import { getDelegation } from '../directory/delegations.js';
import { getClientKey } from '../platform/clientAddress.js';
import { createRateLimiter } from '../platform/rateLimits.js';
import { parseInput } from '../platform/validation.js';
import { hashText } from './hashing.js';
import { updateProfile } from './profile.js';
import { revokeSession } from './sessions.js';
import { redeemSignInCode, sendSignInCode } from './signIn.js';

const CODES_PER_ADDRESS = {
  name: 'codes-per-address',
  limit: 5,
  windowMs: HOUR_MS,
};
// High, because everyone at a rally shares one network address.
const CODES_PER_CLIENT = {
  name: 'codes-per-client',
  limit: 300,
  windowMs: HOUR_MS,
};
const ATTEMPTS_PER_CLIENT = {
  name: 'attempts-per-client',
  limit: 1500,
  windowMs: HOUR_MS,
};

export function registerSignInRoutes(router, context) {
  const addressCodeLimiter = createRateLimiter(
    context.database,
    CODES_PER_ADDRESS,
  );
  const clientCodeLimiter = createRateLimiter(
    context.database,
    CODES_PER_CLIENT,
  );
  const clientAttemptLimiter = createRateLimiter(
    context.database,
    ATTEMPTS_PER_CLIENT,
  );

  router.post('/v1/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await clientCodeLimiter.consume(getClientKey(request, context.settings));
    await addressCodeLimiter.consume(hashText(email));
    try {
      await sendSignInCode(context, email);
    } catch (error) {
      // Otherwise retries during a mail outage lock the address out for an hour.
      await addressCodeLimiter.refund(hashText(email));
      throw error;
    }
    response.status(204).end();
  });

  router.post('/v1/auth/token', async (request, response) => {
    const credentials = parseInput(tokenRequestSchema, request.body);
    await clientAttemptLimiter.consume(getClientKey(request, context.settings));
    response.json(await redeemSignInCode(context, credentials));
  });
}

export function registerAccountRoutes(router, context) {
  router.delete('/v1/auth/token', async (request, response) => {
    await revokeSession(context, request.sessionId);
    response.status(204).end();
  });

  router.get('/v1/me', (request, response) => {
    response.json(request.user);
  });

  router.patch('/v1/me', async (request, response) => {
    const changes = parseInput(profileChangesSchema, request.body);
    response.json(await updateProfile(context, request.user.id, changes));
  });

  router.get('/v1/me/officials', async (request, response) => {
    response.json(await getDelegation(context.database, request.user));
  });
}
