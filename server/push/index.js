import { ANNOUNCEMENTS } from '../platform/announcements.js';
import { startInterval } from '../platform/intervals.js';
import { ACTED_CHECK_INTERVAL_MS, checkActedStage } from './actedCheck.js';
import { DELIVERY_TASKS } from './delivery.js';
import { recordActedStage } from './funnel.js';
import { listenForAcknowledgements } from './receipts.js';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  resendUnacknowledgedPushes,
} from './replay.js';
import { deleteOldNotifications } from './retention.js';
import {
  registerDeliveryRoutes,
  registerEditorRoutes,
  registerInboxRoutes,
  registerInboxRowMiddleware,
} from './routes.js';

export default {
  registerRoutes(router, context) {
    registerInboxRowMiddleware(router, context);
    registerDeliveryRoutes(router, context);
    registerInboxRoutes(router, context);
    registerEditorRoutes(router, context);
  },
  start(context) {
    listenForAcknowledgements(context);
    context.announcer.subscribe(ANNOUNCEMENTS.completionChanged, completions =>
      recordActedStage(context.database, completions),
    );
    const { logger } = context;
    const stopResends = startInterval(
      { name: 'push resend', intervalMs: ACKNOWLEDGEMENT_TIMEOUT_MS, logger },
      () => resendUnacknowledgedPushes(context),
    );
    const stopActedChecks = startInterval(
      { name: 'acted check', intervalMs: ACTED_CHECK_INTERVAL_MS, logger },
      () => checkActedStage(context),
    );
    return () => Promise.all([stopResends(), stopActedChecks()]);
  },
  jobs: { tasks: DELIVERY_TASKS, concurrency: 4 },
  deleteExpiredRows: deleteOldNotifications,
};
