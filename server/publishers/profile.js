import { sql } from '../platform/database.js';
import { requireEditor } from './editors.js';
import { REVIEW_COLUMNS, selectPublisherColumns } from './publisherViews.js';

/**
 * Applies `bio` and `website` at once. `domains` waits for an admin's approval;
 * passing the approved list withdraws a pending request.
 */
export async function updatePublisher(database, userId, publisherId, changes) {
  const { bio = null, website = null, domains = null } = changes;
  await requireEditor(database, userId, publisherId);
  return database.queryOne(sql`
    UPDATE publishers SET
      bio = coalesce(${bio}, bio),
      website = coalesce(${website}, website),
      requested_domains = nullif(coalesce(${domains}, requested_domains), domains)
    WHERE id = ${publisherId}
    RETURNING ${selectPublisherColumns(userId)}, ${REVIEW_COLUMNS}`);
}
