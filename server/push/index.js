import { DELIVERY_TASKS } from './delivery.js';

export default { jobs: { tasks: DELIVERY_TASKS, concurrency: 4 } };
