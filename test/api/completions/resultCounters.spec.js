import { DAY_MS, HOUR_MS, MINUTE_MS } from '@townbell/common/constants.js';
import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import {
  createCompletion,
  postCompletion,
} from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const PAUSES_MS = [
  0,
  MINUTE_MS,
  7 * MINUTE_MS,
  5 * HOUR_MS,
  DAY_MS,
  16 * DAY_MS,
];

const server = setUpTestServer();
const scenario = setUpScenario(server);

async function getResults(action = scenario.action) {
  const { body } = await scenario.publisher.editor
    .get(`/v1/actions/${action.id}/results`)
    .expect(200);
  return body;
}

function postCall(outcome) {
  const { user, action, officials } = scenario;
  return postCompletion(user, action, {
    method: 'call',
    officialId: officials.okafor.id,
    outcome,
  }).expect(201);
}

test("a redial replaces its call's outcome in the totals", async () => {
  await postCall('no_answer');
  await postCall('done');

  expect((await getResults()).counts).toEqual([
    { method: 'call', outcome: 'done', count: 1 },
  ]);
});

test('deleting an account leaves the totals and the series unchanged', async () => {
  await postCall('voicemail');

  await scenario.user.delete('/v1/me').expect(204);

  expect(await getResults()).toMatchObject({
    counts: [{ method: 'call', outcome: 'voicemail', count: 1 }],
    series: [{ completionCount: 0 }, { completionCount: 1 }],
  });
});

test('consecutive completions share one stripe of each total', async () => {
  const { action } = scenario;
  for (let index = 0; index < 3; index += 1) {
    await postCompletion(await createUser(server), action).expect(201);
  }

  const stripes = await server.database.query(sql`
    SELECT completion_count AS count FROM outcome_counters WHERE action_id = ${action.id}
    UNION ALL
    SELECT participant_count FROM minute_counters WHERE action_id = ${action.id}`);
  expect(stripes).toEqual([{ count: 3 }, { count: 3 }]);
});

test('a completion is counted while another transaction locks every stripe', async () => {
  const { user, action } = scenario;
  await postCompletion(await createUser(server), action).expect(201);

  await server.database.runTransaction(async transaction => {
    await transaction.query(
      sql`SELECT FROM outcome_counters, minute_counters FOR UPDATE`,
    );
    await postCompletion(user, action).expect(201);
  });

  const { counts, series } = await getResults();
  expect(counts).toEqual([{ method: 'petition', outcome: 'done', count: 2 }]);
  expect(series.at(-1).completionCount).toBe(2);
});

test('each point of the series counts the people who acted before it', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...PAUSES_MS), { minLength: 1, maxLength: 6 }),
    async pausesMs => {
      const action = await createAction(server, scenario.publisher);
      const completionTimes = [];
      for (const pauseMs of pausesMs) {
        const user = await createUser(server);
        const { createdAt } = await createCompletion(server, user, action);
        completionTimes.push(createdAt);
        server.clock.advance(pauseMs);
      }
      // The last point includes its own instant, unlike the others.
      server.clock.advance(1);

      const { series } = await getResults(action);

      const countBefore = at =>
        completionTimes.filter(time => time < new Date(at)).length;
      expect(series.map(point => point.completionCount)).toEqual(
        series.map(point => countBefore(point.at)),
      );
    },
  );

  await fc.assert(property, { numRuns: 40 });
});
