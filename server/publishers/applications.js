import { lockActiveUser } from '../accounts/users.js';
import { findOfficial } from '../directory/officials.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { REVIEW_COLUMNS, selectPublisherColumns } from './publisherViews.js';

export const MAX_APPLICATION_COUNT = 5;

async function requireActiveOfficial(transaction, officialId) {
  const official = await findOfficial(transaction, officialId);
  if (!official?.active) {
    throw new ApiError('invalid_input', {
      fields: { officialId: 'Choose someone who is in office.' },
    });
  }
}

async function requireNewApplication(transaction, userId, name) {
  const applications = await transaction.query(sql`
    SELECT search_name = normalize_name(${name}) AS is_duplicate
    FROM publishers WHERE applicant_id = ${userId} AND NOT verified`);
  if (applications.some(application => application.isDuplicate)) {
    throw new ApiError('conflict', {
      fields: { name: 'Your application with this name is already in review.' },
    });
  }
  if (applications.length >= MAX_APPLICATION_COUNT) {
    throw new ApiError('conflict', {
      message: `You can have ${MAX_APPLICATION_COUNT} applications at a time. Remove one first.`,
    });
  }
}

/** Replaces the user's declined application with the same name, if any. */
export function createApplication(context, userId, application) {
  const { type, name, bio, website, domains } = application;
  const officialId = type === 'official' ? application.officialId : null;
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await transaction.query(sql`
      DELETE FROM publishers
      WHERE applicant_id = ${userId} AND declined_at IS NOT NULL
        AND search_name = normalize_name(${name})`);
    await requireNewApplication(transaction, userId, name);
    if (officialId) {
      await requireActiveOfficial(transaction, officialId);
    }
    return transaction.queryOne(sql`
      INSERT INTO publishers
        (type, name, bio, website, domains, official_id, applicant_id, created_at)
      VALUES
        (${type}, ${name}, ${bio}, ${website}, ${domains}, ${officialId}, ${userId},
          ${context.clock.now()})
      RETURNING ${selectPublisherColumns(userId)}, ${REVIEW_COLUMNS}`);
  });
}

/** Deletes the user's own pending or declined application. */
export async function deleteApplication(database, userId, publisherId) {
  const application = await database.queryOne(sql`
    DELETE FROM publishers
    WHERE id = ${publisherId} AND applicant_id = ${userId} AND NOT verified
    RETURNING id`);
  requireFound(application);
}
