import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import { createUser } from '../../support/fixtures/users.js';
import {
  ALLOWED_ROLES_BY_ACCESS,
  listRouteNames,
  prepareRoute,
  ROLES,
  ROUTES,
  sendRouteRequest,
} from '../../support/routes/index.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
let official;

beforeAll(async () => {
  official = (await createNewYorkDelegation(server)).okafor;
  // The last admin cannot delete their account.
  await createUser(server, { role: 'admin' });
});

function getExpectedStatus({ access, successStatus }, role) {
  if (ALLOWED_ROLES_BY_ACCESS[access].includes(role)) {
    return successStatus;
  }
  if (role === 'anonymous') {
    return 401;
  }
  // 403 would reveal that another user's record exists.
  return access === 'owner' ? 404 : 403;
}

test('test/support/routes lists exactly the routes of the server', () => {
  expect(ROUTES.map(route => route.name).sort()).toEqual(
    listRouteNames(server.router).sort(),
  );
});

test.each(ROUTES)('$name has $access access', async route => {
  const statuses = {};
  const expectedStatuses = {};

  for (const role of ROLES) {
    const { client, request } = await prepareRoute(
      { server, official },
      route,
      role,
    );
    statuses[role] = (await sendRouteRequest(client, route, request)).status;
    expectedStatuses[role] = getExpectedStatus(route, role);
  }

  expect(statuses).toEqual(expectedStatuses);
});
