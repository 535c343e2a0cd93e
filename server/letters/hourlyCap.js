import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@townbell/common/constants.js';
import { MAX_LETTERS_PER_HOUR } from '@townbell/common/letters.js';
import { formatQuantity } from '@townbell/common/text.js';

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';

function buildLimitMessage({ remainingCount, letterCount, waitMs }) {
  const limit = `You can send ${MAX_LETTERS_PER_HOUR} letters an hour.`;
  const wait = formatQuantity(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return remainingCount > 0
    ? `${limit} Choose ${formatQuantity(remainingCount, 'official')} now, or send to all ${letterCount} in ${wait}.`
    : `${limit} Try again in ${wait}.`;
}

/**
 * Throws letter_limit unless `letterCount` more letters fit in the rolling hour.
 * The caller must hold lockActiveUser, which makes the count exact.
 */
export async function enforceHourlyCap(
  { clock },
  transaction,
  userId,
  letterCount,
) {
  const windowStart = new Date(clock.now().getTime() - HOUR_MS);
  const recentMessages = await transaction.query(sql`
    SELECT created_at FROM outbound_messages
    WHERE user_id = ${userId} AND created_at > ${windowStart}
    ORDER BY created_at`);
  const remainingCount = MAX_LETTERS_PER_HOUR - recentMessages.length;
  const excessCount = letterCount - remainingCount;
  if (excessCount <= 0) {
    return;
  }
  const waitMs = recentMessages[excessCount - 1].createdAt - windowStart;
  throw new ApiError('letter_limit', {
    message: buildLimitMessage({ remainingCount, letterCount, waitMs }),
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}
