import { randomUUID } from 'node:crypto';

import { ANNOUNCEMENTS } from '../../../server/platform/announcements.js';
import { sql } from '../../../server/platform/database.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer, startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();

test('an announcement reaches a subscriber on another server', async () => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
  });
  const user = await createUser(otherServer);
  const payloads = [];
  otherServer.context.announcer.subscribe(ANNOUNCEMENTS.userChanged, batch =>
    payloads.push(...batch),
  );

  server.context.announcer.announce(ANNOUNCEMENTS.userChanged, {
    userId: user.id,
  });
  await waitUntil(() => payloads.length > 0).finally(otherServer.stop);

  expect(payloads).toEqual([{ userId: user.id }]);
});

test('a burst too large for one NOTIFY reaches another server', async () => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
  });
  const expectedPayloads = Array.from({ length: 500 }, () => ({
    userId: randomUUID(),
  }));
  const payloads = [];
  otherServer.context.announcer.subscribe(ANNOUNCEMENTS.userChanged, batch =>
    payloads.push(...batch),
  );

  expectedPayloads.forEach(payload =>
    server.context.announcer.announce(ANNOUNCEMENTS.userChanged, payload),
  );
  await waitUntil(() => payloads.length > 0).finally(otherServer.stop);

  expect(payloads).toEqual(expectedPayloads);
});

test('sockets are closed for a resync when the LISTEN connection is restored', async () => {
  const socket = await connectSocket(server, await createUser(server));
  const disconnection = new Promise(resolve =>
    socket.once('disconnect', resolve),
  );

  await server.database.query(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'townbell-events'`);

  await expect(disconnection).resolves.toBe('transport close');
});
