import { registerHistoryRoutes } from './history/routes.js';
import { registerResultRoutes } from './results/routes.js';
import { registerCompletionRoutes } from './routes.js';

export default {
  registerRoutes(router, context) {
    registerCompletionRoutes(router, context);
    registerHistoryRoutes(router, context);
    registerResultRoutes(router, context);
  },
};
