import { registerAccountRoutes, registerSignInRoutes } from './routes.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredCodes } from './signIn.js';

export default {
  registerAnonymousRoutes: registerSignInRoutes,
  registerRoutes: registerAccountRoutes,
  async deleteExpiredRows(context) {
    await deleteExpiredCodes(context);
    await deleteExpiredSessions(context);
  },
};
