import { randomUUID } from 'node:crypto';

import { hashText } from '../../server/accounts/hashing.js';
import { sql } from '../../server/platform/database.js';
import { startTestServer } from '../support/testServer.js';
import { startFaultySmtpServer } from './support/faultySmtpServer.js';

const CODES_PER_HOUR = 5;

let smtp;
let server;
let email;

beforeAll(async () => {
  smtp = await startFaultySmtpServer();
  server = await startTestServer({ environment: { SMTP_URL: smtp.url } });
});

afterAll(async () => {
  await server.stop();
  await smtp.close();
});

beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});

async function requestCode(fault) {
  smtp.fault = fault;
  return (await server.anonymous.post('/v1/auth/code', { email })).status;
}

test.each(['hang', 'refuse', 'disconnect'])(
  'a code request that meets the SMTP fault "%s" gets 503',
  async fault => {
    expect(await requestCode(fault)).toBe(503);
  },
);

test("codes that could not be mailed do not count toward the address's limit", async () => {
  await Promise.all(
    Array.from({ length: CODES_PER_HOUR }, () => requestCode('refuse')),
  );

  expect(await requestCode(null)).toBe(204);
});

test('a code that could not be mailed does not replace the earlier one', async () => {
  const readCode = () =>
    server.database.queryOne(
      sql`SELECT * FROM sign_in_codes WHERE auth_id = ${hashText(email)}`,
    );
  await requestCode(null);
  const earlierCode = await readCode();

  await requestCode('refuse');

  expect(await readCode()).toEqual(earlierCode);
});
