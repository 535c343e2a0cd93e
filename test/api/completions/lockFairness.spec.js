import { lockActiveUser } from '../../../server/accounts/users.js';
import { removeAction } from '../../../server/actions/lifecycle.js';
import { insertCompletion } from '../../../server/completions/completionWrites.js';
import { sql } from '../../../server/platform/database.js';
import {
  buildCompletionInput,
  postCompletion,
} from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

const CHANGES = {
  close: ({ publisher, action }) =>
    publisher.editor.post(`/v1/actions/${action.id}/close`).expect(200),
  edit: ({ publisher, action }) =>
    publisher.editor
      .patch(`/v1/actions/${action.id}`, { title: 'The vote is tonight' })
      .expect(200),
  removal: ({ action }) =>
    server.database.runTransaction(transaction =>
      removeAction(server.context, transaction, action.id),
    ),
};

async function countBlockedStatements() {
  const { count } = await server.database.queryOne(sql`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return count;
}

/** Runs `callback` while a signature's transaction holds its locks. */
function runDuringCompletion({ user, action }, callback) {
  return server.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, user.id);
    await insertCompletion(server.context, transaction, {
      ...buildCompletionInput({ outcome: 'done' }),
      userId: user.id,
      actionId: action.id,
    });
    return callback();
  });
}

test.each([
  ['close', 409],
  ['edit', 201],
  ['removal', 404],
])(
  'a later completion queues behind a waiting %s, then gets %i',
  async (changeName, expectedStatus) => {
    const laterUser = await createUser(server);
    let change;
    let laterStatus;

    const statusWhileChangeWaited = await runDuringCompletion(
      scenario,
      async () => {
        // Promise.resolve starts a supertest request.
        change = Promise.resolve(CHANGES[changeName](scenario));
        await waitUntil(async () => (await countBlockedStatements()) === 1);
        postCompletion(laterUser, scenario.action).then(({ status }) => {
          laterStatus = status;
        });
        await waitUntil(
          async () => laterStatus || (await countBlockedStatements()) === 2,
        );
        return laterStatus;
      },
    );
    await change;

    expect(statusWhileChangeWaited).toBeUndefined();
    expect(await waitUntil(() => laterStatus)).toBe(expectedStatus);
  },
);
