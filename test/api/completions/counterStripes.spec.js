import { sql } from '../../../server/platform/database.js';
import {
  postCompletion,
  readCounters,
} from '../../support/fixtures/completions.js';
import { insertRow } from '../../support/fixtures/insertRow.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

test('consecutive completions share one stripe', async () => {
  for (let index = 0; index < 5; index += 1) {
    await postCompletion(await createUser(server), scenario.action).expect(201);
  }

  const stripes = await server.database.query(sql`
    SELECT completion_count FROM action_counters WHERE action_id = ${scenario.action.id}`);
  expect(stripes).toEqual([{ completionCount: 5 }]);
});

test('a completion is counted while another transaction locks a stripe', async () => {
  const { user, action } = scenario;
  for (const stripe of [0, 1]) {
    await insertRow(server.database, 'action_counters', {
      actionId: action.id,
      stripe,
    });
  }

  await server.database.runTransaction(async transaction => {
    await transaction.query(sql`
      SELECT FROM action_counters WHERE action_id = ${action.id} AND stripe = 0 FOR UPDATE`);
    await postCompletion(user, action).expect(201);
  });

  expect(await readCounters(server.database, action)).toEqual({
    completionCount: 1,
    signerCount: 1,
  });
});
