import { empty, sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { REPORT_COLUMNS } from './reports.js';

const TARGET_SUMMARY = sql`
  CASE reports.target_type
    WHEN 'action' THEN (
      SELECT json_build_object('name', actions.title, 'publisherName', publishers.name)
      FROM actions JOIN publishers ON publishers.id = actions.publisher_id
      WHERE actions.id = reports.target_id)
    WHEN 'event' THEN (
      SELECT json_build_object('name', events.title, 'publisherName', publishers.name)
      FROM events JOIN publishers ON publishers.id = events.publisher_id
      WHERE events.id = reports.target_id)
    ELSE (
      SELECT json_build_object('name', display_name, 'publisherName', NULL)
      FROM users WHERE users.id = reports.target_id)
  END`;

/** Lists the open reports, oldest first. */
export async function listOpenReports({ database }, { limit, after }) {
  const rows = await database.query(sql`
    SELECT ${REPORT_COLUMNS}, ${TARGET_SUMMARY} AS target,
      (SELECT display_name FROM users WHERE id = reports.reporter_id) AS reporter_name
    FROM reports
    WHERE status = 'open'
      ${after ? sql`AND (created_at, id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY created_at, id
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, report => [report.createdAt, report.id]);
}
