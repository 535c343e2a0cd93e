import { randomInt, randomUUID } from 'node:crypto';

import { isOwnOfficial } from '@townbell/common/targets.js';

import { createHttpClient } from '../../../src/api/client';

const DISTRICT_ZIPS = [{ zip: '10001', state: 'NY', district: 12 }];

const OFFICIALS = [
  {
    name: 'Dana Okafor',
    lastName: 'Okafor',
    chamber: 'senate',
    district: null,
    phone: '+12025550141',
  },
  {
    name: 'Luis Marchetti',
    lastName: 'Marchetti',
    chamber: 'senate',
    district: null,
    phone: '+12025550176',
  },
  {
    name: 'Priya Raman',
    lastName: 'Raman',
    chamber: 'house',
    district: 12,
    phone: '+12025550119',
  },
].map(official => ({
  id: randomUUID(),
  state: 'NY',
  party: 'Independent',
  active: true,
  offices: [],
  ...official,
}));

export function createRefusal(status, code, message = code) {
  return {
    response: { status, data: { error: { code, message, fields: {} } } },
  };
}

function createPage(items) {
  return { items, nextCursor: null };
}

function createDelegation({ state, district }) {
  const seat = { state, district };
  const officials = OFFICIALS.filter(official => isOwnOfficial(official, seat));
  return { ...createPage(officials), ...seat, vacantSeats: [], asOf: null };
}

function createNewUser(email) {
  return {
    id: randomUUID(),
    email,
    displayName: null,
    street: null,
    zip: null,
    state: null,
    district: null,
    visibilityDefault: 'friends',
    role: 'citizen',
    isOnboarded: false,
  };
}

function createHandlers({ codesByEmail, usersByEmail, usersByToken }) {
  return {
    'POST /v1/auth/code': ({ body }) => {
      codesByEmail.set(body.email, String(randomInt(100_000, 1_000_000)));
    },
    'POST /v1/auth/token': ({ body: { email, code } }) => {
      if (codesByEmail.get(email) !== code) {
        throw createRefusal(
          400,
          'invalid_code',
          'That code is wrong or has expired.',
        );
      }
      const user = usersByEmail.get(email) ?? createNewUser(email);
      const token = randomUUID();
      usersByEmail.set(email, user);
      usersByToken.set(token, user);
      return { token, user };
    },
    'DELETE /v1/auth/token': ({ token }) => {
      if (!usersByToken.delete(token)) {
        throw createRefusal(401, 'unauthenticated');
      }
    },
    'GET /v1/me': ({ user }) => user,
    'PATCH /v1/me': ({ user, body }) =>
      Object.assign(
        user,
        DISTRICT_ZIPS.find(({ zip }) => zip === body.zip),
        body,
      ),
    'GET /v1/me/officials': ({ user }) => createDelegation(user),
    'GET /v1/officials': ({ params }) => createDelegation(params),
    'GET /v1/districts': ({ params }) =>
      createPage(DISTRICT_ZIPS.filter(({ zip }) => zip === params.zip)),
  };
}

/**
 * An in-memory server behind the app's axios client. Tests add `handlers` by
 * "METHOD /path"; any other request returns an empty list. Set `isRefusing`
 * to answer 503.
 */
export function createMemoryApi() {
  const state = {
    codesByEmail: new Map(),
    usersByEmail: new Map(),
    usersByToken: new Map(),
  };
  const api = {
    ...state,
    handlers: createHandlers(state),
    httpClient: createHttpClient(''),
    isRefusing: false,
    requests: [],
  };

  api.httpClient.defaults.adapter = async ({
    method,
    url,
    params,
    data,
    headers,
  }) => {
    const route = `${method.toUpperCase()} ${url}`;
    const token = headers.Authorization?.replace('Bearer ', '');
    const user = state.usersByToken.get(token);
    const request = {
      route,
      params,
      body: data && JSON.parse(data),
      token,
      user,
    };
    api.requests.push(request);
    if (api.isRefusing) {
      throw createRefusal(503, 'unavailable');
    }
    if (!user && !url.startsWith('/v1/auth/')) {
      throw createRefusal(401, 'unauthenticated');
    }
    const body = api.handlers[route]
      ? await api.handlers[route](request)
      : createPage([]);
    return { status: 200, data: JSON.stringify(body), headers: {} };
  };
  return api;
}
