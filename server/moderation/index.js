import { registerModerationRoutes } from './routes.js';

export default { registerRoutes: registerModerationRoutes };
