import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

let admin;
let publisher;

beforeEach(async () => {
  admin = await createUser(server, { role: 'admin' });
  publisher = await createPublisher(server);
});

function addEditor(email) {
  return admin.post(`/v1/admin/publishers/${publisher.id}/editors`, { email });
}

function removeEditor(user) {
  return admin.delete(
    `/v1/admin/publishers/${publisher.id}/editors/${user.id}`,
  );
}

function createDraft(user) {
  return user.post('/v1/actions', {
    publisherId: publisher.id,
    title: 'Act now',
  });
}

async function getRole(user) {
  return (await user.get('/v1/me')).body.role;
}

test('an added editor gets the role and the rights', async () => {
  const user = await createUser(server);

  await addEditor(` ${user.email.toUpperCase()} `).expect(201);

  expect(await getRole(user)).toBe('editor');
  await createDraft(user).expect(201);
});

test('a removed editor loses the role and the rights', async () => {
  await removeEditor(publisher.editor).expect(200);

  expect(await getRole(publisher.editor)).toBe('citizen');
  await createDraft(publisher.editor).expect(403);
});

test('an editor of two publishers keeps the role when removed from one', async () => {
  const { editor } = await createPublisher(server);
  await addEditor(editor.email);

  await removeEditor(editor);

  expect(await getRole(editor)).toBe('editor');
  await createDraft(editor).expect(403);
});

test('an admin keeps the admin role when added and removed', async () => {
  await addEditor(admin.email).expect(201);
  await removeEditor(admin).expect(200);

  expect(await getRole(admin)).toBe('admin');
});

test('an address without an account is reported at the field', async () => {
  const { body } = await addEditor('nobody@example.test').expect(400);

  expect(body.error.fields.email).toContain('No account');
});

test('a suspended user cannot be added', async () => {
  const user = await createUser(server, { suspendedAt: server.clock.now() });

  const { body } = await addEditor(user.email).expect(400);

  expect(body.error.fields.email).toContain('suspended');
});
