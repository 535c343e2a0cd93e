import { registerFriendRoutes } from './routes.js';

export default { registerRoutes: registerFriendRoutes };
