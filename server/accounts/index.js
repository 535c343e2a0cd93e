import { registerAccountRoutes, registerSignInRoutes } from './routes.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredCodes } from './signIn.js';
import { startSocketSessions } from './socketSessions.js';

export default {
  registerAnonymousRoutes: registerSignInRoutes,
  registerRoutes: registerAccountRoutes,
  start: startSocketSessions,
  async deleteExpiredRows(context) {
    await deleteExpiredCodes(context);
    await deleteExpiredSessions(context);
  },
};
