import { randomUUID } from 'node:crypto';

import { sql } from '../../../server/platform/database.js';
import {
  createCompletion,
  postCompletion,
  readCounters,
} from '../../support/fixtures/completions.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

test('a call is returned under the id that the client chose', async () => {
  const { user, action, officials } = scenario;
  const call = {
    id: randomUUID(),
    method: 'call',
    officialId: officials.raman.id,
    outcome: 'voicemail',
    visibility: 'friends',
  };

  const { body } = await postCompletion(user, action, call).expect(201);

  expect(body).toEqual({
    ...call,
    userId: user.id,
    actionId: action.id,
    occurredAt: expect.any(String),
    createdAt: expect.any(String),
  });
});

test.each([
  ['tweet', 'self_reported'],
  ['donate', 'self_reported'],
  ['petition', 'done'],
])('the outcome of %s is %s whatever is sent', async (method, outcome) => {
  const { user, action, officials } = scenario;

  const { body } = await postCompletion(user, action, {
    method,
    officialId: officials.raman.id,
    outcome: 'sent',
  }).expect(201);

  expect(body.outcome).toBe(outcome);
});

test('a signature stores the trimmed name and a five-digit ZIP', async () => {
  const { body } = await postCompletion(scenario.user, scenario.action, {
    name: ' Nguyễn Văn An ',
    zip: '01223-1133',
  }).expect(201);

  expect(
    await server.database.queryOne(
      sql`SELECT signer_name, signer_zip FROM completions WHERE id = ${body.id}`,
    ),
  ).toEqual({ signerName: 'Nguyễn Văn An', signerZip: '01223' });
});

test('completionCount counts people and signerCount counts signatures', async () => {
  const { user, action, officials } = scenario;
  const call = { method: 'call', officialId: officials.okafor.id };
  await postCompletion(user, action).expect(201);
  await postCompletion(user, action, call).expect(201);
  await postCompletion(await createUser(server), action, {
    ...call,
    outcome: 'no_answer',
  }).expect(201);

  expect(await readCounters(server.database, action)).toEqual({
    completionCount: 2,
    signerCount: 1,
  });
});

test('a second signature under a new id is "Already done"', async () => {
  const { user, action } = scenario;
  await postCompletion(user, action).expect(201);

  const { body } = await postCompletion(user, action).expect(409);

  expect(body.error).toMatchObject({
    code: 'already_done',
    message: 'Already done',
  });
});

test('a retry returns the first result, even after the action closed', async () => {
  const { user, action } = scenario;
  const { body: first } = await postCompletion(user, action).expect(201);
  await server.database.query(
    sql`UPDATE actions SET state = 'closed' WHERE id = ${action.id}`,
  );

  await postCompletion(user, action, { id: first.id }).expect(201, first);
});

test("another user's id neither returns their result nor counts", async () => {
  const { user, action } = scenario;
  const { body: first } = await postCompletion(user, action).expect(201);

  await postCompletion(await createUser(server), action, {
    id: first.id,
  }).expect(409);

  expect(await readCounters(server.database, action)).toEqual({
    completionCount: 1,
    signerCount: 1,
  });
});

test('a failed letter does not block a new one', async () => {
  const { user, action, officials } = scenario;
  const fax = { method: 'fax', officialId: officials.okafor.id };
  await createCompletion(server, user, action, { ...fax, outcome: 'failed' });

  await expect(
    createCompletion(server, user, action, { ...fax, outcome: 'queued' }),
  ).resolves.toMatchObject({ outcome: 'queued' });
});
