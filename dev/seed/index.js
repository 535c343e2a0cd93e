import { seedActions } from './actions.js';
import { seedAdminQueues } from './adminQueues.js';
import { seedDirectory } from './directory.js';
import { seedEvents } from './events.js';
import { seedNotifications } from './notifications.js';
import { seedPublishers } from './publishers.js';
import { createRandom } from './random.js';
import { seedUsers } from './users.js';

/** Fills an empty database with invented data in one transaction. It queues no job. */
export function seedDatabase({ database, clock }) {
  return database.runTransaction(async transaction => {
    const seedContext = {
      transaction,
      random: createRandom(),
      now: clock.now(),
    };
    const { officials, officialByKey } = await seedDirectory(seedContext);
    const { loginByRole, users } = await seedUsers(seedContext);
    const publisherIdByKey = await seedPublishers(seedContext, {
      officialByKey,
      loginByRole,
      users,
    });
    const actionByKey = await seedActions(seedContext, {
      officials,
      officialByKey,
      loginByRole,
      users,
      publisherIdByKey,
    });
    await seedEvents(seedContext, { users, publisherIdByKey });
    await seedAdminQueues(seedContext, { users, actionByKey });
    await seedNotifications(seedContext);
  });
}
