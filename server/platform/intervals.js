import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `task` repeatedly with `intervalMs` between runs and logs its failures.
 * The returned function stops the loop and waits for a run in progress.
 */
export function startInterval({ name, intervalMs, logger }, task) {
  const controller = new AbortController();

  async function runLoop() {
    while (!controller.signal.aborted) {
      try {
        await sleep(intervalMs, undefined, { signal: controller.signal });
        await task();
      } catch (error) {
        if (error.name !== 'AbortError') {
          logger.error({ error }, `Interval task "${name}" failed`);
        }
      }
    }
  }

  const loop = runLoop();
  return function stopInterval() {
    controller.abort();
    return loop;
  };
}
