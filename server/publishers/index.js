import { registerAdminRoutes } from './adminRoutes.js';
import {
  registerDiscoveryRoutes,
  registerFollowRoutes,
  registerOwnPublisherRoutes,
} from './routes.js';

export default {
  registerRoutes(router, context) {
    registerDiscoveryRoutes(router, context);
    registerFollowRoutes(router, context);
    registerOwnPublisherRoutes(router, context);
    registerAdminRoutes(router, context);
  },
};
