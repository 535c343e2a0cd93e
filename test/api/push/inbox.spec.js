import { DAY_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { erasePushData } from '../../../server/push/erasure.js';
import { deleteExpiredRows } from '../../../server/server.js';
import {
  acknowledgePending,
  createDevice,
  createFollowedPublisher,
  getUnreadCount,
  listInbox,
  publishAndSend,
  sendNotice,
} from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

async function createUserWithNotices(bodies) {
  const user = await createUser(server);
  for (const body of bodies) {
    await sendNotice(server, [user], { body });
  }
  return user;
}

function eraseUser(user) {
  return server.database.runTransaction(transaction =>
    erasePushData(server.context, transaction, user.id),
  );
}

test('the inbox pages from newest to oldest', async () => {
  const user = await createUserWithNotices(['One', 'Two', 'Three']);

  const { body: firstPage } = await user.get('/v1/notifications?limit=2');
  const { body: secondPage } = await user.get(
    `/v1/notifications?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(firstPage.items).toMatchObject([{ body: 'Three' }, { body: 'Two' }]);
  expect(secondPage).toMatchObject({
    items: [{ body: 'One' }],
    nextCursor: null,
  });
});

test('marking the inbox read leaves a later notification unread', async () => {
  const user = await createUserWithNotices(['One', 'Two']);
  const [newestShown] = await listInbox(user);
  await sendNotice(server, [user]);

  await user
    .post('/v1/notifications/read', { through: newestShown.createdAt })
    .expect(204);

  expect(await getUnreadCount(user)).toBe(1);
});

test('opening a notification reads only that one', async () => {
  const user = await createUserWithNotices(['One', 'Two']);
  const [newest] = await listInbox(user);

  await user.post(`/v1/notifications/${newest.id}/open`).expect(204);

  expect(await listInbox(user)).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
});

test("opening another user's notification gets 404", async () => {
  const [notification] = await listInbox(await createUserWithNotices(['One']));
  const otherUser = await createUser(server);

  const response = await otherUser.post(
    `/v1/notifications/${notification.id}/open`,
  );

  expect(response.status).toBe(404);
});

test("a closed action's notification is listed as expired and leaves the badge", async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);

  await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);

  expect(await listInbox(follower)).toMatchObject([{ isExpired: true }]);
  expect(await getUnreadCount(follower)).toBe(0);
});

test("a removed action's text leaves the inbox", async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);

  await server.database.query(
    sql`UPDATE actions SET state = 'removed' WHERE id = ${action.id}`,
  );

  expect(await listInbox(follower)).toEqual([]);
});

test('cleanup deletes only notifications older than 30 days', async () => {
  const user = await createUserWithNotices(['Old']);
  await acknowledgePending(user);
  await server.advanceTime(2 * DAY_MS);
  await sendNotice(server, [user], { body: 'Recent' });

  await server.advanceTime(29 * DAY_MS);
  await deleteExpiredRows(server.context);

  expect(await listInbox(user)).toMatchObject([{ body: 'Recent' }]);
});

test("erasure leaves no row of the user's and no notice written only to them", async () => {
  const user = await createUser(server);
  const device = await createDevice(server, user);
  await sendNotice(server, [user], { body: user.id });
  await acknowledgePending(device);

  await eraseUser(user);

  const remainingRows = await server.database.query(sql`
    SELECT 'notifications' AS source FROM notifications WHERE user_id = ${user.id}
    UNION ALL SELECT 'push_receipts' FROM push_receipts WHERE user_id = ${user.id}
    UNION ALL SELECT 'push_messages' FROM push_messages WHERE body = ${user.id}
    UNION ALL SELECT 'devices' FROM devices JOIN sessions ON sessions.id = session_id
    WHERE user_id = ${user.id}`);
  expect(remainingRows).toEqual([]);
});

test('erasure keeps a shared notice for its other recipients', async () => {
  const [erasedUser, otherUser] = [
    await createUser(server),
    await createUser(server),
  ];
  await sendNotice(server, [erasedUser, otherUser]);

  await eraseUser(erasedUser);

  expect(await listInbox(otherUser)).toHaveLength(1);
});
