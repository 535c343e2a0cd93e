import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';

import { raw, sql } from '../../../server/platform/database.js';
import { deleteExpiredRows } from '../../../server/server.js';
import { acknowledgePending, sendNotice } from '../../support/fixtures/push.js';
import { createUser } from '../../support/fixtures/users.js';
import { startTestServer } from '../../support/testServer.js';

let server;

beforeEach(async () => {
  server = await startTestServer();
  const user = await createUser(server);
  await server.anonymous
    .post('/v1/auth/code', { email: user.email })
    .expect(204);
  await user.put('/v1/me/device', { token: randomUUID() }).expect(204);
  await sendNotice(server, [user]);
  await acknowledgePending(user);
});

afterEach(() => server.stop());

async function listTablesWithRowsAfter(durationMs, tables) {
  await server.advanceTime(durationMs);
  await deleteExpiredRows(server.context);
  const rows = await Promise.all(
    tables.map(table =>
      server.database.queryOne(sql`SELECT FROM ${raw(table)}`),
    ),
  );
  return tables.filter((_, index) => rows[index]);
}

test.each([
  [['sign_in_codes'], 10 * MINUTE_MS],
  [['rate_limits'], HOUR_MS],
  [['notifications', 'push_receipts', 'push_messages'], 30 * DAY_MS],
  [['sessions', 'devices'], 180 * DAY_MS],
])(
  'rows of %j are deleted once they expire, and not before',
  async (tables, lifetimeMs) => {
    expect(
      await listTablesWithRowsAfter(lifetimeMs - MINUTE_MS, tables),
    ).toEqual(tables);
    expect(await listTablesWithRowsAfter(2 * MINUTE_MS, tables)).toEqual([]);
  },
);
