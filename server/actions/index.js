import { SECOND_MS } from '@townbell/common/constants.js';

import { startInterval } from '../platform/intervals.js';
import { closeExpiredActions } from './lifecycle.js';
import { registerEditorRoutes, registerReaderRoutes } from './routes.js';

const DEADLINE_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export default {
  registerRoutes(router, context) {
    registerReaderRoutes(router, context);
    registerEditorRoutes(router, context);
  },
  start(context) {
    const options = {
      name: 'closeExpiredActions',
      intervalMs: DEADLINE_CHECK_INTERVAL_MS,
      logger: context.logger,
    };
    return startInterval(options, () => closeExpiredActions(context));
  },
};
