import { randomUUID } from 'node:crypto';

import { eraseFriendData } from '../../../server/friends/erasure.js';
import {
  createBlock,
  createFriendship,
} from '../../support/fixtures/friendships.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { EMPTY_LISTS, fetchLists, friendsApi } from './friendsApi.js';

const server = setUpTestServer();
let sam;
let maya;

beforeEach(async () => {
  sam = await createUser(server);
  maya = await createUser(server, { displayName: 'Maya Torres' });
});

function createUserPairs(pairCount) {
  return Promise.all(
    Array.from({ length: pairCount }, () =>
      Promise.all([createUser(server), createUser(server)]),
    ),
  );
}

test('an accepted request makes both users friends', async () => {
  await friendsApi.send(sam, maya).expect(201);
  await friendsApi.accept(maya, sam).expect(200);

  expect(await fetchLists(sam)).toEqual({ ...EMPTY_LISTS, friend: [maya.id] });
  expect(await fetchLists(maya)).toEqual({ ...EMPTY_LISTS, friend: [sam.id] });
});

test('a requester cannot accept their own request', async () => {
  await friendsApi.send(sam, maya).expect(201);

  await friendsApi.accept(sam, maya).expect(404);
});

test('simultaneous crossed requests become a friendship', async () => {
  for (const [first, second] of await createUserPairs(10)) {
    const responses = await Promise.all([
      friendsApi.send(first, second).expect(201),
      friendsApi.send(second, first).expect(201),
    ]);

    const relationships = responses.map(({ body }) => body.relationship);
    expect(relationships.sort()).toEqual(['friend', 'outgoing']);
  }
});

test('a request simultaneous with a block leaves no request', async () => {
  for (const [requester, blocker] of await createUserPairs(10)) {
    await Promise.all([
      friendsApi.send(requester, blocker),
      friendsApi.block(blocker, requester).expect(204),
    ]);

    expect(await fetchLists(requester)).toEqual(EMPTY_LISTS);
  }
});

test('a declined request still looks pending to its requester', async () => {
  await friendsApi.send(sam, maya).expect(201);
  await friendsApi.decline(maya, sam).expect(204);

  expect(await fetchLists(sam)).toEqual({
    ...EMPTY_LISTS,
    outgoing: [maya.id],
  });
});

test('repeating a declined request does not show it again', async () => {
  await createFriendship(server, sam, maya, { status: 'declined' });

  await friendsApi.send(sam, maya).expect(201);

  expect(await fetchLists(maya)).toEqual(EMPTY_LISTS);
});

test('a request needs a display name', async () => {
  const unnamedUser = await createUser(server, { displayName: null });

  const { body } = await friendsApi.send(unnamedUser, maya).expect(400);

  expect(body.error.code).toBe('profile_incomplete');
});

test.each(['send', 'block'])('%s refuses the own user id', async operation => {
  const { body } = await friendsApi[operation](sam, sam).expect(400);

  expect(body.error.message).toBe('Choose someone other than yourself.');
});

test('a request to a blocker gets the same reply as one to an unknown id', async () => {
  await createBlock(server, maya, sam);

  const blockedResponse = await friendsApi.send(sam, maya).expect(404);
  const unknownResponse = await friendsApi.send(sam, { id: randomUUID() });

  expect(blockedResponse.body).toEqual(unknownResponse.body);
});

test('a suspended friend is not listed', async () => {
  const suspendedUser = await createUser(server, {
    suspendedAt: server.clock.now(),
  });
  await createFriendship(server, sam, suspendedUser);

  expect(await fetchLists(sam)).toEqual(EMPTY_LISTS);
});

test('the friend list is paged by name', async () => {
  for (const displayName of ['Zoe', 'Émile', 'ana', 'Émile']) {
    await createFriendship(
      server,
      sam,
      await createUser(server, { displayName }),
    );
  }

  const { body: firstPage } = await sam.get('/v1/friends?limit=2');
  const { body: lastPage } = await sam.get(
    `/v1/friends?cursor=${firstPage.nextCursor}`,
  );

  const people = [...firstPage.items, ...lastPage.items];
  expect(people.map(person => person.displayName)).toEqual([
    'ana',
    'Émile',
    'Émile',
    'Zoe',
  ]);
});

test('erasure deletes friendships and blocks in both directions', async () => {
  const other = await createUser(server);
  await createFriendship(server, sam, maya);
  await createFriendship(server, await createUser(server), sam);
  await createBlock(server, sam, other);
  await createBlock(server, other, sam);

  await server.database.runTransaction(transaction =>
    eraseFriendData(server.context, transaction, sam.id),
  );

  expect(await fetchLists(sam)).toEqual(EMPTY_LISTS);
  expect(await fetchLists(other)).toEqual(EMPTY_LISTS);
});
