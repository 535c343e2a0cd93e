import { registerWorkflowRoutes } from './routes.js';

export default { registerRoutes: registerWorkflowRoutes };
