import { ANNOUNCEMENTS } from '../../../server/platform/announcements.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server, { street: '1 Main St' });
});

test('changes only the fields that are sent', async () => {
  const { body: before } = await user.get('/v1/me');
  const { body: after } = await user
    .patch('/v1/me', { displayName: '  Nguyễn An ' })
    .expect(200);
  expect(after).toEqual({ ...before, displayName: 'Nguyễn An' });
});

test('a blank street removes it', async () => {
  const { body } = await user.patch('/v1/me', { street: ' ' }).expect(200);
  expect(body.street).toBeNull();
});

test('onboarding can be skipped with an empty profile', async () => {
  const emptyProfile = {
    displayName: null,
    zip: null,
    state: null,
    district: null,
  };
  const newUser = await createUser(server, {
    ...emptyProfile,
    isOnboarded: false,
  });
  const { body } = await newUser
    .patch('/v1/me', { isOnboarded: true })
    .expect(200);
  expect(body).toMatchObject({ ...emptyProfile, isOnboarded: true });
});

test('ignores role and email', async () => {
  const { body } = await user
    .patch('/v1/me', { role: 'admin', email: 'other@example.test' })
    .expect(200);
  expect(body).toMatchObject({ role: 'citizen', email: user.email });
});

test.each([
  ['displayName', { displayName: 'A' }],
  ['displayName', { displayName: 'A'.repeat(41) }],
  ['displayName', { displayName: null }],
  ['displayName', { displayName: 'Sam\nBcc: x' }],
  ['displayName', { displayName: '\u200b\u200b' }],
  ['street', { street: 'a\u0000b' }],
  ['zip', { zip: 10001 }],
  ['state', { state: null, district: 3 }],
  ['district', { state: 'NY', district: 27 }],
  ['district', { state: 'NY', district: 0 }],
  ['visibilityDefault', { visibilityDefault: 'everyone' }],
])('reports %s for %j', async (field, changes) => {
  const { body } = await user.patch('/v1/me', changes).expect(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test.each([{ displayName: 'New Name' }, { visibilityDefault: 'private' }])(
  'announces %j',
  async changes => {
    const userIds = [];
    server.context.announcer.subscribe(ANNOUNCEMENTS.userChanged, payloads =>
      userIds.push(...payloads.map(payload => payload.userId)),
    );
    await user.patch('/v1/me', changes).expect(200);
    expect(await waitUntil(() => userIds.includes(user.id))).toBe(true);
  },
);

test('an empty directory reports no vacancies', async () => {
  const { body } = await user.get('/v1/me/officials').expect(200);
  expect(body).toMatchObject({ items: [], vacantSeats: [], asOf: null });
});
