import { OperatorError } from './errors.js';

/** Runs an entry point. An OperatorError is printed without a stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves on the first SIGINT or SIGTERM. */
export function waitForShutdownSignal() {
  // `on`, not `once`: npm forwards Ctrl-C, so the signal arrives twice.
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
