import { DAY_MS } from '@townbell/common/constants.js';

import { disconnectEndedSessions } from '../../../server/accounts/socketSessions.js';
import { sql } from '../../../server/platform/database.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();

function listServerSockets() {
  return [...server.context.io.sockets.sockets.values()];
}

test('a token revoked during its handshake leaves no socket open', async () => {
  const user = await createUser(server);
  // Runs after authentication, and before the socket joins its rooms.
  server.context.io.use(async (socket, next) => {
    await server.database.query(
      sql`DELETE FROM sessions WHERE user_id = ${user.id}`,
    );
    next();
  });

  const socket = await connectSocket(server, user);
  await waitUntil(() => socket.disconnected);

  expect(listServerSockets()).toHaveLength(0);
});

test('the session check closes only the socket whose session expired', async () => {
  const oldSocket = await connectSocket(server, await createUser(server));
  await server.advanceTime(100 * DAY_MS);
  const recentSocket = await connectSocket(server, await createUser(server));
  await server.advanceTime(80 * DAY_MS);

  await disconnectEndedSessions(server.context, listServerSockets());
  await waitUntil(() => oldSocket.disconnected);

  expect(listServerSockets().map(socket => socket.id)).toEqual([
    recentSocket.id,
  ]);
});
