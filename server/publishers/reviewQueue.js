import { empty, sql } from '../platform/database.js';
import { requireFound } from '../platform/errors.js';
import { buildPage } from '../platform/paging.js';
import { listEditors } from './editorRoster.js';
import {
  attachOfficial,
  REVIEW_COLUMNS,
  selectPublisherColumns,
} from './publisherViews.js';

function selectAdminColumns(adminId) {
  return sql`
    ${selectPublisherColumns(adminId)}, ${REVIEW_COLUMNS},
    (SELECT json_build_object('id', users.id, 'displayName', display_name, 'email', email)
      FROM users WHERE users.id = publishers.applicant_id) AS applicant`;
}

/** Pages through pending applications and domain requests, oldest publisher first. */
export async function listReviewQueue(database, adminId, { after, limit }) {
  const cursorCondition = after
    ? sql`AND (created_at, id) > (${after[0]}::timestamptz, ${after[1]}::uuid)`
    : empty;
  const rows = await database.query(sql`
    SELECT ${selectAdminColumns(adminId)} FROM publishers
    WHERE ((NOT verified AND declined_at IS NULL) OR requested_domains IS NOT NULL) ${cursorCondition}
    ORDER BY created_at, id
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Returns any publisher or application with its applicant, official and editors. */
export async function getPublisherForAdmin(database, adminId, publisherId) {
  const publisher = await database.queryOne(sql`
    SELECT ${selectAdminColumns(adminId)},
      EXISTS (SELECT FROM publishers other
        WHERE other.verified AND other.search_name = publishers.search_name
          AND other.id <> publishers.id) AS is_name_taken
    FROM publishers WHERE id = ${publisherId}`);
  return {
    ...(await attachOfficial(database, requireFound(publisher))),
    editors: await listEditors(database, publisherId),
  };
}
