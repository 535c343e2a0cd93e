import { eraseCompletionData } from '../../../server/completions/erasure.js';
import { sql } from '../../../server/platform/database.js';
import {
  postCompletion,
  recountCompletions,
} from '../../support/fixtures/completions.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

beforeEach(async () => {
  const { user, action } = scenario;
  await postCompletion(user, action).expect(201);
  await postCompletion(user, action, { method: 'donate' }).expect(201);
  await server.database.runTransaction(transaction =>
    eraseCompletionData(server.context, transaction, user.id),
  );
});

test('erased rows hold no user, signature or audience', async () => {
  const rows = await server.database.query(sql`
    SELECT DISTINCT visibility, num_nonnulls(
      completions.user_id, participants.user_id, signer_name, signer_zip,
      completions.friends_shown_at, completions.public_shown_at) AS personal_value_count
    FROM completions JOIN participants ON participants.id = participant_id
    WHERE completions.action_id = ${scenario.action.id}`);

  expect(rows).toEqual([{ visibility: 'private', personalValueCount: 0 }]);
});

test('a recount after erasure gives the same counts', async () => {
  expect(await recountCompletions(server.database, scenario.action)).toEqual({
    completionCount: 1,
    signerCount: 1,
  });
});
