import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { MAX_FOLLOW_COUNT } from '../../../server/publishers/follows.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let publisher;
let user;
let followPath;

beforeEach(async () => {
  publisher = await createPublisher(server);
  user = await createUser(server);
  followPath = `/v1/publishers/${publisher.id}/follow`;
});

test('a new follow notifies and counts the follower', async () => {
  const { body } = await user.put(followPath).expect(200);

  expect(body).toMatchObject({
    isFollowing: true,
    notify: true,
    followerCount: 1,
  });
});

test('turning notify off keeps the follow and the count', async () => {
  await user.put(followPath);

  const { body } = await user.put(followPath, { notify: false }).expect(200);

  expect(body).toMatchObject({
    isFollowing: true,
    notify: false,
    followerCount: 1,
  });
});

test('a repeated follow without notify stays muted', async () => {
  await user.put(followPath, { notify: false });

  const { body } = await user.put(followPath).expect(200);

  expect(body.notify).toBe(false);
});

test('unfollowing twice subtracts one follower', async () => {
  await publisher.editor.put(followPath);
  await user.put(followPath);

  await user.delete(followPath).expect(204);
  await user.delete(followPath).expect(204);

  const { body } = await user.get(`/v1/publishers/${publisher.id}`);
  expect(body).toMatchObject({
    isFollowing: false,
    notify: false,
    followerCount: 1,
  });
});

test('an unverified publisher cannot be followed', async () => {
  const application = await createPublisher(server, { verified: false });

  await user.put(`/v1/publishers/${application.id}/follow`).expect(404);
});

test('/v1/me/follows lists only the followed publishers', async () => {
  await user.put(followPath, { notify: false });

  const { body } = await user.get('/v1/me/follows').expect(200);

  expect(body.items).toMatchObject([{ id: publisher.id, notify: false }]);
});

test('a follow past MAX_FOLLOW_COUNT is refused', async () => {
  await server.database.query(sql`
    WITH followed AS (
      INSERT INTO publishers (type, name, bio, verified, follower_count, created_at)
      SELECT 'organization', 'Chapter ' || number, '', true, 1, now()
      FROM generate_series(1, ${MAX_FOLLOW_COUNT}) number
      RETURNING id)
    INSERT INTO follows (user_id, publisher_id, created_at)
    SELECT ${user.id}, id, now() FROM followed`);

  const { body } = await user.put(followPath).expect(409);

  expect(body.error.message).toContain('Unfollow one first');
});

test('the stored counts equal a recount after any concurrent follow changes', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => createUser(server)));
  const requestArbitrary = fc.record({
    userIndex: fc.nat(users.length - 1),
    method: fc.constantFrom('put', 'delete'),
    notify: fc.constantFrom(true, false, undefined),
  });

  const property = fc.asyncProperty(
    fc.array(requestArbitrary, { minLength: 4, maxLength: 12 }),
    async requests => {
      const responses = await Promise.all(
        requests.map(({ userIndex, method, notify }) =>
          users[userIndex][method](followPath, { notify }),
        ),
      );

      const follows = await server.database.query(
        sql`SELECT notify FROM follows WHERE publisher_id = ${publisher.id}`,
      );
      const counts = await server.database.queryOne(sql`
        SELECT follower_count, muted_count FROM publishers WHERE id = ${publisher.id}`);
      expect(responses.every(response => response.ok)).toBe(true);
      expect(counts).toEqual({
        followerCount: follows.length,
        mutedCount: follows.filter(follow => !follow.notify).length,
      });
    },
  );
  await fc.assert(property, { numRuns: 15 });
});
