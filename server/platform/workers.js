import { Logger, runTaskList } from 'graphile-worker';

import { createPool } from './database.js';
import { startJobRecovery } from './jobRecovery.js';

const POLL_INTERVAL_MS = 1000;
const QUERY_CONNECTION_COUNT = 2;

// graphile-worker's messages quote error messages, which can hold user data.
function createWorkerLogger(logger) {
  return new Logger(() => (level, message, details) => {
    if (level === 'error') {
      logger.error(
        { error: details?.error, task: details?.job?.task_identifier },
        'Job worker error',
      );
    }
  });
}

/**
 * Starts one worker pool per `{ tasks, concurrency }` group, so that a backlog
 * in one group never delays another. Tasks are called as `task(context, payload)`.
 */
export function startWorkers(context, groups) {
  const { settings, logger } = context;
  const pool = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    // Each worker pool holds one connection for LISTEN.
    size: groups.length + QUERY_CONNECTION_COUNT,
  });
  const workerPools = new Set();
  const runningJobIds = new Set();
  let isStopping = false;

  async function runTask(task, job) {
    runningJobIds.add(job.id);
    try {
      await task(context, job.payload);
    } finally {
      runningJobIds.delete(job.id);
    }
  }

  async function superviseGroup({ tasks, concurrency }) {
    const taskList = Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [
        name,
        (payload, { job }) => runTask(task, job),
      ]),
    );
    const options = {
      concurrency,
      noHandleSignals: true,
      pollInterval: POLL_INTERVAL_MS,
      logger: createWorkerLogger(logger),
      // Only batched releases are retried after a dropped connection; the
      // unbatched default is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
    while (!isStopping) {
      const workerPool = runTaskList(options, taskList, pool);
      workerPools.add(workerPool);
      await workerPool.promise.catch(error =>
        logger.error({ error }, 'Worker pool exited'),
      );
      workerPools.delete(workerPool);
    }
  }

  const supervisors = groups.map(superviseGroup);
  const stopJobRecovery = startJobRecovery(context, {
    workerPools,
    runningJobIds,
  });

  return async function stopWorkers() {
    isStopping = true;
    workerPools.forEach(workerPool => workerPool.gracefulShutdown());
    await Promise.all(supervisors);
    await stopJobRecovery();
    await pool.end();
  };
}
