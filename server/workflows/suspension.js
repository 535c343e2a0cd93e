import { listActiveAdmins } from '../accounts/admins.js';
import { revokeUserSessions } from '../accounts/sessions.js';
import { eraseEventData } from '../events/erasure.js';
import { upholdReport } from '../moderation/resolution.js';
import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';

// Race-free, because suspensions and deletions both hold the moderation lock.
async function requireRemainingAdmin(transaction, userId) {
  const admins = await listActiveAdmins(transaction);
  if (admins.every(admin => admin.id === userId)) {
    throw new ApiError('conflict', {
      message: "The only admin can't be suspended.",
    });
  }
}

async function suspendUser(context, transaction, userId) {
  await requireRemainingAdmin(transaction, userId);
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
