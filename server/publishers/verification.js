import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { insertEditor } from './editorRoster.js';

async function lockApplication(transaction, publisherId) {
  // User before publisher: the lock order of follows and account deletion.
  const applicant = await transaction.queryOne(sql`
    SELECT id, suspended_at FROM users
    WHERE id = (SELECT applicant_id FROM publishers WHERE id = ${publisherId})
    FOR NO KEY UPDATE`);
  const application = await transaction.queryOne(sql`
    SELECT id, name, applicant_id, verified, declined_at
    FROM publishers WHERE id = ${publisherId} FOR NO KEY UPDATE`);
  return { applicant, application: requireFound(application) };
}

/**
 * Verifies the publisher and makes its applicant an editor. Returns the
 * application as it was, or null if it was already verified.
 */
export async function markVerified(transaction, publisherId) {
  const { applicant, application } = await lockApplication(
    transaction,
    publisherId,
  );
  if (application.verified) {
    return null;
  }
  if (application.declinedAt) {
    throw new ApiError('conflict', {
      message: 'This application has already been declined.',
    });
  }
  if (!applicant || applicant.suspendedAt) {
    throw new ApiError('conflict', {
      message: "The applicant's account is no longer active.",
    });
  }
  await transaction.query(sql`
    UPDATE publishers SET verified = true, applicant_id = NULL WHERE id = ${publisherId}`);
  await insertEditor(transaction, publisherId, applicant.id);
  return application;
}

/** Returns the application as it was, or null if it was already declined. */
export async function markDeclined(
  { clock },
  transaction,
  publisherId,
  reason,
) {
  const { application } = await lockApplication(transaction, publisherId);
  if (application.declinedAt) {
    return null;
  }
  if (application.verified) {
    throw new ApiError('conflict', {
      message: 'This publisher has already been verified.',
    });
  }
  await transaction.query(sql`
    UPDATE publishers SET declined_at = ${clock.now()}, decline_reason = ${reason}
    WHERE id = ${publisherId}`);
  return application;
}

/**
 * Stores the list that the admin read. A request that an editor changed in the
 * meantime differs from `domains`, so it stays in the queue.
 */
export function approveDomains(database, publisherId, domains) {
  return database.query(sql`
    UPDATE publishers SET
      domains = ${domains},
      requested_domains = nullif(requested_domains, ${domains})
    WHERE id = ${publisherId}`);
}

export function declineDomainRequest(database, publisherId) {
  return database.query(sql`
    UPDATE publishers SET requested_domains = NULL WHERE id = ${publisherId}`);
}
