import { randomUUID } from 'node:crypto';

import { readFixture } from '../../support/directoryFiles.js';
import { clearDirectory, importTexts } from '../../support/directoryImport.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const NEW_MEMBER = {
  name: 'Lee Abbott',
  lastName: 'Abbott',
  chamber: 'house',
  state: 'OH',
  district: 2,
  party: 'Independent',
};

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  await clearDirectory(server);
  await importTexts(server, [readFixture('members.csv')]);
  admin = await createUser(server, { role: 'admin' });
});

async function searchLastNames(query, path = '/v1/officials') {
  const { body } = await admin.get(path).query(query).expect(200);
  return body.items.map(official => official.lastName);
}

function addOfficial(overrides) {
  return admin.post('/v1/admin/officials', { ...NEW_MEMBER, ...overrides });
}

test.each([
  ['pena', ['Peña']],
  ['PEÑA, José', ['Peña']],
  ['Sen. Okafor', ['Okafor']],
  ['ny', ['Marchetti', 'Okafor', 'Raman']],
  ['NY-12', ['Raman']],
  ['vermo', ['Peña']],
  ['%', []],
])('searching for %j finds %j', async (q, lastNames) => {
  expect(await searchLastNames({ q })).toEqual(lastNames);
});

test('the cursor continues the list', async () => {
  const { body } = await admin.get('/v1/officials?limit=3');
  expect(await searchLastNames({ cursor: body.nextCursor })).toEqual([
    'Peña',
    'Raman',
  ]);
});

test('contacts are normalized when an official is added', async () => {
  const { body } = await addOfficial({
    socialHandle: '@RepExample',
    email: '',
    offices: [{ city: 'Portsmouth', phone: '612-5550100' }],
  }).expect(201);
  expect(body).toMatchObject({
    socialHandle: 'RepExample',
    email: null,
    offices: [{ city: 'Portsmouth', phone: '+16125550100', faxNumber: null }],
  });
});

test('deactivated officials follow the active ones, across pages', async () => {
  await addOfficial({ active: false }).expect(201);
  const { body } = await admin.get('/v1/admin/officials?limit=4');
  expect(
    await searchLastNames({ cursor: body.nextCursor }, '/v1/admin/officials'),
  ).toEqual(['Raman', 'Abbott']);
});

test('only admins find a deactivated official', async () => {
  const { body } = await addOfficial();
  await admin
    .patch(`/v1/admin/officials/${body.id}`, { active: false })
    .expect(200);
  expect(await searchLastNames({ q: 'abbott' })).toEqual([]);
  expect(await searchLastNames({ q: 'abbott' }, '/v1/admin/officials')).toEqual(
    ['Abbott'],
  );
});

test.each([
  [400, 'district', { district: null }],
  [400, 'district', { district: 16 }],
  [400, 'district', { chamber: 'senate' }],
  [400, 'state', { state: 'XX' }],
  [400, 'state', { chamber: 'senate', state: 'DC', district: null }],
  [400, 'website', { website: 'javascript:alert(1)' }],
  [400, 'offices.0.phone', { offices: [{ city: 'Akron', phone: '555' }] }],
  [409, 'district', { state: 'NY', district: 12 }],
  [409, 'state', { chamber: 'senate', state: 'NY', district: null }],
  [409, 'bioguideId', { bioguideId: 'o900001' }],
])('responds %i at %s for %j', async (status, field, overrides) => {
  const { body } = await addOfficial(overrides).expect(status);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('simultaneous additions fill a seat once', async () => {
  const responses = await Promise.all([
    addOfficial(),
    addOfficial(),
    addOfficial(),
  ]);
  expect(responses.map(response => response.status).sort()).toEqual([
    201, 409, 409,
  ]);
});

test('editing an unknown official is not found', async () => {
  await admin.patch(`/v1/admin/officials/${randomUUID()}`, {}).expect(404);
});

test('a citizen cannot add an official', async () => {
  const citizen = await createUser(server);
  await citizen.post('/v1/admin/officials', NEW_MEMBER).expect(403);
});
