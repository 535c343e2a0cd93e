import { removeAction } from '../actions/lifecycle.js';
import { removeEvent } from '../events/lifecycle.js';
import { sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { acquireTransactionLock } from '../platform/locks.js';
import { REPORT_COLUMNS } from './reports.js';

const REMOVE_BY_TARGET_TYPE = { action: removeAction, event: removeEvent };

/**
 * Serializes report resolutions and account deletions. Each locks rows of many
 * features in its own order, and they are rare enough to run one at a time.
 */
export function acquireModerationLock(transaction) {
  return acquireTransactionLock(transaction, 'moderation');
}

async function getOpenReport(transaction, reportId) {
  const report = requireFound(
    await transaction.queryOne(
      sql`SELECT ${REPORT_COLUMNS} FROM reports WHERE id = ${reportId}`,
    ),
  );
  if (report.status !== 'open') {
    throw new ApiError('conflict', {
      message: 'This report has already been resolved.',
    });
  }
  return report;
}

async function markResolved({ clock }, transaction, resolution, condition) {
  await transaction.query(sql`
    UPDATE reports
    SET status = 'resolved', resolution = ${resolution}, resolved_at = ${clock.now()}
    WHERE status = 'open' AND ${condition}`);
  return { status: 'resolved', resolution };
}

/**
 * Runs `applySanction(transaction, report)`, then resolves every open report
 * on the same target with `resolution`. Returns the resolved report.
 */
export function upholdReport(context, reportId, resolution, applySanction) {
  return context.database.runTransaction(async transaction => {
    await acquireModerationLock(transaction);
    const report = await getOpenReport(transaction, reportId);
    await applySanction(transaction, report);
    const changes = await markResolved(
      context,
      transaction,
      resolution,
      sql`target_type = ${report.targetType} AND target_id = ${report.targetId}`,
    );
    return { ...report, ...changes };
  });
}

/** Resolves one report. Others on the same target may give other reasons, so they stay open. */
export function dismissReport(context, reportId) {
  return context.database.runTransaction(async transaction => {
    await acquireModerationLock(transaction);
    const report = await getOpenReport(transaction, reportId);
    const changes = await markResolved(
      context,
      transaction,
      'dismissed',
      sql`id = ${reportId}`,
    );
    return { ...report, ...changes };
  });
}

export function removeReportedContent(context, reportId) {
  return upholdReport(context, reportId, 'removed', (transaction, report) => {
    if (report.targetType === 'user') {
      throw new ApiError('conflict', {
        message: 'Only an action or an event can be removed.',
      });
    }
    const removeTarget = REMOVE_BY_TARGET_TYPE[report.targetType];
    return removeTarget(context, transaction, report.targetId);
  });
}
