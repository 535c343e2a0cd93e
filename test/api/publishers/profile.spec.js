import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let admin;
let publisher;
let adminPath;

beforeEach(async () => {
  admin = await createUser(server, { role: 'admin' });
  publisher = await createPublisher(server, { domains: ['old.test'] });
  adminPath = `/v1/admin/publishers/${publisher.id}`;
});

function updateProfile(changes, user = publisher.editor) {
  return user.patch(`/v1/publishers/${publisher.id}`, changes);
}

test('an editor changes the bio but not the verified name', async () => {
  const { body } = await updateProfile({
    bio: 'New bio',
    name: 'New name',
  }).expect(200);

  expect(body).toMatchObject({ bio: 'New bio', name: publisher.name });
});

test('another publisher’s editor cannot change the profile', async () => {
  const { editor } = await createPublisher(server);

  await updateProfile({ bio: 'New bio' }, editor).expect(403);
});

describe('a domain request', () => {
  beforeEach(() => updateProfile({ domains: ['new.test'] }).expect(200));

  test('is queued and leaves the approved domains unchanged', async () => {
    const { body } = await admin.get('/v1/admin/publishers');

    expect(body.items.find(({ id }) => id === publisher.id)).toMatchObject({
      domains: ['old.test'],
      requestedDomains: ['new.test'],
    });
  });

  test('takes effect on approval', async () => {
    const { body } = await admin.put(`${adminPath}/domains`, {
      domains: ['new.test'],
    });

    expect(body).toMatchObject({
      domains: ['new.test'],
      requestedDomains: null,
    });
  });

  test('is not approved if it changed after the admin read it', async () => {
    await updateProfile({ domains: ['unread.test'] });

    const { body } = await admin.put(`${adminPath}/domains`, {
      domains: ['new.test'],
    });

    expect(body).toMatchObject({
      domains: ['new.test'],
      requestedDomains: ['unread.test'],
    });
  });

  test('is cleared when declined', async () => {
    const { body } = await admin.delete(`${adminPath}/requested-domains`);

    expect(body).toMatchObject({
      domains: ['old.test'],
      requestedDomains: null,
    });
  });

  test('is withdrawn by saving the approved list', async () => {
    const { body } = await updateProfile({ domains: ['old.test'] });

    expect(body.requestedDomains).toBeNull();
  });

  test('is kept by an update of other fields', async () => {
    const { body } = await updateProfile({ bio: 'New bio' });

    expect(body.requestedDomains).toEqual(['new.test']);
  });
});
