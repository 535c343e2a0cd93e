import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';
import { DAILY_PUSH_CAP } from '@townbell/common/push.js';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { resendUnacknowledgedPushes } from '../../../server/push/replay.js';
import {
  acknowledgePending,
  createDevice,
  createFollowedPublisher,
  listPending,
  publishAndSend,
  sendNotice,
} from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();

function acknowledgePush(socket, push) {
  return socket.emitWithAck('push:acknowledge', {
    ids: [push.data.notificationId],
  });
}

/** Lists the socket's pushes after a round trip, so that none is still in transit. */
async function listReceivedPushes(socket) {
  await socket.emitWithAck('push:acknowledge', { ids: [randomUUID()] });
  return socket.listPayloads('push:new');
}

describe('connected devices', () => {
  test('each of two devices gets the push once', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const phoneSocket = await connectSocket(server, follower);
    const tabletSocket = await connectSocket(
      server,
      await createDevice(server, follower),
    );

    const action = await publishAndSend(server, publisher);
    await phoneSocket.waitForPayload('push:new');

    expect(await listReceivedPushes(phoneSocket)).toMatchObject([
      { body: action.title },
    ]);
    expect(await listReceivedPushes(tabletSocket)).toMatchObject([
      { body: action.title },
    ]);
  });

  test('simultaneous sends of different pushes reach only their own users', async () => {
    const users = [await createUser(server), await createUser(server)];
    const socket = await connectSocket(server, users[1]);

    await Promise.all(
      users.map(user =>
        server.context.pushGateway.send(user.id, 'Notice', user.id, {}),
      ),
    );
    await socket.waitForPayload('push:new');

    expect(await listReceivedPushes(socket)).toMatchObject([
      { body: users[1].id },
    ]);
  });

  test('a follower at the cap gets the For You card without a push', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    for (let index = 0; index < DAILY_PUSH_CAP; index += 1) {
      await publishAndSend(server, publisher);
    }
    const socket = await connectSocket(server, follower);
    await socket.emitWithAck(CLIENT_EVENTS.subscriptionsUpdate, {
      feeds: ['for-you'],
      actionIds: [],
    });

    const action = await publishAndSend(server, publisher);
    await socket.waitForPayload(
      SERVER_EVENTS.actionChanged,
      payload => payload.actionId === action.id,
    );

    expect(await listReceivedPushes(socket)).toEqual([]);
  });

  test('a signed-out device gets nothing', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const tablet = await createDevice(server, follower);
    const phoneSocket = await connectSocket(server, follower);
    const tabletSocket = await connectSocket(server, tablet);
    await tablet.delete('/v1/auth/token').expect(204);

    await publishAndSend(server, publisher);
    await phoneSocket.waitForPayload('push:new');

    expect(tabletSocket.listPayloads('push:new')).toEqual([]);
  });

  test('only the device that did not acknowledge is sent the push again', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const phoneSocket = await connectSocket(
      server,
      await createDevice(server, follower),
    );
    const tabletSocket = await connectSocket(
      server,
      await createDevice(server, follower),
    );
    await publishAndSend(server, publisher);
    const push = await phoneSocket.waitForPayload('push:new');
    await acknowledgePush(phoneSocket, push);

    await server.advanceTime(MINUTE_MS);
    await resendUnacknowledgedPushes(server.context);

    expect(await listReceivedPushes(phoneSocket)).toEqual([push]);
    expect((await listReceivedPushes(tabletSocket))[1]).toEqual(push);
  });
});

describe('replay', () => {
  test('a device that was offline fetches what it missed, oldest first', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);

    await publishAndSend(server, publisher, { title: 'First' });
    await sendNotice(server, [follower], { body: 'Second' });

    expect(await listPending(follower)).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
    ]);
  });

  test("one device's acknowledgement leaves the push pending for the other", async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const tablet = await createDevice(server, follower);
    await publishAndSend(server, publisher);

    await acknowledgePending(follower);

    expect(await listPending(follower)).toHaveLength(0);
    expect(await listPending(tablet)).toHaveLength(1);
  });

  test('a device is not sent pushes from before it signed in', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    await publishAndSend(server, publisher);

    const tablet = await createDevice(server, follower);

    expect(await listPending(tablet)).toEqual([]);
  });

  test('a push expires when its action is closed', async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const action = await publishAndSend(server, publisher);

    await publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200);

    expect(await listPending(follower)).toEqual([]);
  });

  test("a push expires at its action's deadline", async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const deadline = new Date(server.clock.now().getTime() + HOUR_MS);
    await publishAndSend(server, publisher, { deadline });

    server.clock.advance(HOUR_MS);

    expect(await listPending(follower)).toEqual([]);
  });

  test("acknowledging another user's notification changes nothing", async () => {
    const { publisher, follower } = await createFollowedPublisher(server);
    const action = await publishAndSend(server, publisher);
    const [push] = await listPending(follower);

    await acknowledgePush(
      await connectSocket(server, await createUser(server)),
      push,
    );

    const { body: funnel } = await publisher.editor.get(
      `/v1/actions/${action.id}/funnel`,
    );
    expect(funnel.deliveredCount).toBe(0);
  });

  test.each([[null], [{ ids: [] }], [{ ids: ['not-a-uuid'] }], [{ ids: 7 }]])(
    'the acknowledgement %j is refused',
    async payload => {
      const socket = await connectSocket(server, await createUser(server));

      const reply = await socket.emitWithAck('push:acknowledge', payload);

      expect(reply.error.code).toBe('invalid_input');
    },
  );
});

describe('registration', () => {
  test('registering the same token again keeps the session', async () => {
    const user = await createUser(server);
    const token = randomUUID();

    await user.put('/v1/me/device', { token }).expect(204);
    await user.put('/v1/me/device', { token }).expect(204);

    expect((await user.get('/v1/me')).status).toBe(200);
  });

  test("a new sign-in on an installation ends its previous user's session", async () => {
    const previousUser = await createUser(server);
    const nextUser = await createUser(server);
    const token = randomUUID();
    await previousUser.put('/v1/me/device', { token }).expect(204);
    const previousSocket = await connectSocket(server, previousUser);

    await nextUser.put('/v1/me/device', { token }).expect(204);
    await waitUntil(() => previousSocket.disconnected);

    expect((await previousUser.get('/v1/notifications/pending')).status).toBe(
      401,
    );
  });

  test('a token short enough to guess is refused', async () => {
    const user = await createUser(server);

    const response = await user
      .put('/v1/me/device', { token: 'phone' })
      .expect(400);

    expect(response.body.error.fields).toHaveProperty('token');
  });
});
