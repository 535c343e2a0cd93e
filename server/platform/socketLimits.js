import { MINUTE_MS } from '@townbell/common/constants.js';

import { getClientKey } from './clientAddress.js';
import { convertToApiError } from './http.js';
import { createBatchedRateLimiter } from './rateLimits.js';

const MAX_MESSAGES_PER_MINUTE = 300;
// High, because everyone at a rally shares one address and reconnects at once.
const UPGRADES_PER_CLIENT = {
  name: 'upgrades-per-client',
  limit: 12_000,
  windowMs: MINUTE_MS,
  batchSize: 50,
};

/** Returns Engine.IO's `allowRequest`, which runs before the WebSocket upgrade. */
export function createUpgradeLimiter({ database, logger, settings }) {
  const limiter = createBatchedRateLimiter(database, UPGRADES_PER_CLIENT);
  return (request, callback) =>
    limiter.consume(getClientKey(request, settings)).then(
      () => callback(null, true),
      error => callback(convertToApiError(error, logger).code, false),
    );
}

/** Counts on the Engine.IO connection, so that handshake packets count too. */
export function limitMessageRate(connection) {
  let windowStart = 0;
  let messageCount = 0;
  connection.on('message', () => {
    if (Date.now() - windowStart > MINUTE_MS) {
      windowStart = Date.now();
      messageCount = 0;
    }
    messageCount += 1;
    if (messageCount > MAX_MESSAGES_PER_MINUTE) {
      connection.close();
    }
  });
}
