import { MAX_PEOPLE_RESULT_COUNT } from '@townbell/common/schemas/friends.js';
import fc from 'fast-check';

import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { searchPeople } from './friendsApi.js';

const NAMES = [
  'José Nguyễn',
  "Ruth O'Brien",
  'Ana Lee-Park',
  'Lee Lee',
  'D.J. Cole',
  '王小明',
];

const server = setUpTestServer();
let viewer;

beforeAll(async () => {
  viewer = await createUser(server);
  await Promise.all(
    NAMES.map(displayName => createUser(server, { displayName })),
  );
});

test.each([
  ['JOSE', ['José Nguyễn']],
  ['nguyen', ['José Nguyễn']],
  ['  josé   ng ', ['José Nguyễn']],
  ['O’Brien', ["Ruth O'Brien"]],
  ['park', ['Ana Lee-Park']],
  ['le', ['Lee Lee', 'Ana Lee-Park']],
  ['dj', ['D.J. Cole']],
  ['王小', ['王小明']],
  ['%%', []],
  ['_ee', []],
  ['\\\\', []],
])('the query %j finds %j', async (query, expectedNames) => {
  const people = await searchPeople(viewer, query);

  expect(people.map(person => person.displayName)).toEqual(expectedNames);
});

test('a result holds no profile field but the name', async () => {
  expect(await searchPeople(viewer, 'Ruth')).toEqual([
    {
      id: expect.any(String),
      displayName: "Ruth O'Brien",
      relationship: 'none',
    },
  ]);
});

test('a query of one character is refused', async () => {
  const { body } = await viewer.get('/v1/users?q=a%20').expect(400);

  expect(body.error.fields).toEqual({ q: 'Use at least 2 characters.' });
});

test('a suspended user is not found', async () => {
  await createUser(server, {
    displayName: 'Quinn Abbott',
    suspendedAt: server.clock.now(),
  });

  expect(await searchPeople(viewer, 'Quinn')).toEqual([]);
});

test('an exact match leads a result that is cut at the limit', async () => {
  for (let index = 0; index < MAX_PEOPLE_RESULT_COUNT; index += 1) {
    await createUser(server, { displayName: `Victoria ${index}` });
  }
  await createUser(server, { displayName: 'Victor' });

  const people = await searchPeople(viewer, 'victor');

  expect(people).toHaveLength(MAX_PEOPLE_RESULT_COUNT);
  expect(people[0].displayName).toBe('Victor');
});

test('any query is answered or refused as invalid', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 45 }), async q => {
      const { status } = await viewer.get('/v1/users').query({ q });

      expect([200, 400]).toContain(status);
    }),
  );
});
