import { randomUUID } from 'node:crypto';

import { sql } from '../../../server/platform/database.js';
import { createApiClient } from '../../support/apiClient.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { startTestServer } from '../../support/testServer.js';
import { openRawSocket } from './rawSocket.js';

const environment = { TRUST_PROXY: '1' };
const BATCH_SIZE = 50;

let server;
let otherServer;

beforeAll(async () => {
  server = await startTestServer({ environment });
  otherServer = await startTestServer({
    environment,
    databaseUrl: server.databaseUrl,
  });
});

afterAll(async () => {
  await otherServer.stop();
  await server.stop();
});

beforeEach(() => server.database.query(sql`DELETE FROM rate_limits`));

/** Resolves to the status of the last of `requestCount` requests. */
async function sendRequests(
  { url },
  { token, forwardedFor = '', requestCount = 1 },
) {
  let response;
  for (let index = 0; index < requestCount; index += 1) {
    response = await createApiClient(url, token)
      .get('/v1/me')
      .set('X-Forwarded-For', forwardedFor);
  }
  return response.status;
}

function requestCode({ anonymous }, forwardedFor) {
  return anonymous
    .post('/v1/auth/code', { email: `${randomUUID()}@example.test` })
    .set('X-Forwarded-For', forwardedFor);
}

function setUseCount(limitName, useCount) {
  return server.database.query(
    sql`UPDATE rate_limits SET points = ${useCount} WHERE starts_with(key, ${limitName})`,
  );
}

test("a user's 600 requests a minute are shared between processes", async () => {
  const { token } = await createUser(server);
  await sendRequests(server, { token, requestCount: 300 });

  expect(await sendRequests(otherServer, { token, requestCount: 300 })).toBe(
    200,
  );
  expect(await sendRequests(server, { token, requestCount: BATCH_SIZE })).toBe(
    429,
  );
});

describe('after 600 unknown tokens in a minute', () => {
  const token = 'unknown';

  beforeAll(() => sendRequests(server, { token, requestCount: 600 }));

  test('the next from that client gets 429', async () => {
    expect(await sendRequests(server, { token })).toBe(429);
  });

  test('a socket handshake with one is rate-limited too', async () => {
    await expect(connectSocket(server, { token })).rejects.toMatchObject({
      data: { code: 'rate_limited' },
    });
  });

  test('another client still gets 401', async () => {
    expect(
      await sendRequests(server, { token, forwardedFor: '192.0.2.1' }),
    ).toBe(401);
  });

  test('a signed-in user at the same address is unaffected', async () => {
    expect(await sendRequests(server, await createUser(server))).toBe(200);
  });
});

test.each([
  ['the same address', '192.0.2.1', '192.0.2.1', 429],
  [
    'an address that the client prepended',
    '192.0.2.1',
    '192.0.2.9, 192.0.2.1',
    429,
  ],
  ['another address', '192.0.2.1', '192.0.2.2', 204],
  ['the same IPv6 /64', '2001:db8::1', '2001:db8::2', 429],
  ['another IPv6 /64', '2001:db8::1', '2001:db8:0:1::1', 204],
])(
  'the limit of 300 codes per client, on another process, with %s',
  async (_, firstAddress, secondAddress, expectedStatus) => {
    await requestCode(server, firstAddress).expect(204);
    await setUseCount('codes-per-client', 300);

    const response = await requestCode(otherServer, secondAddress);

    expect(response.status).toBe(expectedStatus);
  },
);

test("WebSocket upgrades past a client's 12,000 a minute are refused", async () => {
  const openConnection = async () => {
    const socket = await openRawSocket(server, {
      'X-Forwarded-For': '192.0.2.3',
    });
    socket.close();
  };
  const openConnections = count =>
    Promise.all(Array.from({ length: count }, openConnection));
  await openConnections(BATCH_SIZE);
  await setUseCount('upgrades-per-client', 12_000);
  await openConnections(BATCH_SIZE - 1);

  await expect(openConnection()).rejects.toThrow('Unexpected server response');
});
