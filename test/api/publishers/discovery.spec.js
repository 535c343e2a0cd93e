import fc from 'fast-check';

import {
  createNewYorkDelegation,
  createOfficial,
} from '../../support/fixtures/officials.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let user;
let office;
let application;

beforeAll(async () => {
  user = await createUser(server);
  const { raman } = await createNewYorkDelegation(server);
  const texasSenator = await createOfficial(server, { state: 'TX' });
  office = await createPublisher(server, {
    name: 'Rep. Priya Raman',
    type: 'official',
    officialId: raman.id,
  });
  await createPublisher(server, {
    name: 'Sen. Pat O’Brien',
    type: 'official',
    officialId: texasSenator.id,
    followerCount: 1,
  });
  await createPublisher(server, { name: 'Clean Water Now', followerCount: 50 });
  await createPublisher(server, { name: 'Acción Latina', followerCount: 90 });
  await createPublisher(server, { name: '100% Renewable', followerCount: 7 });
  application = await createPublisher(server, {
    name: 'Water Applicant',
    verified: false,
  });
});

async function listNames(path, viewer = user) {
  const { body } = await viewer.get(path).expect(200);
  return body.items.map(publisher => publisher.name);
}

function searchNames(searchText) {
  return listNames(`/v1/publishers?q=${encodeURIComponent(searchText)}`);
}

test.each([
  [' WATER ', ['Clean Water Now']],
  ['accion', ['Acción Latina']],
  ["o'brien", ['Sen. Pat O’Brien']],
  ['rep priya', ['Rep. Priya Raman']],
  ['100%', ['100% Renewable']],
  ['ewab', ['100% Renewable']],
  ['re', ['100% Renewable', 'Rep. Priya Raman']],
  ['w', ['Clean Water Now']],
  ['%', []],
  ['c_ean', []],
  ['\\', []],
])(
  'searching for %j finds the verified publishers %j',
  async (searchText, expectedNames) => {
    expect(await searchNames(searchText)).toEqual(expectedNames);
  },
);

test('no search text gives a server error', async () => {
  const property = fc.asyncProperty(
    fc.string({ unit: 'binary' }),
    async searchText => {
      const { status } = await user.get(
        `/v1/publishers?q=${encodeURIComponent(searchText)}`,
      );
      expect([200, 400]).toContain(status);
    },
  );
  await fc.assert(property, { numRuns: 50, examples: [['\u0000']] });
});

test('consecutive pages list each publisher once, by name', async () => {
  const { body: firstPage } = await user.get('/v1/publishers?limit=3');
  const remainingNames = await listNames(
    `/v1/publishers?limit=3&cursor=${firstPage.nextCursor}`,
  );

  expect([
    ...firstPage.items.map(({ name }) => name),
    ...remainingNames,
  ]).toEqual([
    '100% Renewable',
    'Acción Latina',
    'Clean Water Now',
    'Rep. Priya Raman',
    'Sen. Pat O’Brien',
  ]);
});

test('suggestions list own officials’ offices, then the most followed', async () => {
  expect(await listNames('/v1/me/suggested-publishers')).toEqual([
    'Rep. Priya Raman',
    'Acción Latina',
    'Clean Water Now',
    '100% Renewable',
    'Sen. Pat O’Brien',
  ]);
});

test('suggestions without an address start with the most followed', async () => {
  const newUser = await createUser(server, {
    zip: null,
    state: null,
    district: null,
  });

  const [firstName] = await listNames('/v1/me/suggested-publishers', newUser);

  expect(firstName).toBe('Acción Latina');
});

test('the profile of an office includes its Official', async () => {
  const { body } = await user.get(`/v1/publishers/${office.id}`).expect(200);

  expect(body.official).toMatchObject({ name: 'Priya Raman', district: 12 });
});

test('another user’s application is not found', async () => {
  await user.get(`/v1/publishers/${application.id}`).expect(404);
});
