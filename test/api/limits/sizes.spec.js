import { once } from 'node:events';
import { gzipSync } from 'node:zlib';

import { CLIENT_EVENTS } from '@townbell/common/socketEvents.js';

import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { openRawSocket } from './rawSocket.js';

const KILOBYTE = 1024;
const MESSAGE_TOO_BIG = 1009;

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

async function sendRawBody(body, headers) {
  const { status } = await fetch(`${server.url}/v1/me`, {
    method: 'PATCH',
    body,
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  return status;
}

test.each([
  ['of 128 KB', '{}'.padEnd(128 * KILOBYTE), {}, 200],
  ['over 128 KB', '{}'.padEnd(128 * KILOBYTE + 1), {}, 413],
  [
    'that inflates past 128 KB',
    gzipSync('{}'.padEnd(KILOBYTE ** 2)),
    { 'Content-Encoding': 'gzip' },
    413,
  ],
  ['of invalid gzip', '{}', { 'Content-Encoding': 'gzip' }, 400],
  ['of truncated JSON', '{"zip":', {}, 400],
  [
    'in an unknown charset',
    '{}',
    { 'Content-Type': 'application/json; charset=x' },
    400,
  ],
  [
    'nested 50,000 deep',
    `{"zip":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    {},
    400,
  ],
])('a body %s gets its status', async (_, body, headers, expectedStatus) => {
  expect(await sendRawBody(body, headers)).toBe(expectedStatus);
});

test('headers over 16 KB get 431', async () => {
  expect(
    await sendRawBody('{}', { 'X-Padding': 'x'.repeat(16 * KILOBYTE) }),
  ).toBe(431);
});

test.each([
  [100, 200],
  [101, 400],
])('a page size of %i gets %i', async (limit, expectedStatus) => {
  const response = await user.get(`/v1/feeds/community?limit=${limit}`);

  expect(response.status).toBe(expectedStatus);
});

test('a socket message over 16 KB closes the connection', async () => {
  const socket = await openRawSocket(server);

  socket.send('4'.repeat(16 * KILOBYTE + 1));

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(MESSAGE_TOO_BIG);
});

test('the 301st socket message in a minute, counting the handshake, closes the connection', async () => {
  const socket = await connectSocket(server, user);
  const sendMessage = () =>
    socket.emitWithAck(CLIENT_EVENTS.subscriptionsUpdate, {});
  await Promise.all(Array.from({ length: 299 }, sendMessage));

  await expect(sendMessage()).rejects.toThrow('disconnected');
});

test("a user's eleventh socket closes their oldest", async () => {
  const oldestSocket = await connectSocket(server, user);

  const newerSockets = await Promise.all(
    Array.from({ length: 10 }, () => connectSocket(server, user)),
  );
  await waitUntil(() => oldestSocket.disconnected);

  expect(newerSockets.filter(socket => socket.connected)).toHaveLength(10);
});
