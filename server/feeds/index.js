import { startLiveFeeds } from './live/index.js';
import { registerFeedRoutes } from './routes.js';

export default { registerRoutes: registerFeedRoutes, start: startLiveFeeds };
