import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { insertEditor } from './editorRoster.js';

function lockApplicant(transaction, publisherId) {
  return transaction.queryOne(sql`
    SELECT id, suspended_at FROM users
    WHERE id = (SELECT applicant_id FROM publishers WHERE id = ${publisherId})
    FOR NO KEY UPDATE`);
}

async function lockPublisher(transaction, publisherId) {
  const publisher = await transaction.queryOne(sql`
    SELECT verified, declined_at FROM publishers WHERE id = ${publisherId} FOR NO KEY UPDATE`);
  return requireFound(publisher);
}

/** Verifies the publisher and makes its applicant an editor. Idempotent. */
export function verifyApplication(database, publisherId) {
  return database.runTransaction(async transaction => {
    // User before publisher: the lock order of follows and account deletion.
    const applicant = await lockApplicant(transaction, publisherId);
    const publisher = await lockPublisher(transaction, publisherId);
    if (publisher.verified) {
      return;
    }
    if (publisher.declinedAt) {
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
  });
}

export function declineApplication({ database, clock }, publisherId, reason) {
  return database.runTransaction(async transaction => {
    const publisher = await lockPublisher(transaction, publisherId);
    if (publisher.verified) {
      throw new ApiError('conflict', {
        message: 'This publisher has already been verified.',
      });
    }
    await transaction.query(sql`
      UPDATE publishers SET declined_at = ${clock.now()}, decline_reason = ${reason}
      WHERE id = ${publisherId}`);
  });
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
