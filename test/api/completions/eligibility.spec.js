import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import {
  postCompletion,
  readCounters,
} from '../../support/fixtures/completions.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

/** Signs while `statement` is uncommitted, so the request passes its first checks. */
async function signDuringUpdate(statement) {
  let response;
  await server.database.runTransaction(async transaction => {
    await transaction.query(statement);
    response = Promise.resolve(postCompletion(scenario.user, scenario.action));
    await waitUntil(() =>
      server.database.queryOne(sql`
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`),
    );
  });
  return response;
}

describe('the state of the action', () => {
  test.each([
    ['draft', 404],
    ['removed', 404],
    ['closed', 409],
  ])('%s is refused with %i', async (state, status) => {
    const action = await createAction(server, scenario.publisher, { state });

    await postCompletion(scenario.user, action).expect(status);
  });

  test('a passed deadline refuses a backdated completion', async () => {
    const occurredAt = server.clock.now();
    const action = await createAction(server, scenario.publisher, {
      deadline: new Date(occurredAt.getTime() + HOUR_MS),
    });
    server.clock.advance(HOUR_MS);

    const { body } = await postCompletion(scenario.user, action, {
      occurredAt,
    });

    expect(body.error.code).toBe('action_closed');
  });

  test('closing during the request refuses the write', async () => {
    const { body } = await signDuringUpdate(
      sql`UPDATE actions SET state = 'closed' WHERE id = ${scenario.action.id}`,
    );

    expect(body.error.code).toBe('action_closed');
  });

  test('a method that the action lacks is refused', async () => {
    const action = await createAction(server, scenario.publisher, {
      methods: ['call'],
    });

    const { body } = await postCompletion(scenario.user, action).expect(400);

    expect(body.error.fields).toHaveProperty('method');
  });
});

describe('the user', () => {
  test('needs a name', async () => {
    const user = await createUser(server, { displayName: null });

    const { body } = await postCompletion(user, scenario.action);

    expect(body.error.code).toBe('profile_incomplete');
  });

  test('suspension during the request refuses the write', async () => {
    const { status } = await signDuringUpdate(sql`
      UPDATE users SET suspended_at = ${server.clock.now()} WHERE id = ${scenario.user.id}`);

    expect(status).toBe(401);
  });
});

describe('the official', () => {
  test.each([
    ['of another state', 'call', { state: 'OH' }],
    ['of another district', 'call', { chamber: 'house', district: 3 }],
    ['who is inactive', 'call', { active: false }],
    ['without a phone', 'call', { phone: null }],
    ['without a handle', 'tweet', {}],
    ['without a website', 'email', {}],
    [
      'with an address',
      'email',
      { email: 'a@senate.test', website: 'https://senate.test/' },
    ],
  ])('%s is refused for %s', async (_, method, overrides) => {
    const official = await createOfficial(server, overrides);

    const { body } = await postCompletion(scenario.user, scenario.action, {
      method,
      officialId: official.id,
    }).expect(400);

    expect(body.error.fields).toHaveProperty('officialId');
  });

  test('of a chamber that the action leaves out is refused', async () => {
    const action = await createAction(server, scenario.publisher, {
      chamber: 'senate',
    });

    await postCompletion(scenario.user, action, {
      method: 'call',
      officialId: scenario.officials.raman.id,
    }).expect(400);
  });

  test('of another state is accepted as a specific target', async () => {
    const official = await createOfficial(server, { state: 'OH' });
    const action = await createAction(server, scenario.publisher, {
      targetMode: 'specific',
      targetOfficialIds: [official.id],
    });

    await postCompletion(scenario.user, action, {
      method: 'call',
      officialId: official.id,
    }).expect(201);
  });

  test('with only a website takes a self-reported email', async () => {
    const official = await createOfficial(server, {
      website: 'https://senate.test/',
    });

    const { body } = await postCompletion(scenario.user, scenario.action, {
      method: 'email',
      officialId: official.id,
    }).expect(201);

    expect(body.outcome).toBe('self_reported');
  });
});

test.each([
  ['id', { id: '7' }],
  ['method', { method: 'fax' }],
  ['visibility', { visibility: 'everyone' }],
  ['name', { name: '  ' }],
  ['name', { name: 'Sam\u0000' }],
  ['zip', { zip: '1000' }],
  ['occurredAt', { occurredAt: 'yesterday' }],
  ['officialId', { method: 'call' }],
  ['officialId', { method: 'call', officialId: randomUUID() }],
  ['outcome', { method: 'call', officialId: randomUUID(), outcome: 'sent' }],
])('a bad %s is named and counts nothing (%#)', async (field, overrides) => {
  const { user, action } = scenario;

  const { body } = await postCompletion(user, action, overrides).expect(400);

  expect(Object.keys(body.error.fields)).toEqual([field]);
  expect(await readCounters(server.database, action)).toEqual({
    completionCount: 0,
    signerCount: 0,
  });
});
