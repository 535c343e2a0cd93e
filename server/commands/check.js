import { formatQuantity } from '@townbell/common/text.js';

import { listActiveAdmins } from '../accounts/admins.js';
import { getDirectoryStatus } from '../directory/status.js';
import { sql } from '../platform/database.js';
import { OperatorError } from '../platform/errors.js';
import { createMailTransport } from '../platform/mail.js';
import { parseSettings } from '../platform/settings.js';
import { withContext } from './commandContext.js';
import { formatDirectoryAge } from './importReport.js';
import { listPendingMigrations } from './pendingMigrations.js';

const MAX_JOB_WAIT_MINUTES = 5;

const pass = message => ({ status: 'ok', message });
const warn = message => ({ status: 'warn', message });
const fail = message => ({ status: 'FAIL', message });

async function checkDatabase({ settings }) {
  const pendingMigrations = await listPendingMigrations(settings.databaseUrl);
  return pendingMigrations.length === 0
    ? pass('Connected, and the schema is current.')
    : fail(
        `${formatQuantity(pendingMigrations.length, 'migration')} pending. Start the server to migrate.`,
      );
}

async function checkSmtp({ settings }) {
  const { host } = new URL(settings.smtpUrl);
  const transport = createMailTransport(settings.smtpUrl, {
    maxConnections: 1,
  });
  try {
    await transport.verify();
    return pass(`${host} accepts the connection.`);
  } catch (error) {
    return fail(`${host}: ${error.message}. Check SMTP_URL.`);
  } finally {
    transport.close();
  }
}

function checkFax({ settings }) {
  return settings.faxAddress
    ? pass(`Faxes go to ${settings.faxAddress}.`)
    : warn('FAX_ADDRESS is not set, so Fax is hidden.');
}

async function checkDirectory(context) {
  const status = await getDirectoryStatus(context);
  const size = `${formatQuantity(status.officialCount, 'official')} and ${formatQuantity(status.zipCount, 'ZIP')}.`;
  if (status.officialCount === 0 || status.zipCount === 0) {
    return fail(`${size} Import the members file and a ZIP table.`);
  }
  const message = `${size} ${formatDirectoryAge(status)}`;
  if (status.isStale) {
    return fail(message);
  }
  return status.asOf === null ? warn(message) : pass(message);
}

async function checkAdmins({ database }) {
  const admins = await listActiveAdmins(database);
  return admins.length > 0
    ? pass(`${formatQuantity(admins.length, 'admin')}.`)
    : warn('Nobody can verify publishers. Run grant-admin.');
}

// The job queue schedules by the database's clock, so this reads now() too.
async function checkJobs({ database }) {
  const { dueCount, waitMinutes, exhaustedCount } = await database.queryOne(sql`
    SELECT count(*) AS due_count,
      coalesce(extract(epoch FROM now() - min(run_at)) / 60, 0)::integer AS wait_minutes,
      (SELECT count(*) FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND locked_at IS NULL) AS exhausted_count
    FROM graphile_worker.jobs
    WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`);
  const backlog = `${formatQuantity(dueCount, 'job')} due`;
  if (waitMinutes > MAX_JOB_WAIT_MINUTES) {
    return fail(
      `${backlog}, the oldest for ${formatQuantity(waitMinutes, 'minute')}. Check that a server is running.`,
    );
  }
  return exhaustedCount > 0
    ? warn(
        `${backlog}; ${formatQuantity(exhaustedCount, 'job')} failed on every attempt.`,
      )
    : pass(`${backlog}.`);
}

async function printCheck(name, check, context) {
  let result;
  try {
    result = await check(context);
  } catch (error) {
    result = fail(error.message.replaceAll('\n', ' '));
  }
  console.log(`${result.status.padEnd(5)}${name.padEnd(11)}${result.message}`);
  return result.status;
}

async function printChecks(context) {
  const databaseStatus = await printCheck('Database', checkDatabase, context);
  const checks = {
    SMTP: checkSmtp,
    Fax: checkFax,
    ...(databaseStatus === 'ok' && {
      Directory: checkDirectory,
      Admins: checkAdmins,
      Jobs: checkJobs,
    }),
  };
  const statuses = [databaseStatus];
  for (const [name, check] of Object.entries(checks)) {
    statuses.push(await printCheck(name, check, context));
  }
  return statuses;
}

/** Changes nothing and sends nothing. Throws if any check fails. */
export async function runCheck(_, environment) {
  const settings = parseSettings(environment);
  const statuses = await withContext(settings.databaseUrl, context =>
    printChecks({ ...context, settings }),
  );
  const failureCount = statuses.filter(status => status === 'FAIL').length;
  if (failureCount > 0) {
    throw new OperatorError(`${formatQuantity(failureCount, 'check')} failed.`);
  }
}
