import accounts from './accounts/index.js';
import actions from './actions/index.js';
import completions from './completions/index.js';
import directory from './directory/index.js';
import events from './events/index.js';
import feeds from './feeds/index.js';
import friends from './friends/index.js';
import letters from './letters/index.js';
import moderation from './moderation/index.js';
import publishers from './publishers/index.js';
import push from './push/index.js';
import workflows from './workflows/index.js';

/**
 * A feature is an object with any of:
 * - registerRoutes(router, context): routes that need a bearer token
 * - registerAnonymousRoutes(router, context)
 * - start(context): subscribes to sockets and announcements; may return a stop function
 * - jobs: { tasks, concurrency }
 * - deleteExpiredRows(context): called periodically on every process
 */
export const FEATURES = [
  directory,
  accounts,
  publishers,
  friends,
  push,
  actions,
  events,
  completions,
  letters,
  feeds,
  moderation,
  workflows,
];
