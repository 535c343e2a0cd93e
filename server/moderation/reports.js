import { lockActiveUser } from '../accounts/users.js';
import { PUBLIC_EVENT_STATUSES } from '../events/eventRows.js';
import { IS_LISTED_ACTION } from '../feeds/audience.js';
import { lockUserPair } from '../friends/relationships.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';

export const REPORT_COLUMNS = sql`
  reports.id, reports.reporter_id, reports.target_type, reports.target_id,
  reports.reason, reports.status, reports.resolution, reports.created_at`;

const SELECT_PUBLIC_CONTENT = {
  action: id =>
    sql`SELECT FROM actions WHERE id = ${id} AND ${IS_LISTED_ACTION}`,
  event: id =>
    sql`SELECT FROM events WHERE id = ${id} AND status = ANY(${PUBLIC_EVENT_STATUSES})`,
};

// A reason can name the reporter or the reported user, so each is locked
// against a deletion in progress.
async function requireReportable(transaction, reporterId, target) {
  const { targetType, targetId } = target;
  if (targetType === 'user') {
    await lockUserPair(transaction, reporterId, targetId);
    return;
  }
  await lockActiveUser(transaction, reporterId);
  requireFound(
    await transaction.queryOne(SELECT_PUBLIC_CONTENT[targetType](targetId)),
  );
}

export function createReport({ database, clock }, reporterId, fields) {
  const { targetType, targetId, reason } = fields;
  return database.runTransaction(async transaction => {
    await requireReportable(transaction, reporterId, fields);
    const report = await transaction.queryOne(sql`
      INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at)
      VALUES (${reporterId}, ${targetType}, ${targetId}, ${reason}, ${clock.now()})
      ON CONFLICT DO NOTHING
      RETURNING ${REPORT_COLUMNS}`);
    if (!report) {
      throw new ApiError('already_done', {
        message: "You've already reported this. An admin will review it.",
      });
    }
    return report;
  });
}
