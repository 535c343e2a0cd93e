import { registerCompletionRoutes } from './routes.js';

export default {
  registerRoutes(router, context) {
    registerCompletionRoutes(router, context);
  },
};
