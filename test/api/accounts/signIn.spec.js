import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});

async function requestCode() {
  await server.anonymous.post('/v1/auth/code', { email }).expect(204);
  return server.mailbox.findLatestCode(email);
}

function redeemCode(code) {
  return server.anonymous.post('/v1/auth/token', { email, code });
}

function submitWrongCodes(correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => redeemCode(wrongCode)),
  );
}

test('an emailed code creates an account and returns a working token', async () => {
  const { body } = await redeemCode(await requestCode()).expect(200);

  const response = await server.anonymous
    .get('/v1/me')
    .auth(body.token, { type: 'bearer' });

  expect(response.body).toMatchObject({
    email,
    displayName: null,
    role: 'citizen',
    visibilityDefault: 'friends',
    isOnboarded: false,
  });
});

test('an address ignores case and surrounding spaces', async () => {
  const user = await createUser(server, { email });
  await server.anonymous.post('/v1/auth/code', {
    email: ` ${email.toUpperCase()} `,
  });

  const response = await redeemCode(server.mailbox.findLatestCode(email));

  expect(response.body.user.id).toBe(user.id);
});

test('a code works once under concurrent requests', async () => {
  const code = await requestCode();

  const responses = await Promise.all([
    redeemCode(code),
    redeemCode(code),
    redeemCode(code),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  await server.advanceTime(10 * MINUTE_MS);

  const response = await redeemCode(code);

  expect(response.body.error.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts the correct code returns %i',
  async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await submitWrongCodes(code, attemptCount);

    const response = await redeemCode(code);

    expect(response.status).toBe(expectedStatus);
  },
);

test('the sixth code request in an hour is refused with the time to wait', async () => {
  await Promise.all(Array.from({ length: 5 }, requestCode));

  const response = await server.anonymous.post('/v1/auth/code', { email });

  expect(response.status).toBe(429);
  expect(response.body.error.message).toBe(
    'Too many tries. Try again in 60 minutes.',
  );
});

test('neither the code nor the address is stored in plain text', async () => {
  const code = await requestCode();

  const rows = await server.database.query(sql`
    SELECT auth_id || code_hash AS text FROM sign_in_codes UNION SELECT key FROM rate_limits`);

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
});

test('a suspended account cannot sign in', async () => {
  await createUser(server, { email, suspendedAt: server.clock.now() });

  const response = await redeemCode(await requestCode());

  expect(response.body.error.code).toBe('account_suspended');
});
