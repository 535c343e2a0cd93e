import { registerEventRoutes } from './routes.js';

export default { registerRoutes: registerEventRoutes };
