import { registerDirectoryRoutes } from './routes.js';

export default { registerRoutes: registerDirectoryRoutes };
