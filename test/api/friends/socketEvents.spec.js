import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { eraseFriendData } from '../../../server/friends/erasure.js';
import { createFriendship } from '../../support/fixtures/friendships.js';
import { createUser } from '../../support/fixtures/users.js';
import { connectSocket } from '../../support/socketClient.js';
import { setUpTestServer } from '../../support/testServer.js';
import { friendsApi } from './friendsApi.js';

const server = setUpTestServer();
let sam;
let maya;
let samSocket;
let mayaSocket;

beforeEach(async () => {
  sam = await createUser(server);
  maya = await createUser(server, { displayName: 'Maya Torres' });
  samSocket = await connectSocket(server, sam);
  mayaSocket = await connectSocket(server, maya);
});

afterEach(() => {
  samSocket.close();
  mayaSocket.close();
});

/** Counts `friends:changed` events once a later broadcast has reached `socket`. */
async function countEvents(socket) {
  server.context.io.emit('sentinel', {});
  await socket.waitForPayload('sentinel');
  return socket.listPayloads(SERVER_EVENTS.friendsChanged).length;
}

test.each([
  { operation: 'send', status: null, expectedCount: 1 },
  { operation: 'accept', status: 'pending', expectedCount: 1 },
  { operation: 'decline', status: 'pending', expectedCount: 0 },
  { operation: 'unfriend', status: 'accepted', expectedCount: 1 },
  { operation: 'block', status: 'accepted', expectedCount: 1 },
  { operation: 'block', status: null, expectedCount: 0 },
])(
  '$operation at status $status sends the other user $expectedCount events',
  async ({ operation, status, expectedCount }) => {
    if (status) {
      await createFriendship(server, maya, sam, { status });
    }

    await friendsApi[operation](sam, maya);
    await samSocket.waitForPayload(SERVER_EVENTS.friendsChanged);

    expect(await countEvents(mayaSocket)).toBe(expectedCount);
  },
);

test('erasing a user without friends sends no event', async () => {
  await server.database.runTransaction(transaction =>
    eraseFriendData(server.context, transaction, sam.id),
  );

  expect(await countEvents(mayaSocket)).toBe(0);
});
