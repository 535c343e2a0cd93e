import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;
// A batch that waits on a lock or a half-open connection must not block the next.
const MAX_WAIT_MS = 20;

/**
 * Returns `loadResult(input)`. Inputs that arrive while a batch runs form the next
 * one, so batches grow with the load and a single input never waits.
 * `runBatch(inputs)` resolves to one result per input, in the same order.
 */
export function createBatcher(runBatch) {
  let runningCount = 0;
  let dispatchNextBatch = null;
  let waitTimer = null;

  function startNextBatch() {
    if (dispatchNextBatch) {
      clearTimeout(waitTimer);
      // Inputs from the rest of this event loop iteration still join the batch.
      setImmediate(dispatchNextBatch);
      dispatchNextBatch = null;
    }
  }

  function scheduleBatch(dispatch) {
    // DataLoader opens another batch only when the waiting one is full.
    startNextBatch();
    dispatchNextBatch = dispatch;
    if (runningCount === 0) {
      startNextBatch();
    } else {
      waitTimer = setTimeout(startNextBatch, MAX_WAIT_MS);
    }
  }

  async function trackBatch(inputs) {
    runningCount += 1;
    try {
      return await runBatch(inputs);
    } finally {
      runningCount -= 1;
      startNextBatch();
    }
  }

  const loader = new DataLoader(trackBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: scheduleBatch,
  });
  return input => loader.load(input);
}
