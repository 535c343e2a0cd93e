import { DAY_MS } from '@townbell/common/constants.js';

import { createSession } from '../../../server/accounts/sessions.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();

test('a request without a token gets 401 in the error shape', async () => {
  const response = await server.anonymous.get('/v1/me').expect(401);

  expect(response.body).toEqual({
    error: {
      code: 'unauthenticated',
      message: 'Sign in to continue.',
      fields: {},
    },
  });
});

test('concurrent requests each resolve to their own user', async () => {
  const users = await Promise.all(
    Array.from({ length: 10 }, () => createUser(server)),
  );

  const responses = await Promise.all(users.map(user => user.get('/v1/me')));

  expect(responses.map(({ body }) => body.id)).toEqual(
    users.map(({ id }) => id),
  );
});

test('a socket handshake with an unknown token is refused', async () => {
  await expect(
    connectSocket(server, { token: 'unknown' }),
  ).rejects.toMatchObject({
    data: { code: 'unauthenticated' },
  });
});

test('sign-out revokes the token', async () => {
  const user = await createUser(server);

  await user.delete('/v1/auth/token').expect(204);

  expect((await user.get('/v1/me')).status).toBe(401);
});

test("sign-out closes only that token's sockets", async () => {
  const user = await createUser(server);
  const otherToken = await createSession(
    server.database,
    user.id,
    server.clock.now(),
  );
  const socket = await connectSocket(server, user);
  const otherSocket = await connectSocket(server, { token: otherToken });

  await user.delete('/v1/auth/token');
  await waitUntil(() => socket.disconnected);

  expect(otherSocket.connected).toBe(true);
});

test('a token expires after 180 days without use', async () => {
  const user = await createUser(server);

  await server.advanceTime(180 * DAY_MS);

  expect((await user.get('/v1/me')).status).toBe(401);
});

test('using a token extends its lifetime', async () => {
  const user = await createUser(server);
  await server.advanceTime(100 * DAY_MS);
  await user.get('/v1/me');

  await server.advanceTime(100 * DAY_MS);

  expect((await user.get('/v1/me')).status).toBe(200);
});
