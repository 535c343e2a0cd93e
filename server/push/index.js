import { startInterval } from '../platform/intervals.js';
import { recountActedStage, startActedStageUpdates } from './actedStage.js';
import { DELIVERY_TASKS } from './delivery.js';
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
    const stopActedStageUpdates = startActedStageUpdates(context);
    const stopResends = startInterval(
      {
        name: 'push resend',
        intervalMs: ACKNOWLEDGEMENT_TIMEOUT_MS,
        logger: context.logger,
      },
      () => resendUnacknowledgedPushes(context),
    );
    return () => Promise.all([stopActedStageUpdates(), stopResends()]);
  },
  jobs: [
    { tasks: DELIVERY_TASKS, concurrency: 4 },
    { tasks: { recountActedStage }, concurrency: 1 },
  ],
  deleteExpiredRows: deleteOldNotifications,
};
