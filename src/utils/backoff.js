import { SECOND_MS } from '@townbell/common/constants.js';

export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff, with jitter so that phones do not all return at once. */
export function getRetryDelay(failureCount) {
  const ceilingMs = Math.min(
    2 * SECOND_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
