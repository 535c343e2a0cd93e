import { DAY_MS, MINUTE_MS } from '@townbell/common/constants.js';
import { parse } from 'csv-parse/sync';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from '../letters/scenario.js';

const REFRESH_MS = 5 * MINUTE_MS;

const server = setUpTestServer();
const scenario = setUpScenario(server);

function advanceToNextRefresh() {
  server.clock.advance(REFRESH_MS - (server.clock.now() % REFRESH_MS));
}

beforeEach(advanceToNextRefresh);

/** Adds one completion for each of `personCount` new users; a call by default. */
async function addPeople(personCount, overrides) {
  for (let index = 0; index < personCount; index += 1) {
    await createCompletion(server, await createUser(server), scenario.action, {
      method: 'call',
      officialId: scenario.okafor.id,
      ...overrides,
    });
  }
}

function requestResults(extension = '') {
  const { publisher, action } = scenario;
  return publisher.editor
    .get(`/v1/actions/${action.id}/results${extension}`)
    .expect(200);
}

async function getResults() {
  return (await requestResults()).body;
}

async function getCsvRecords() {
  return parse((await requestResults('.csv')).text, {
    bom: true,
    columns: true,
  });
}

test.each(['results', 'results.csv'])(
  "another publisher's editor cannot read %s",
  async resource => {
    const { editor } = await createPublisher(server);

    await editor
      .get(`/v1/actions/${scenario.action.id}/${resource}`)
      .expect(403);
  },
);

test('totals are split by method and outcome at once', async () => {
  await addPeople(2, { outcome: 'voicemail' });
  await addPeople(1, { method: 'petition', officialId: null });

  expect(await getResults()).toMatchObject({
    completionCount: 3,
    signerCount: 1,
    counts: [
      { method: 'call', outcome: 'voicemail', count: 2 },
      { method: 'petition', outcome: 'done', count: 1 },
    ],
  });
});

test('an official is listed from five people on', async () => {
  await addPeople(5);
  await addPeople(4, { officialId: scenario.raman.id });
  advanceToNextRefresh();

  const { officials } = await getResults();

  expect(officials).toMatchObject([{ name: 'Dana Okafor', peopleCount: 5 }]);
});

test('one person who calls on five days does not list an official', async () => {
  for (let day = 0; day < 5; day += 1) {
    await createCompletion(server, scenario.user, scenario.action, {
      method: 'call',
      officialId: scenario.okafor.id,
    });
    server.clock.advance(2 * DAY_MS);
  }

  expect((await getResults()).officials).toEqual([]);
});

test("a method used by fewer than five people is left out of an official's figures", async () => {
  await addPeople(5);
  await addPeople(1, { method: 'tweet' });
  advanceToNextRefresh();

  const { officials } = await getResults();

  expect(officials[0].peopleCountByMethod).toEqual({ call: 5 });
});

test("an official's figure changes only at the next refresh", async () => {
  await addPeople(5);
  advanceToNextRefresh();
  await addPeople(1);

  const before = await getResults();
  advanceToNextRefresh();
  const after = await getResults();

  expect(before.officials[0].peopleCount).toBe(5);
  expect(after.officials[0].peopleCount).toBe(6);
});

test('the series is a running total with a point for quiet intervals', async () => {
  scenario.action = await createAction(server, scenario.publisher);
  await addPeople(2);
  server.clock.advance(2 * MINUTE_MS);
  await addPeople(1);

  const { series } = await getResults();

  expect(series.map(point => point.completionCount)).toEqual([0, 2, 2, 3]);
});

test('the series of an old action has at most 61 points', async () => {
  scenario.action = await createAction(server, scenario.publisher, {
    publishedAt: new Date(server.clock.now() - 900 * DAY_MS),
  });

  expect((await getResults()).series.length).toBeLessThanOrEqual(61);
});

test("field case: a closed petition's results agree with its detail", async () => {
  const { action, user } = scenario;
  await addPeople(2, { method: 'petition', officialId: null });
  await server.database.query(
    sql`UPDATE actions SET state = 'closed' WHERE id = ${action.id}`,
  );
  const expected = { state: 'closed', completionCount: 2, signerCount: 2 };

  expect(await getResults()).toMatchObject(expected);
  expect((await user.get(`/v1/actions/${action.id}`)).body).toMatchObject(
    expected,
  );
});

test('the CSV labels each total', async () => {
  await addPeople(2, { outcome: 'no_answer' });

  expect(await getCsvRecords()).toContainEqual(
    expect.objectContaining({
      Method: 'Calls',
      Outcome: 'No answer',
      Count: '2',
    }),
  );
});

test.each(['=SUM(1,"2")', '+1', '-1', '@A1'])(
  'the title %s is not a formula in the CSV',
  async title => {
    scenario.action = await createAction(server, scenario.publisher, { title });

    const [record] = await getCsvRecords();

    expect(record.Action).toBe(`'${title}`);
  },
);
