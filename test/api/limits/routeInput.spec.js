import { stringify as stringifyQuery } from 'node:querystring';

import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { createNewYorkDelegation } from '../../support/fixtures/officials.js';
import {
  prepareRoute,
  ROUTES,
  sendRouteRequest,
} from '../../support/routes/index.js';
import { setUpTestServer } from '../../support/testServer.js';
import {
  createMutationArbitrary,
  EDGE_CASE_STRINGS,
  EDGE_CASE_VALUES,
  STALE_CURSORS,
  stringArbitrary,
  valueArbitrary,
} from './arbitraries.js';

const RANDOM_REQUEST_COUNT = 20;
const ROLE_BY_ACCESS = {
  anonymous: 'anonymous',
  user: 'citizen',
  owner: 'citizen',
  editor: 'ownEditor',
  admin: 'admin',
};

// Accepted fields that the route's valid request leaves out.
const ACTION_FIELDS = [
  'targetMode',
  'chamber',
  'targetOfficialIds',
  'deadline',
];
const OFFICIAL_FIELDS = [
  'bioguideId',
  'faxNumber',
  'email',
  'socialHandle',
  'website',
  'contactFormUrl',
  'offices',
];
const EXTRA_FIELDS_BY_ROUTE = {
  'PATCH /v1/me': ['state', 'district', 'isOnboarded'],
  'GET /v1/officials': ['state', 'district'],
  'POST /v1/admin/officials': OFFICIAL_FIELDS,
  'PATCH /v1/admin/officials/:id': [
    'name',
    'chamber',
    'state',
    'district',
    'offices',
  ],
  'POST /v1/publishers': ['domains', 'officialId'],
  'POST /v1/publishers/:id/reach': ['targetOfficialIds'],
  'POST /v1/actions': ACTION_FIELDS,
  'PATCH /v1/actions/:id': ACTION_FIELDS,
};

const server = setUpTestServer();
let delegation;

beforeAll(async () => {
  delegation = await createNewYorkDelegation(server);
});

function listSingleFieldChanges(part, keys, values) {
  return keys.flatMap(key =>
    values.map(value => ({ [part]: { [key]: value } })),
  );
}

/** Every edge case in every field, then random values in several fields at once. */
function generateChanges(route, { params = {}, query, body }) {
  const keys = [
    ...Object.keys({ ...query, ...body }),
    ...(EXTRA_FIELDS_BY_ROUTE[route.name] ?? []),
  ];
  const paramChanges = listSingleFieldChanges('params', Object.keys(params), [
    ...EDGE_CASE_STRINGS.map(encodeURIComponent),
    '%E0%A4%A',
  ]);
  if (route.name.startsWith('GET')) {
    const queryKeys = [...keys, 'limit'];
    const queryArbitrary = createMutationArbitrary(
      {},
      [...queryKeys, 'cursor'],
      fc.array(stringArbitrary, { maxLength: 2 }),
    );
    return [
      ...paramChanges,
      ...listSingleFieldChanges('query', queryKeys, EDGE_CASE_STRINGS),
      ...listSingleFieldChanges('query', ['cursor'], STALE_CURSORS),
      ...fc.sample(fc.record({ query: queryArbitrary }), RANDOM_REQUEST_COUNT),
    ];
  }
  const bodyArbitrary = createMutationArbitrary({}, keys, valueArbitrary);
  return [
    ...paramChanges,
    ...[undefined, [], {}].map(value => ({ wholeBody: { value } })),
    ...listSingleFieldChanges('body', keys, EDGE_CASE_VALUES),
    ...(body
      ? fc.sample(fc.record({ body: bodyArbitrary }), RANDOM_REQUEST_COUNT)
      : []),
  ];
}

function applyChange(request, { params, query, body, wholeBody }) {
  return {
    params: { ...request.params, ...params },
    query: stringifyQuery({ ...request.query, ...query }),
    body: wholeBody
      ? wholeBody.value
      : request.body && { ...request.body, ...body },
  };
}

async function prepareValidRequest(route) {
  await server.database.query(sql`DELETE FROM rate_limits`);
  // Admin routes edit their official, so they get one of their own.
  const official =
    route.access === 'admin' ? delegation.raman : delegation.okafor;
  return prepareRoute(
    { server, official },
    route,
    ROLE_BY_ACCESS[route.access],
  );
}

test.each(ROUTES)(
  '$name answers generated input without a server error',
  async route => {
    let { client, request } = await prepareValidRequest(route);
    const failures = [];

    for (const change of generateChanges(route, request)) {
      const { ok, status } = await sendRouteRequest(
        client,
        route,
        applyChange(request, change),
      );
      // With 401 or 429, the input never reached the route.
      if (status >= 500 || status === 401 || status === 429) {
        failures.push(`${status} ${JSON.stringify(change).slice(0, 200)}`);
      }
      if (ok && !route.name.startsWith('GET')) {
        ({ client, request } = await prepareValidRequest(route));
      }
    }

    expect(failures).toEqual([]);
  },
);
