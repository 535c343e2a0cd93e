import { MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';
import { formatQuantity } from '@townbell/common/text.js';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';

import { sql } from './database.js';
import { ApiError } from './errors.js';

function createRateLimitError(waitMs) {
  const waitMinutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
  return new ApiError('rate_limited', {
    message: `Too many tries. Try again in ${formatQuantity(waitMinutes, 'minute')}.`,
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

/**
 * Allows `limit` uses per key in each window, counted across all processes.
 * `consume` throws rate_limited past that. Keys must hold no personal data.
 */
export function createRateLimiter(database, { name, limit, windowMs }) {
  const counter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowMs / SECOND_MS,
  });
  return {
    async consume(key, useCount = 1) {
      const { consumedPoints, msBeforeNext } = await counter.penalty(
        key,
        useCount,
      );
      if (consumedPoints > limit) {
        throw createRateLimitError(msBeforeNext);
      }
    },
    /** Gives back one use that had no effect. */
    refund: key => counter.reward(key),
  };
}

export async function deleteExpiredRateLimits({ database, clock }) {
  await database.query(
    sql`DELETE FROM rate_limits WHERE expire <= ${clock.now().getTime()}`,
  );
}

/**
 * A rate limiter for hot paths. It writes to the shared count once per
 * `batchSize` uses, so each process can exceed `limit` by less than one batch.
 */
export function createBatchedRateLimiter(database, { batchSize, ...options }) {
  const sharedLimiter = createRateLimiter(database, options);
  const localCounter = new RateLimiterMemory({
    points: options.limit,
    duration: options.windowMs / SECOND_MS,
  });
  return {
    async consume(key) {
      const { consumedPoints, msBeforeNext } = await localCounter.penalty(key);
      if (consumedPoints > options.limit) {
        throw createRateLimitError(msBeforeNext);
      }
      if (consumedPoints % batchSize !== 0) {
        return;
      }
      try {
        await sharedLimiter.consume(key, batchSize);
      } catch (error) {
        if (error.retryAfterSeconds) {
          await localCounter.block(key, error.retryAfterSeconds);
        }
        throw error;
      }
    },
  };
}
