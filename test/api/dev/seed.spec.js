import { METHODS } from '@townbell/common/constants.js';

import { seedDatabase } from '../../../dev/seed/index.js';
import { requirePublishable } from '../../../server/actions/publishChecks.js';
import { sql } from '../../../server/platform/database.js';
import { setUpTestServer } from '../../support/testServer.js';
import { signInAsTestLogin } from './signInAsTestLogin.js';

const server = setUpTestServer();

beforeAll(() => seedDatabase(server.context));

async function fetchItems(role, path) {
  const client = await signInAsTestLogin(server, role);
  const { body } = await client.get(path).expect(200);
  return body.items;
}

test.each([
  [
    'action counters equal a recount',
    sql`
      SELECT title FROM actions
      LEFT JOIN action_counters ON action_id = id
      GROUP BY id
      HAVING (coalesce(sum(completion_count), 0), coalesce(sum(signer_count), 0)) <> (
        SELECT count(DISTINCT user_id), count(*) FILTER (WHERE method = 'petition')
        FROM completions WHERE action_id = actions.id)`,
  ],
  [
    'follower counts equal a recount',
    sql`
      SELECT name FROM publishers
      WHERE follower_count <> (SELECT count(*) FROM follows WHERE publisher_id = id)`,
  ],
  [
    'RSVP counts equal a recount',
    sql`
      SELECT title FROM events
      WHERE (going_count, maybe_count, waitlist_count) <> (
        SELECT count(*) FILTER (WHERE status = 'going'), count(*) FILTER (WHERE status = 'maybe'),
          count(*) FILTER (WHERE status = 'waitlist')
        FROM rsvps WHERE event_id = events.id)`,
  ],
  [
    'no official has a real identifier or contact',
    sql`
      SELECT name FROM officials
      WHERE bioguide_id IS NOT NULL OR email NOT LIKE '%.test'
        OR phone NOT LIKE '%55501__' OR fax_number NOT LIKE '%55501__'`,
  ],
  ['no job is queued', sql`SELECT task_identifier FROM graphile_worker.jobs`],
])('%s', async (_, selectViolations) => {
  expect(await server.database.query(selectViolations)).toEqual([]);
});

test('every seat has an official', async () => {
  const seatCounts = await server.database.queryOne(sql`
    SELECT count(*) FILTER (WHERE chamber = 'senate') AS senate,
      count(DISTINCT (state, district)) FILTER (WHERE chamber = 'house') AS house
    FROM officials`);

  expect(seatCounts).toEqual({ senate: 100, house: 441 });
});

test('open and draft actions pass the checks for publishing', async () => {
  const actions = await server.database.query(
    sql`SELECT * FROM actions WHERE state IN ('draft', 'published')`,
  );

  expect(actions).not.toEqual([]);
  for (const action of actions) {
    await expect(
      requirePublishable(server.context, action),
    ).resolves.toBeUndefined();
  }
});

test("the citizen's For You feed offers every method", async () => {
  const actions = await fetchItems('citizen', '/v1/feeds/for-you');

  expect(new Set(actions.flatMap(action => action.methods))).toEqual(
    new Set(METHODS),
  );
});

test('the most active action has risen in the last hour', async () => {
  const [action] = await fetchItems('citizen', '/v1/feeds/most-active');

  expect(action.hourlyRise).toBeGreaterThan(50);
});

test.each([
  ['citizen', '/v1/feeds/community'],
  ['citizen', '/v1/feeds/friends'],
  ['citizen', '/v1/friend-requests/incoming'],
  ['citizen', '/v1/me/history'],
  ['citizen', '/v1/events?state=NY'],
  ['editor', '/v1/me/publishers'],
  ['admin', '/v1/admin/publishers'],
  ['admin', '/v1/admin/reports'],
])('the %s login finds rows at %s', async (role, path) => {
  expect((await fetchItems(role, path)).length).toBeGreaterThan(0);
});
