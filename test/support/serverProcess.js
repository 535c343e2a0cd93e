import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { buildLocalEnvironment } from '../../dev/settings.js';
import { waitUntil } from './waitUntil.js';

const SERVER_ENTRY = fileURLToPath(
  new URL('../../server/main.js', import.meta.url),
);

/** Runs the production entry point as a child process on a free port. */
export async function startServerProcess({
  databaseUrl,
  smtpUrl,
  environment,
  nodeArguments = [],
}) {
  const child = spawn(process.execPath, [...nodeArguments, SERVER_ENTRY], {
    env: {
      ...process.env,
      ...buildLocalEnvironment({ databaseUrl, smtpUrl }),
      ...environment,
    },
  });
  const exit = once(child, 'close');
  const chunks = [];
  child.stdout.on('data', chunk => chunks.push(chunk));
  child.stderr.on('data', chunk => chunks.push(chunk));
  const readOutput = () => Buffer.concat(chunks).toString();

  const url = await waitUntil(
    () => {
      if (child.exitCode !== null) {
        throw new Error(
          `Server exited with code ${child.exitCode}: ${readOutput()}`,
        );
      }
      return readOutput().match(/"url":"([^"]+)"/)?.[1];
    },
    { timeoutMs: 60_000 },
  );

  return {
    url,
    pid: child.pid,
    readOutput,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends `signal` and resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
