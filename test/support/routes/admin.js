import { createAction } from '../fixtures/actions.js';
import { sendReport } from '../fixtures/reports.js';
import { createUser } from '../fixtures/users.js';
import { prepareApplication, preparePublisher } from './preparers.js';

// Inactive, so that repeating the request never finds the seat taken.
const NEW_OFFICIAL = {
  name: 'Noor Haddad',
  lastName: 'Haddad',
  chamber: 'house',
  state: 'OH',
  district: 2,
  party: 'Independent',
  active: false,
};

function prepareOfficialEdit({ official }) {
  return { params: { id: official.id }, body: { phone: '202-555-0199' } };
}

function prepareNewEditor({ publisher, user }) {
  return { params: { id: publisher.id }, body: { email: user.email } };
}

function prepareEditorRemoval({ publisher }) {
  return { params: { id: publisher.id, userId: publisher.editor.id } };
}

async function prepareActionReport({ server, publisher, user }) {
  const { id } = await sendReport(
    user,
    'action',
    await createAction(server, publisher),
  );
  return { params: { id } };
}

async function prepareUserReport({ server, user }) {
  const { id } = await sendReport(user, 'user', await createUser(server));
  return { params: { id } };
}

export const ADMIN_ROUTES = [
  ['GET /v1/admin/directory', 200],
  ['GET /v1/admin/officials', 200, () => ({ query: { q: 'Okafor' } })],
  ['POST /v1/admin/officials', 201, () => ({ body: NEW_OFFICIAL })],
  ['PATCH /v1/admin/officials/:id', 200, prepareOfficialEdit],

  ['GET /v1/admin/publishers', 200],
  ['GET /v1/admin/publishers/:id', 200, preparePublisher()],
  ['POST /v1/admin/publishers/:id/verify', 200, prepareApplication()],
  [
    'POST /v1/admin/publishers/:id/decline',
    200,
    prepareApplication({ reason: 'The website does not load.' }),
  ],
  [
    'PUT /v1/admin/publishers/:id/domains',
    200,
    preparePublisher({ domains: ['water.test'] }),
  ],
  [
    'DELETE /v1/admin/publishers/:id/requested-domains',
    200,
    preparePublisher(),
  ],
  ['POST /v1/admin/publishers/:id/editors', 201, prepareNewEditor],
  [
    'DELETE /v1/admin/publishers/:id/editors/:userId',
    200,
    prepareEditorRemoval,
  ],

  ['GET /v1/admin/reports', 200],
  ['POST /v1/admin/reports/:id/dismiss', 200, prepareActionReport],
  ['POST /v1/admin/reports/:id/remove', 200, prepareActionReport],
  ['POST /v1/admin/reports/:id/suspend', 200, prepareUserReport],
];
