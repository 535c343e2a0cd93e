import { findOfficial } from '../directory/officials.js';
import { sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';

const PUBLIC_COLUMNS = sql`
  publishers.id, publishers.type, publishers.name, publishers.bio, publishers.website,
  publishers.domains, publishers.verified, publishers.official_id, publishers.follower_count`;

/** Selects what only a publisher's applicant, its editors and admins may read. */
export const REVIEW_COLUMNS = sql`
  CASE
    WHEN publishers.verified THEN 'verified'
    WHEN publishers.declined_at IS NULL THEN 'pending'
    ELSE 'declined'
  END AS status,
  publishers.decline_reason, publishers.requested_domains, publishers.created_at`;

/** Selects the API's Publisher shape from `publishers`. */
export function selectPublisherColumns(viewerId) {
  const viewerFollow = sql`
    SELECT FROM follows own
    WHERE own.user_id = ${viewerId} AND own.publisher_id = publishers.id`;
  return sql`
    ${PUBLIC_COLUMNS},
    EXISTS (${viewerFollow}) AS is_following,
    EXISTS (${viewerFollow} AND own.notify) AS notify`;
}

/** Adds `official`: the Official whose office `publisher` is, or null. */
export async function attachOfficial(database, publisher) {
  const official =
    publisher.officialId &&
    (await findOfficial(database, publisher.officialId));
  return { ...publisher, official };
}

/** Returns a verified publisher, or the viewer's own application. */
export async function getPublisher(database, viewerId, publisherId) {
  const publisher = await database.queryOne(sql`
    SELECT ${selectPublisherColumns(viewerId)} FROM publishers
    WHERE id = ${publisherId} AND (verified OR applicant_id = ${viewerId})`);
  return attachOfficial(database, requireFound(publisher));
}

/** Lists the publishers that the user edits, then their applications. */
export function listOwnPublishers(database, userId) {
  return database.query(sql`
    SELECT ${selectPublisherColumns(userId)}, ${REVIEW_COLUMNS} FROM publishers
    WHERE id IN (
      SELECT publisher_id FROM publisher_editors WHERE user_id = ${userId}
      UNION ALL
      SELECT id FROM publishers WHERE applicant_id = ${userId} AND NOT verified)
    ORDER BY verified DESC, search_name, id`);
}
