import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ADMIN_ENTRY = fileURLToPath(
  new URL('../../server/admin.js', import.meta.url),
);

/** Runs the operator's command line and resolves to `{ exitCode, stdout, stderr }`. */
export function runAdminCommand(args, environment) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [ADMIN_ENTRY, ...args],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
