import { CALL_OUTCOMES } from '@townbell/common/calls.js';
import fc from 'fast-check';

import { sql } from '../../../server/platform/database.js';
import { createApiClient } from '../../support/apiClient.js';
import { createAction } from '../../support/fixtures/actions.js';
import {
  buildCompletionInput,
  postCompletion,
  readCounters,
  recountCompletions,
} from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer, startTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const USER_COUNT = 3;
const ACTION_COUNT = 2;
const INTENT_COUNT = 14;
const CALL_TIMES = ['2025-07-08T16:00:00.000Z', '2025-07-09T16:00:00.000Z'];

// An intent is one client id. Equal intents are duplicates, an intent sent
// twice is a retry, and the requests of one round race each other.
const intentsArbitrary = fc.array(
  fc.record({
    userIndex: fc.nat(USER_COUNT - 1),
    actionIndex: fc.nat(ACTION_COUNT - 1),
    method: fc.constantFrom('call', 'call', 'petition', 'tweet', 'donate'),
    outcome: fc.constantFrom(...CALL_OUTCOMES),
    occurredAt: fc.constantFrom(...CALL_TIMES),
  }),
  { minLength: INTENT_COUNT, maxLength: INTENT_COUNT },
);
const roundsArbitrary = fc.array(
  fc.array(
    fc.record({
      intentIndex: fc.nat(INTENT_COUNT - 1),
      serverIndex: fc.nat(1),
    }),
    { minLength: 1, maxLength: 20, size: 'max' },
  ),
  { minLength: 1, maxLength: 3 },
);

const server = setUpTestServer();
const scenario = setUpScenario(server);

function createMany(count, createOne) {
  return Promise.all(Array.from({ length: count }, createOne));
}

function countDistinct(items, getKey) {
  return new Set(items.map(getKey)).size;
}

function getDuplicateKey({ userId, method, occurredAt }) {
  const callTime = method === 'call' ? new Date(occurredAt).getTime() : '';
  return `${userId} ${method} ${callTime}`;
}

/** Returns, sorted, one line per row that should exist, with a call's best outcome. */
function describeRows(completions) {
  const ranksByKey = new Map();
  for (const completion of completions) {
    const key = getDuplicateKey(completion);
    const rank =
      completion.method === 'call'
        ? CALL_OUTCOMES.indexOf(completion.outcome)
        : 0;
    ranksByKey.set(key, Math.max(rank, ranksByKey.get(key) ?? 0));
  }
  return [...ranksByKey].map(([key, rank]) => `${key} ${rank}`).sort();
}

async function expectExactOutcomeTotals(action) {
  const expectedCounts = await server.database.query(sql`
    SELECT method, outcome, count(*) FROM completions WHERE action_id = ${action.id}
    GROUP BY method, outcome ORDER BY method, outcome`);
  const { body: results } = await scenario.publisher.editor.get(
    `/v1/actions/${action.id}/results`,
  );

  expect(results.counts).toEqual(expectedCounts);
}

async function expectExactState(action, sentCompletions) {
  const { database } = server;
  const signatures = sentCompletions.filter(sent => sent.method === 'petition');
  const expectedCounts = {
    completionCount: countDistinct(sentCompletions, sent => sent.userId),
    signerCount: countDistinct(signatures, sent => sent.userId),
  };
  const rows = await database.query(
    sql`SELECT * FROM completions WHERE action_id = ${action.id}`,
  );

  expect(await readCounters(database, action)).toEqual(expectedCounts);
  expect(await recountCompletions(database, action)).toEqual(expectedCounts);
  expect(rows).toHaveLength(countDistinct(sentCompletions, getDuplicateKey));
  expect(describeRows(rows)).toEqual(describeRows(sentCompletions));
}

async function runRounds(serverUrls, intents, rounds) {
  const users = await createMany(USER_COUNT, () => createUser(server));
  const actions = await createMany(ACTION_COUNT, () =>
    createAction(server, scenario.publisher, { publishedAt: CALL_TIMES[0] }),
  );
  const requests = intents.map(({ userIndex, actionIndex, ...fields }) => ({
    user: users[userIndex],
    action: actions[actionIndex],
    input: buildCompletionInput({
      ...fields,
      officialId: scenario.officials.okafor.id,
    }),
  }));
  const sentCompletions = [];

  async function sendRequest({ intentIndex, serverIndex }) {
    const { user, action, input } = requests[intentIndex];
    const client = createApiClient(serverUrls[serverIndex], user.token);
    const { status, body } = await postCompletion(client, action, input);
    expect([201, 'already_done']).toContain(body.error?.code ?? status);
    sentCompletions.push({ ...input, userId: user.id, actionId: action.id });
  }

  for (const round of rounds) {
    await Promise.all(round.map(sendRequest));
  }
  for (const action of actions) {
    await expectExactState(
      action,
      sentCompletions.filter(sent => sent.actionId === action.id),
    );
    await expectExactOutcomeTotals(action);
  }
}

test('any order of retries, duplicates and races on two servers leaves exact counts', async () => {
  const secondServer = await startTestServer({
    databaseUrl: server.databaseUrl,
  });
  try {
    await fc.assert(
      fc.asyncProperty(intentsArbitrary, roundsArbitrary, (intents, rounds) =>
        runRounds([server.url, secondServer.url], intents, rounds),
      ),
      { numRuns: 40 },
    );
  } finally {
    await secondServer.stop();
  }
});
