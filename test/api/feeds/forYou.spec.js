import { createAction } from '../../support/fixtures/actions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { loadWholeFeed } from '../../support/feedClient.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let follower;
let publisher;

async function createFollowedPublisher() {
  const followedPublisher = await createPublisher(server, {
    name: `Publisher ${crypto.randomUUID()}`,
  });
  await insertRow(server.database, 'follows', {
    userId: follower.id,
    publisherId: followedPublisher.id,
    createdAt: server.clock.now(),
  });
  return followedPublisher;
}

beforeEach(async () => {
  follower = await createUser(server);
  publisher = await createFollowedPublisher();
});

test('pages through the actions of followed publishers, newest first', async () => {
  const publishers = [publisher, await createFollowedPublisher()];
  const expectedIds = [];
  for (let index = 0; index < 25; index += 1) {
    const action = await createAction(server, publishers[index % 2], {
      publishedAt: new Date(Date.UTC(2026, 0, 1, 0, index)),
    });
    expectedIds.unshift(action.id);
  }

  const actions = await loadWholeFeed(follower, 'for-you');

  expect(actions.map(action => action.id)).toEqual(expectedIds);
});

test('omits publishers that the user does not follow', async () => {
  await createAction(server, publisher);

  expect(await loadWholeFeed(await createUser(server), 'for-you')).toEqual([]);
});

test('lists closed actions, but no drafts or removed actions', async () => {
  for (const state of ['draft', 'closed', 'removed']) {
    await createAction(server, publisher, { state });
  }

  const actions = await loadWholeFeed(follower, 'for-you');

  expect(actions.map(action => action.state)).toEqual(['closed']);
});

test.each(['for-you', 'friends', 'community'])(
  '%s refuses a malformed cursor',
  async feed => {
    const { body } = await follower
      .get(`/v1/feeds/${feed}?cursor=nonsense`)
      .expect(400);

    expect(body.error.fields).toHaveProperty('cursor');
  },
);
