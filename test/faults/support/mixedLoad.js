import { setTimeout as sleep } from 'node:timers/promises';

import { createApiClient } from '../../support/apiClient.js';
import {
  buildEmailOperations,
  buildPublishOperation,
  generateOperations,
} from './operations.js';

const USER_GROUP_COUNT = 4;
const OPERATIONS_PER_GROUP = 1500;
const USER_INTERVAL_MS = 50;
const CAPPED_USER_INTERVAL_MS = 200;
const PUBLISH_INTERVAL_MS = 300;
const RETRY_DELAY_MS = 100;
const SERVICE_UNAVAILABLE = 503;

/** Each sequence runs in order, and a user is in one group, so their last write is known. */
function buildSequences(records) {
  const { users, cappedUser, actions, officials, alertPublishers } = records;
  const userSequences = Array.from(
    { length: USER_GROUP_COUNT },
    (_, groupIndex) => ({
      intervalMs: USER_INTERVAL_MS,
      operations: generateOperations(
        {
          ...records,
          users: users.filter(
            (user, index) => index % USER_GROUP_COUNT === groupIndex,
          ),
        },
        { operationCount: OPERATIONS_PER_GROUP, seedOffset: groupIndex },
      ),
    }),
  );
  // These race each other past the hourly cap.
  const cappedUserSequences = officials.map(official => ({
    intervalMs: CAPPED_USER_INTERVAL_MS,
    operations: buildEmailOperations(cappedUser, actions, official),
  }));
  const publishSequence = {
    intervalMs: PUBLISH_INTERVAL_MS,
    operations: alertPublishers.flatMap(publisher =>
      publisher.drafts.map(draft => buildPublishOperation(publisher, draft)),
    ),
  };
  return [...userSequences, ...cappedUserSequences, publishSequence];
}

/**
 * Sends operations to `nodes` in turn. As the app does, it repeats one that got no
 * response or a 503. `writes` holds what was acknowledged, and `statuses` every status.
 */
export function startMixedLoad(nodes, records) {
  const statuses = [];
  const writes = {
    completionIds: [],
    letterIds: [],
    publishedActions: [],
    hasRsvpByUserId: new Map(),
    isFollowingByUserId: new Map(),
  };
  let requestCount = 0;
  let isStopped = false;

  /** Resolves to null when the connection fails. */
  function sendToNextNode({ user, send }) {
    requestCount += 1;
    const { url } = nodes[requestCount % nodes.length].process;
    return send(createApiClient(url, user.token)).catch(() => null);
  }

  async function runOperation(operation) {
    const response = await sendToNextNode(operation);
    if (response) {
      statuses.push(response.status);
    }
    if (!response || response.status === SERVICE_UNAVAILABLE) {
      await sleep(RETRY_DELAY_MS);
      if (nodes.some(node => node.process.isRunning()) || !isStopped) {
        await runOperation(operation);
      }
    } else if (response.ok) {
      operation.record?.(writes, response.body);
    }
  }

  async function runSequence({ operations, intervalMs }) {
    for (const operation of operations) {
      if (isStopped) {
        return;
      }
      await runOperation(operation);
      await sleep(intervalMs);
    }
  }

  const sequences = buildSequences(records).map(runSequence);
  return {
    statuses,
    writes,
    /** Resolves once every operation in progress has its final response. */
    stop() {
      isStopped = true;
      return Promise.all(sequences);
    },
  };
}
