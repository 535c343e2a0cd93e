import { requireNotLastAdmin } from '../accounts/admins.js';
import { revokeUserSessions } from '../accounts/sessions.js';
import { eraseEventData } from '../events/erasure.js';
import { upholdReport } from '../moderation/resolution.js';
import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';

async function suspendUser(context, transaction, userId) {
  await requireNotLastAdmin(
    transaction,
    userId,
    "The only admin can't be suspended.",
  );
  await transaction.query(
    sql`UPDATE users SET suspended_at = ${context.clock.now()} WHERE id = ${userId}`,
  );
  await revokeUserSessions(context, transaction, userId);
  // A suspended user cannot cancel an RSVP, so their seats are released here.
  await eraseEventData(context, transaction, userId);
  transaction.onCommit(() =>
    context.announcer.announce(ANNOUNCEMENTS.userChanged, { userId }),
  );
}

export function suspendReportedUser(context, reportId) {
  return upholdReport(context, reportId, 'suspended', (transaction, report) => {
    if (report.targetType !== 'user') {
      throw new ApiError('conflict', {
        message: 'Only a person can be suspended.',
      });
    }
    return suspendUser(context, transaction, report.targetId);
  });
}
