import { subDays } from 'date-fns/subDays';

import { seedDatabase } from '../../../dev/seed/index.js';
import { refreshSeed } from '../../../dev/seed/refresh.js';
import { withContext } from '../../../server/commands/commandContext.js';
import { sql } from '../../../server/platform/database.js';
import { createTestDatabase } from '../../support/databases.js';
import { startTestServer } from '../../support/testServer.js';
import { signInAsTestLogin } from './signInAsTestLogin.js';

const SEED_TIME = subDays(new Date(), 50);

let testDatabase;
let server;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  await withContext(testDatabase.url, async context => {
    await seedDatabase({ ...context, clock: { now: () => SEED_TIME } });
    await refreshSeed(context);
  });
  server = await startTestServer({ databaseUrl: testDatabase.url });
});
afterAll(async () => {
  await server.stop();
  await testDatabase.drop();
});

async function fetchItems(path) {
  const client = await signInAsTestLogin(server, 'citizen');
  const { body } = await client.get(path).expect(200);
  return body.items;
}

test('an action whose deadline had passed is the most active again', async () => {
  const [action] = await fetchItems('/v1/feeds/most-active');

  expect(action.title).toMatch(/lead pipe/);
  expect(action.hourlyRise).toBeGreaterThan(50);
});

test('past events are upcoming again', async () => {
  expect(await fetchItems('/v1/events?state=NY')).toHaveLength(3);
});

test("a test login's history keeps its times", async () => {
  const [latestEntry] = await fetchItems('/v1/me/history');

  expect(Date.parse(latestEntry.occurredAt)).toBeLessThan(SEED_TIME.getTime());
});

test('no completion is in the future or after its deadline', async () => {
  const violations = await server.database.query(sql`
    SELECT title FROM completions JOIN actions ON actions.id = action_id
    WHERE occurred_at > least(deadline, ${server.clock.now()})`);

  expect(violations).toEqual([]);
});
