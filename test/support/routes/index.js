import { createPublisher } from '../fixtures/publishers.js';
import { createUser } from '../fixtures/users.js';
import { ADMIN_ROUTES } from './admin.js';
import { ANONYMOUS_ROUTES } from './anonymous.js';
import { EDITOR_ROUTES } from './editor.js';
import { OWNER_ROUTES } from './owner.js';
import { USER_ROUTES } from './user.js';

const ROWS_BY_ACCESS = {
  anonymous: ANONYMOUS_ROUTES,
  user: USER_ROUTES,
  owner: OWNER_ROUTES,
  editor: EDITOR_ROUTES,
  admin: ADMIN_ROUTES,
};

/**
 * Every route of the API, from rows of `[name, successStatus, prepareRequest?]`.
 * `prepareRequest({ server, official, publisher, user })` creates what a valid
 * request needs and resolves to its `{ params, query, body }`.
 */
export const ROUTES = Object.entries(ROWS_BY_ACCESS).flatMap(([access, rows]) =>
  rows.map(([name, successStatus, prepareRequest = () => ({})]) => ({
    name,
    access,
    successStatus,
    prepareRequest,
  })),
);

const GET_CLIENT_BY_ROLE = {
  anonymous: ({ server }) => server.anonymous,
  citizen: ({ citizen }) => citizen,
  otherEditor: async ({ server }) => (await createPublisher(server)).editor,
  ownEditor: ({ publisher }) => publisher.editor,
  admin: ({ server }) => createUser(server, { role: 'admin' }),
};

export const ROLES = Object.keys(GET_CLIENT_BY_ROLE);

/** An "owner" route acts on a record that belongs to the citizen. */
export const ALLOWED_ROLES_BY_ACCESS = {
  anonymous: ROLES,
  user: ['citizen', 'otherEditor', 'ownEditor', 'admin'],
  owner: ['citizen'],
  editor: ['ownEditor'],
  admin: ['admin'],
};

/**
 * Creates fresh records and returns a `client` in `role` with a valid `request`.
 * `official` is a member of createNewYorkDelegation.
 */
export async function prepareRoute({ server, official }, route, role) {
  const publisher = await createPublisher(server);
  const citizen = await createUser(server);
  const client = await GET_CLIENT_BY_ROLE[role]({ server, publisher, citizen });
  const user =
    route.access === 'user' && role !== 'anonymous' ? client : citizen;
  const request = await route.prepareRequest({
    server,
    official,
    publisher,
    user,
  });
  return { client, request };
}

export function sendRouteRequest(client, route, { params, query = {}, body }) {
  const [method, pattern] = route.name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return client[method.toLowerCase()](path, body).query(query);
}

export function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (handle.stack) {
      return listRouteNames(handle);
    }
    return Object.keys(route?.methods ?? {}).map(
      method => `${method.toUpperCase()} ${route.path}`,
    );
  });
}
