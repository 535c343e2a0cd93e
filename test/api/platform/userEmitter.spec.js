import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const USER_COUNT = 6;

let sender;
let otherServer;
let users;
let connections;

beforeAll(async () => {
  sender = await startTestServer();
  otherServer = await startTestServer({ databaseUrl: sender.databaseUrl });
  users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createUser(sender)),
  );
  connections = await Promise.all(
    [sender, otherServer].flatMap(server =>
      users.map(async user => ({
        userId: user.id,
        socket: await connectSocket(server, user),
      })),
    ),
  );
});

afterAll(async () => {
  await otherServer.stop();
  await sender.stop();
});

function createUserIds(userCount) {
  return Array.from({ length: userCount }, () => randomUUID());
}

/** Emits a new event to `userIds`, and returns how many copies each connection got. */
async function emitAndCountCopies(userIds) {
  const { emitToUsers } = sender.context;
  const eventName = randomUUID();
  await emitToUsers(userIds, eventName, {});
  await Promise.all(
    connections
      .filter(({ userId }) => userIds.includes(userId))
      .map(({ socket }) => socket.waitForPayload(eventName)),
  );

  // Frames arrive in order, so a stray copy would precede this marker.
  const markerName = randomUUID();
  sender.context.io.emit(markerName, {});
  await Promise.all(
    connections.map(({ socket }) => socket.waitForPayload(markerName)),
  );
  return connections.map(({ socket }) => socket.listPayloads(eventName).length);
}

test("an emit reaches its users' sockets once on each process, and no others", async () => {
  const property = fc.asyncProperty(
    fc.subarray(
      users.map(user => user.id),
      { minLength: 1 },
    ),
    // 500 ids exceed a NOTIFY, so they travel through the attachment table.
    fc.constantFrom(0, 500),
    async (connectedUserIds, offlineUserCount) => {
      const copyCounts = await emitAndCountCopies([
        ...createUserIds(offlineUserCount),
        ...connectedUserIds,
      ]);

      expect(copyCounts).toEqual(
        connections.map(({ userId }) =>
          connectedUserIds.includes(userId) ? 1 : 0,
        ),
      );
    },
  );

  await fc.assert(property, { numRuns: 30 });
});

test('an emit to no users reaches nobody', async () => {
  expect(await emitAndCountCopies([])).toEqual(connections.map(() => 0));
});

test('an emit whose attachment cannot be stored is logged', async () => {
  const errorMessages = [];
  const server = await startTestServer({
    logger: { warn() {}, error: (_, message) => errorMessages.push(message) },
  });
  await server.database.query(
    sql`ALTER TABLE socket_io_attachments ADD CHECK (false)`,
  );

  await server.context.emitToUsers(createUserIds(500), 'event', {});
  await waitUntil(() => errorMessages.length > 0).finally(server.stop);

  expect(errorMessages).toEqual(['Socket adapter statement failed']);
});

test('an emit reaches local sockets while the adapter is blocked', async () => {
  const [{ userId, socket }] = connections;

  const payload = await sender.database.runTransaction(async transaction => {
    await transaction.query(sql`LOCK socket_io_attachments`);
    sender.context.emitToUsers(
      [userId, ...createUserIds(500)],
      'event',
      'text',
    );
    return socket.waitForPayload('event');
  });

  expect(payload).toBe('text');
});
