import { formatQuantity } from '@townbell/common/text.js';

import { listActiveAdmins } from '../accounts/admins.js';
import { getDirectoryStatus } from '../directory/status.js';
import { sql } from '../platform/database.js';
import { createMailTransport } from '../platform/mail.js';
import { formatDirectoryAge } from './importReport.js';
import { listPendingMigrations } from './pendingMigrations.js';

const MAX_JOB_WAIT_MINUTES = 5;

const buildSuccess = message => ({ status: 'ok', message });
const buildWarning = message => ({ status: 'warn', message });
export const buildFailure = message => ({ status: 'FAIL', message });

export async function checkDatabase({ settings }) {
  const pendingMigrations = await listPendingMigrations(settings.databaseUrl);
  return pendingMigrations.length === 0
    ? buildSuccess('Connected, and the schema is current.')
    : buildFailure(
        `${formatQuantity(pendingMigrations.length, 'migration')} pending. Start the server to migrate.`,
      );
}

export async function checkSmtp({ settings }) {
  const { host } = new URL(settings.smtpUrl);
  const transport = createMailTransport(settings.smtpUrl, {
    maxConnections: 1,
  });
  try {
    await transport.verify();
    return buildSuccess(`${host} accepts the connection.`);
  } catch (error) {
    return buildFailure(`${host}: ${error.message}. Check SMTP_URL.`);
  } finally {
    transport.close();
  }
}

export function checkFax({ settings }) {
  return settings.faxAddress
    ? buildSuccess(`Faxes go to ${settings.faxAddress}.`)
    : buildWarning('FAX_ADDRESS is not set, so Fax is hidden.');
}

export async function checkDirectory(context) {
  const status = await getDirectoryStatus(context);
  const size = `${formatQuantity(status.officialCount, 'official')} and ${formatQuantity(status.zipCount, 'ZIP')}.`;
  if (status.officialCount === 0 || status.zipCount === 0) {
    return buildFailure(`${size} Import the members file and a ZIP table.`);
  }
  const message = `${size} ${formatDirectoryAge(status)}`;
  if (status.isStale) {
    return buildFailure(message);
  }
  return status.asOf === null ? buildWarning(message) : buildSuccess(message);
}

export async function checkAdmins({ database }) {
  const admins = await listActiveAdmins(database);
  return admins.length > 0
    ? buildSuccess(`${formatQuantity(admins.length, 'admin')}.`)
    : buildWarning('Nobody can verify publishers. Run grant-admin.');
}

// The job queue schedules by the database's clock, so this reads now() too.
export async function checkJobs({ database }) {
  const { dueCount, waitMinutes, exhaustedCount } = await database.queryOne(sql`
    SELECT count(*) AS due_count,
      coalesce(extract(epoch FROM now() - min(run_at)) / 60, 0)::integer AS wait_minutes,
      (SELECT count(*) FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND locked_at IS NULL) AS exhausted_count
    FROM graphile_worker.jobs
    WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`);
  const backlog = `${formatQuantity(dueCount, 'job')} due`;
  if (waitMinutes > MAX_JOB_WAIT_MINUTES) {
    return buildFailure(
      `${backlog}, the oldest for ${formatQuantity(waitMinutes, 'minute')}. Check that a server is running.`,
    );
  }
  return exhaustedCount > 0
    ? buildWarning(
        `${backlog}; ${formatQuantity(exhaustedCount, 'job')} failed on every attempt.`,
      )
    : buildSuccess(`${backlog}.`);
}
