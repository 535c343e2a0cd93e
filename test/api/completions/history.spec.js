import { sql } from '../../../server/platform/database.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from '../letters/scenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

function logCall(official, overrides) {
  return createCompletion(server, scenario.user, scenario.action, {
    method: 'call',
    officialId: official.id,
    ...overrides,
  });
}

async function getHistory(query = '') {
  const response = await scenario.user
    .get(`/v1/me/history${query}`)
    .expect(200);
  return response.body;
}

test('history shows a private call with its action and official', async () => {
  await logCall(scenario.raman, {
    outcome: 'voicemail',
    visibility: 'private',
  });

  const { items } = await getHistory();

  expect(items).toMatchObject([
    {
      method: 'call',
      outcome: 'voicemail',
      action: {
        title: scenario.action.title,
        publisherName: 'Clean Water Now',
      },
      official: { name: 'Priya Raman', chamber: 'house' },
    },
  ]);
});

test("history leaves out other people's completions", async () => {
  await createCompletion(server, await createUser(server), scenario.action);

  expect(await getHistory()).toEqual({
    items: [],
    nextCursor: null,
    counts: [],
  });
});

test('pages list each completion once when their times are equal', async () => {
  const occurredAt = server.clock.now();
  const calls = await Promise.all(
    scenario.officials.map(official => logCall(official, { occurredAt })),
  );

  const firstPage = await getHistory('?limit=2');
  const lastPage = await getHistory(`?limit=2&cursor=${firstPage.nextCursor}`);

  expect(
    [...firstPage.items, ...lastPage.items].map(({ id }) => id).sort(),
  ).toEqual(calls.map(({ id }) => id).sort());
});

test('counts cover the whole history, not one page', async () => {
  await logCall(scenario.okafor, { outcome: 'voicemail' });
  await logCall(scenario.marchetti, { outcome: 'voicemail' });
  await logCall(scenario.raman, { outcome: 'no_answer' });

  const { counts } = await getHistory('?limit=1');

  expect(counts).toEqual([
    { method: 'call', outcome: 'no_answer', count: 1 },
    { method: 'call', outcome: 'voicemail', count: 2 },
  ]);
});

test('the title of a removed action is withheld', async () => {
  await logCall(scenario.okafor);
  await server.database.query(
    sql`UPDATE actions SET state = 'removed' WHERE id = ${scenario.action.id}`,
  );

  const { items } = await getHistory();

  expect(items).toMatchObject([{ action: null }]);
});
