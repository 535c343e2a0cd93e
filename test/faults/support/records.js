import { randomUUID } from 'node:crypto';

import { DAILY_PUSH_CAP } from '@townbell/common/push.js';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createEvent } from '../../support/fixtures/events.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';

const ACTION_COUNT = 20;
const ALERT_PUBLISHER_COUNT = 15;
const EVENT_CAPACITY = 3;

function createMany(count, createRecord) {
  return Promise.all(Array.from({ length: count }, createRecord));
}

async function createUserWithDevice(cluster) {
  const user = await createUser(cluster);
  await user.put('/v1/me/device', { token: randomUUID() }).expect(204);
  return user;
}

export async function createPublisherWithFollowers(cluster, users) {
  const publisher = await createPublisher(cluster, {
    followerCount: users.length,
  });
  await cluster.database.query(sql`
    INSERT INTO follows (user_id, publisher_id, created_at)
    SELECT unnest(${users.map(user => user.id)}::uuid[]), ${publisher.id}, now()`);
  return publisher;
}

/** Everyone follows it, and it has one more draft than the push cap allows. */
async function createAlertPublisher(cluster, users) {
  const publisher = await createPublisherWithFollowers(cluster, users);
  const drafts = await createMany(DAILY_PUSH_CAP + 1, () =>
    createAction(cluster, publisher, { state: 'draft', publishedAt: null }),
  );
  return { ...publisher, drafts };
}

/** Creates the records that the mixed load acts on. */
export async function createRecords(cluster, userCount) {
  const officials = Object.values(await createNewYorkDelegation(cluster));
  const users = await createMany(userCount, () =>
    createUserWithDevice(cluster),
  );
  const publisher = await createPublisher(cluster);
  return {
    officials,
    users,
    publisher,
    cappedUser: await createUser(cluster),
    actions: await createMany(ACTION_COUNT, () =>
      createAction(cluster, publisher),
    ),
    event: await createEvent(cluster, publisher, { capacity: EVENT_CAPACITY }),
    alertPublishers: await createMany(ALERT_PUBLISHER_COUNT, () =>
      createAlertPublisher(cluster, users),
    ),
  };
}
