import { formatSeat } from '@townbell/common/officials.js';

import { createFieldCaseDistricts } from '../../support/fixtures/districts.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let user;

beforeAll(() => createFieldCaseDistricts(server));
beforeEach(async () => {
  user = await createUser(server, { zip: null, state: null, district: null });
});

async function saveAddress(address) {
  const { body } = await user.patch('/v1/me', address).expect(200);
  return body;
}

async function getMyOfficials() {
  const { body } = await user.get('/v1/me/officials').expect(200);
  return { ...body, seats: body.items.map(formatSeat) };
}

async function lookUpZip(zip) {
  const { body } = await user.get('/v1/districts').query({ zip }).expect(200);
  return body;
}

test('field case: 43125-1133 offers OH-15, then OH-2, with their members', async () => {
  expect(await lookUpZip('43125-1133')).toMatchObject({
    zip: '43125',
    items: [
      { state: 'OH', district: 15, member: { name: 'Robin Bellamy' } },
      { state: 'OH', district: 2, member: { name: 'Robin Abbott' } },
    ],
  });
});

test('a ZIP split within a state gives only the senators', async () => {
  await saveAddress({ zip: '43125' });
  expect(await getMyOfficials()).toMatchObject({
    district: null,
    seats: ['OH', 'OH'],
    vacantSeats: [],
  });
});

test('a ZIP split between states gives no officials', async () => {
  await saveAddress({ zip: '38769' });
  expect(await getMyOfficials()).toMatchObject({ state: null, seats: [] });
});

test.each([
  ['MS', 2],
  ['AR', 1],
])(
  'field case: in 38769 the senators follow the choice of %s-%i',
  async (state, district) => {
    await saveAddress({ zip: '38769', state, district });
    const { seats } = await getMyOfficials();
    expect(seats).toEqual([state, state, `${state}-${district}`]);
  },
);

test('field case: 01223 is MA-1 and keeps its zero', async () => {
  expect(await saveAddress({ zip: ' 01223 ' })).toMatchObject({
    zip: '01223',
    state: 'MA',
    district: 1,
  });
});

test('field case: 20001 has a delegate and no Senate seats', async () => {
  await saveAddress({ zip: '20001' });
  expect(await getMyOfficials()).toMatchObject({
    seats: ['DC at-large'],
    vacantSeats: [],
  });
});

test('field case: 05401 has the at-large member of district 0', async () => {
  await saveAddress({ zip: '05401' });
  expect(await getMyOfficials()).toMatchObject({
    district: 0,
    seats: ['VT', 'VT', 'VT at-large'],
  });
});

test('field case: 94541 has two senators and a vacant seat', async () => {
  await saveAddress({ zip: '94541' });
  expect(await getMyOfficials()).toMatchObject({
    seats: ['CA', 'CA'],
    vacantSeats: [{ chamber: 'house', state: 'CA', district: 14 }],
  });
});

test.each([
  ['10099', 'NY'],
  ['09012', null],
  ['00000', null],
])('unlisted ZIP %s suggests state %s', async (zip, suggestedState) => {
  expect(await lookUpZip(zip)).toMatchObject({ items: [], suggestedState });
});

test.each([
  ['the same ZIP keeps the choice', { zip: '43125-1133' }, ['OH', 2]],
  ['a new ZIP is matched again', { zip: '01223' }, ['MA', 1]],
  ['an unlisted ZIP clears the seat', { zip: '10099' }, [null, null]],
  ['a blank ZIP clears the seat', { zip: '' }, [null, null]],
  ['the pickers override the match', { state: 'TX', district: 7 }, ['TX', 7]],
  ['a district alone stays in the state', { district: 15 }, ['OH', 15]],
  ['a new state clears the district', { state: 'TX' }, ['TX', null]],
  ['an at-large state implies its district', { state: 'WY' }, ['WY', 0]],
  ['a state resolves a split ZIP', { zip: '38769', state: 'AR' }, ['AR', 1]],
])('%s', async (_, changes, [state, district]) => {
  await saveAddress({ zip: '43125', state: 'OH', district: 2 });
  expect(await saveAddress(changes)).toMatchObject({ state, district });
});

test('GET /v1/officials previews the officials of any district', async () => {
  const { body } = await user
    .get('/v1/officials?state=VT&district=0')
    .expect(200);
  expect(body.items.map(formatSeat)).toEqual(['VT', 'VT', 'VT at-large']);
});

test.each([
  '/v1/districts',
  '/v1/districts?zip=1223',
  '/v1/districts?zip=43125&zip=38769',
  '/v1/officials?state=ZZ',
  '/v1/officials?state=OH&district=16',
  '/v1/officials?state=OH&district=x',
])('GET %s is invalid input', async path => {
  await user.get(path).expect(400);
});
