// Calls that start in the same tick always share a batch; HTTP requests only sometimes do.
import { randomUUID } from 'node:crypto';

import { createSessionFinder } from '../../../server/accounts/sessions.js';
import { lockActiveUser } from '../../../server/accounts/users.js';
import { createCompletionRecorder } from '../../../server/completions/recorder.js';
import { sql } from '../../../server/platform/database.js';
import { createAction } from '../../support/fixtures/actions.js';
import { buildCompletionInput } from '../../support/fixtures/completions.js';
import { createPublisher } from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { EDGE_CASE_STRINGS, STALE_CURSORS } from './arbitraries.js';

const CHECK_VIOLATION = '23514';

const server = setUpTestServer();
let user;
let otherUser;
let action;
let recordCompletion;

beforeEach(async () => {
  user = await createUser(server);
  otherUser = await createUser(server);
  action = await createAction(server, await createPublisher(server));
  recordCompletion = createCompletionRecorder(server.context);
});

function signPetition(signer, { actionId = action.id, ...overrides } = {}) {
  const input = buildCompletionInput(overrides);
  return recordCompletion({ user: signer, actionId, input });
}

test('malformed tokens neither fail nor receive the session in their batch', async () => {
  const findSession = createSessionFinder(server.context);

  const [session, ...otherSessions] = await Promise.all(
    [user.token, ...EDGE_CASE_STRINGS].map(token => findSession(token)),
  );

  expect(session.user.id).toBe(user.id);
  expect(otherSessions).toEqual(EDGE_CASE_STRINGS.map(() => null));
});

test('a refused completion does not fail the other in its batch', async () => {
  const results = await Promise.allSettled([
    signPetition(otherUser, { actionId: randomUUID() }),
    signPetition(user),
  ]);

  expect(results).toMatchObject([
    { reason: { code: 'not_found' } },
    { value: { userId: user.id } },
  ]);
});

test('a completion that PostgreSQL rejects does not fail the other in its batch', async () => {
  await server.database.query(
    sql`ALTER TABLE completions ADD CHECK (signer_name <> 'Rejected name')`,
  );

  const results = await Promise.allSettled([
    signPetition(otherUser, { name: 'Rejected name' }),
    signPetition(user),
  ]);

  expect(results).toMatchObject([
    { reason: { code: CHECK_VIOLATION } },
    { value: { userId: user.id } },
  ]);
});

test("a repeated id in one batch does not return the other user's completion", async () => {
  const id = randomUUID();

  const results = await Promise.allSettled([
    signPetition(otherUser, { id }),
    signPetition(user, { id }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'already_done' } },
  ]);
});

test('a locked user does not block the other completion in their batch', async () => {
  let blockedCompletion;

  const completion = await server.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, otherUser.id);
    blockedCompletion = signPetition(otherUser);
    return signPetition(user);
  });
  await blockedCompletion;

  expect(completion.userId).toBe(user.id);
});

test.each(['for-you', 'friends', 'community'])(
  'stale cursors do not fail simultaneous requests for the %s feed',
  async feed => {
    const path = `/v1/feeds/${feed}?limit=5`;

    const responsePairs = await Promise.all(
      STALE_CURSORS.map(cursor =>
        Promise.all([user.get(path), otherUser.get(path).query({ cursor })]),
      ),
    );

    expect(responsePairs.map(([response]) => response.status)).toEqual(
      STALE_CURSORS.map(() => 200),
    );
  },
);
