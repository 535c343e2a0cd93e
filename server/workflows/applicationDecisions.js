import { buildConsoleLink } from '@townbell/common/links.js';

import { markDeclined, markVerified } from '../publishers/verification.js';
import { notifyUsers } from '../push/notifications.js';

function notifyApplicant(context, transaction, application, notice) {
  return notifyUsers(context, transaction, {
    ...notice,
    userIds: [application.applicantId],
    url: buildConsoleLink(application.id),
  });
}

/** Idempotent: a repeat notifies nobody. */
export function verifyApplication(context, publisherId) {
  return context.database.runTransaction(async transaction => {
    const application = await markVerified(transaction, publisherId);
    if (application) {
      await notifyApplicant(context, transaction, application, {
        title: 'Application approved',
        body: `${application.name} is verified. You can start publishing.`,
      });
    }
  });
}

/** Idempotent: a repeat keeps the first `reason` and notifies nobody. */
export function declineApplication(context, publisherId, reason) {
  return context.database.runTransaction(async transaction => {
    const application = await markDeclined(
      context,
      transaction,
      publisherId,
      reason,
    );
    if (application) {
      await notifyApplicant(context, transaction, application, {
        title: 'Application declined',
        body: `We couldn't verify ${application.name}. You can edit your application and apply again.`,
      });
    }
  });
}
