import { HOUR_MS } from '@townbell/common/constants.js';

import { setCompletionOutcomes } from '../../../server/completions/completionWrites.js';
import { sql } from '../../../server/platform/database.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

function createOwnCompletion(overrides) {
  return createCompletion(server, scenario.user, scenario.action, overrides);
}

function changeVisibility(completion, visibility, user = scenario.user) {
  return user.patch(`/v1/completions/${completion.id}`, { visibility });
}

function readShownTimes(completion) {
  return server.database.queryOne(
    sql`SELECT friends_shown_at, public_shown_at FROM completions WHERE id = ${completion.id}`,
  );
}

test('the owner changes the visibility', async () => {
  const completion = await createOwnCompletion();

  const { body } = await changeVisibility(completion, 'private').expect(200);

  expect(body).toMatchObject({ id: completion.id, visibility: 'private' });
});

test('another user cannot change it', async () => {
  const completion = await createOwnCompletion({ visibility: 'private' });

  await changeVisibility(completion, 'public', await createUser(server)).expect(
    404,
  );
});

test('a private completion is shown to no audience', async () => {
  const completion = await createOwnCompletion({ visibility: 'private' });

  expect(await readShownTimes(completion)).toEqual({
    friendsShownAt: null,
    publicShownAt: null,
  });
});

test('widening dates the row for the new audience only', async () => {
  const completion = await createOwnCompletion({ visibility: 'friends' });
  server.clock.advance(HOUR_MS);

  await changeVisibility(completion, 'public').expect(200);

  const { friendsShownAt, publicShownAt } = await readShownTimes(completion);
  expect(friendsShownAt).toEqual(completion.createdAt);
  expect(publicShownAt - completion.createdAt).toBeGreaterThanOrEqual(HOUR_MS);
});

test('narrowing and widening again keeps the first times', async () => {
  const completion = await createOwnCompletion();
  await changeVisibility(completion, 'private').expect(200);
  server.clock.advance(HOUR_MS);

  await changeVisibility(completion, 'public').expect(200);

  expect(await readShownTimes(completion)).toEqual({
    friendsShownAt: completion.createdAt,
    publicShownAt: completion.createdAt,
  });
});

test.each([
  ['sent', expect.anything()],
  ['failed', null],
])(
  'a queued letter that becomes %s is shown only if sent',
  async (outcome, shownAt) => {
    const letter = await createOwnCompletion({
      method: 'fax',
      officialId: scenario.officials.okafor.id,
      outcome: 'queued',
    });

    await server.database.runTransaction(transaction =>
      setCompletionOutcomes(server.context, transaction, [letter.id], outcome),
    );

    expect(await readShownTimes(letter)).toEqual({
      friendsShownAt: shownAt,
      publicShownAt: shownAt,
    });
  },
);
