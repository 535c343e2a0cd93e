import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@townbell/common/constants.js';

import { deleteExpiredRows } from '../../../server/server.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import {
  acknowledgePending,
  createDevice,
  createFollowedPublisher,
  createFollower,
  getFunnel,
  listInbox,
  openNewestNotification,
  publishAndSend,
  waitForActedStage,
} from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const ONE_AT_EACH_STAGE = {
  sentCount: 1,
  deliveredCount: 1,
  openedCount: 1,
  actedCount: 1,
};

const server = setUpTestServer();

function signPetition(user, action) {
  return user
    .post(`/v1/actions/${action.id}/completions`, {
      id: randomUUID(),
      method: 'petition',
      visibility: 'private',
      name: user.displayName,
      zip: user.zip,
    })
    .expect(201);
}

test('the audience splits followers into notified, muted and capped', async () => {
  const { publisher } = await createFollowedPublisher(server);
  for (const title of ['One', 'Two', 'Three']) {
    await publishAndSend(server, publisher, { title });
  }
  for (const notify of [true, true, true, false, false]) {
    await createFollower(server, publisher, { notify });
  }

  const response = await publisher.editor.get(
    `/v1/publishers/${publisher.id}/audience`,
  );

  expect(response.body).toEqual({
    followerCount: 6,
    notifiedCount: 3,
    mutedCount: 2,
    cappedCount: 1,
  });
});

test('under the cap, the audience reflects a mute and an unfollow', async () => {
  const publisher = await createPublisher(server);
  const [mutingFollower, leavingFollower] = await Promise.all(
    [true, false, true].map(notify =>
      createFollower(server, publisher, { notify }),
    ),
  );
  const followPath = `/v1/publishers/${publisher.id}/follow`;
  await mutingFollower.put(followPath, { notify: false });
  await leavingFollower.delete(followPath);

  const response = await publisher.editor.get(
    `/v1/publishers/${publisher.id}/audience`,
  );

  expect(response.body).toEqual({
    followerCount: 2,
    notifiedCount: 1,
    mutedCount: 1,
    cappedCount: 0,
  });
});

test('the funnel counts the people at each stage', async () => {
  const publisher = await createPublisher(server);
  const [signer, reader, recipient] = await Promise.all(
    Array.from({ length: 4 }, () => createFollower(server, publisher)),
  );
  const action = await publishAndSend(server, publisher);

  await acknowledgePending(recipient);
  await openNewestNotification(reader);
  await openNewestNotification(signer);
  await signPetition(recipient, action);
  await signPetition(signer, action);
  await signPetition(await createUser(server), action);
  await waitForActedStage(publisher, action);

  expect(await getFunnel(publisher, action)).toEqual({
    sentCount: 4,
    deliveredCount: 3,
    openedCount: 2,
    actedCount: 1,
  });
});

test('a person with two devices is delivered to once', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const tablet = await createDevice(server, follower);
  const action = await publishAndSend(server, publisher);

  await acknowledgePending(follower);
  await acknowledgePending(tablet);

  expect((await getFunnel(publisher, action)).deliveredCount).toBe(1);
});

test('simultaneous opens on several devices count a signer once', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const devices = await Promise.all(
    Array.from({ length: 6 }, () => createDevice(server, follower)),
  );
  const action = await publishAndSend(server, publisher);
  await signPetition(follower, action);

  await Promise.all(devices.map(openNewestNotification));

  expect(await getFunnel(publisher, action)).toEqual(ONE_AT_EACH_STAGE);
});

test('deleting an account leaves the funnel unchanged', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);
  await signPetition(follower, action);
  await openNewestNotification(follower);

  await follower.delete('/v1/me').expect(204);

  expect(await getFunnel(publisher, action)).toEqual(ONE_AT_EACH_STAGE);
});

test('the funnel outlives the cleanup of its notifications', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const action = await publishAndSend(server, publisher);
  await openNewestNotification(follower);

  await server.advanceTime(31 * DAY_MS);
  await deleteExpiredRows(server.context);

  expect(await listInbox(follower)).toEqual([]);
  expect(await getFunnel(publisher, action)).toEqual({
    sentCount: 1,
    deliveredCount: 1,
    openedCount: 1,
    actedCount: 0,
  });
});

test("a draft's funnel is empty", async () => {
  const publisher = await createPublisher(server);
  const draft = await createAction(server, publisher, { state: 'draft' });

  expect((await getFunnel(publisher, draft)).sentCount).toBe(0);
});

test("another publisher's editor can read neither figure", async () => {
  const publisher = await createPublisher(server);
  const action = await createAction(server, publisher);
  const { editor: otherEditor } = await createPublisher(server);

  const audience = await otherEditor.get(
    `/v1/publishers/${publisher.id}/audience`,
  );
  const funnel = await otherEditor.get(`/v1/actions/${action.id}/funnel`);

  expect([audience.status, funnel.status]).toEqual([403, 403]);
});
