import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import {
  revokeSession,
  revokeUserSessions,
} from '../../../server/accounts/sessions.js';
import { sql } from '../../../server/platform/database.js';
import { listBlockedStatements } from '../../support/fanOutLocks.js';
import {
  createFollowedPublisher,
  publishAndSend,
} from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer, startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const ADAPTER_QUERY_CONNECTION_COUNT = 2;
// Too large for a NOTIFY, so it is written to socket_io_attachments.
const LARGE_PAYLOAD = 'x'.repeat(10_000);

const server = setUpTestServer();

/** Calls `callback` while no event can leave this process. */
function withBlockedAdapter(callback) {
  return server.database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK socket_io_attachments`);
    for (let index = 0; index < ADAPTER_QUERY_CONNECTION_COUNT; index += 1) {
      server.context.io.serverSideEmit('filler', LARGE_PAYLOAD);
    }
    await waitUntil(async () => {
      const statements = await listBlockedStatements(
        server.database,
        '%socket_io_attachments%',
      );
      return statements.length === ADAPTER_QUERY_CONNECTION_COUNT;
    });
    await callback();
  });
}

function isConnectedOnServer(socketId) {
  return server.context.io.sockets.sockets.has(socketId);
}

test('a signed-out device gets no push while the adapter is blocked', async () => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const socket = await connectSocket(server, follower);

  await withBlockedAdapter(async () => {
    await follower.delete('/v1/auth/token').expect(204);
    await publishAndSend(server, publisher);
  });
  await waitUntil(() => socket.disconnected);

  expect(socket.listPayloads(SERVER_EVENTS.pushNew)).toEqual([]);
});

test("deleting an account closes the user's socket while the adapter is blocked", async () => {
  const user = await createUser(server);
  const { id: socketId } = await connectSocket(server, user);

  await withBlockedAdapter(async () => {
    await user.delete('/v1/me').expect(204);

    expect(isConnectedOnServer(socketId)).toBe(false);
  });
});

test("rebinding a device closes the old session's socket while the adapter is blocked", async () => {
  const device = { token: randomUUID() };
  const previousUser = await createUser(server);
  const nextUser = await createUser(server);
  await previousUser.put('/v1/me/device', device).expect(204);
  const { id: socketId } = await connectSocket(server, previousUser);

  await withBlockedAdapter(async () => {
    await nextUser.put('/v1/me/device', device).expect(204);

    expect(isConnectedOnServer(socketId)).toBe(false);
  });
});

test('sign-out closes a socket on another process', async () => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
  });
  const user = await createUser(server);
  const socket = await connectSocket(otherServer, user);
  const disconnection = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );

  await user.delete('/v1/auth/token').expect(204);
  await waitUntil(() => socket.disconnected).finally(otherServer.stop);

  expect(await disconnection).toBe('io server disconnect');
});

function createContextWithSlowFlush() {
  const context = {
    ...server.context,
    isFlushed: false,
    async flushAdapter() {
      await sleep(50);
      context.isFlushed = true;
    },
  };
  return context;
}

test('revoking a session returns only after the adapter is flushed', async () => {
  const context = createContextWithSlowFlush();

  await revokeSession(context, randomUUID());

  expect(context.isFlushed).toBe(true);
});

test("revoking a user's sessions returns only after the adapter is flushed", async () => {
  const context = createContextWithSlowFlush();

  await server.database.runTransaction(transaction =>
    revokeUserSessions(context, transaction, randomUUID()),
  );

  expect(context.isFlushed).toBe(true);
});
