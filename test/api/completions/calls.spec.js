import { randomUUID } from 'node:crypto';

import { createAction } from '../../support/fixtures/actions.js';
import { postCompletion } from '../../support/fixtures/completions.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './setUpScenario.js';

const PUBLISHED_AT = '2025-07-01T12:00:00.000Z';
const NOON_IN_WASHINGTON = '2025-07-08T12:00:00-04:00';

const server = setUpTestServer();
const scenario = setUpScenario(server);

let action;
beforeEach(async () => {
  action = await createAction(server, scenario.publisher, {
    publishedAt: PUBLISHED_AT,
  });
});

function postCall(overrides) {
  return postCompletion(scenario.user, action, {
    method: 'call',
    officialId: scenario.officials.okafor.id,
    occurredAt: NOON_IN_WASHINGTON,
    ...overrides,
  });
}

test.each([
  ['2025-07-08T23:59:59-04:00', 409],
  ['2025-07-09T00:00:00-04:00', 201],
])('after a call at noon, one at %s gives %i', async (occurredAt, status) => {
  await postCall().expect(201);

  await postCall({ occurredAt }).expect(status);
});

test.each([
  ['no_answer', 'voicemail'],
  ['no_answer', 'done'],
  ['voicemail', 'done'],
])('a redial improves %s to %s in one row', async (firstOutcome, outcome) => {
  const { body: first } = await postCall({ outcome: firstOutcome });

  await postCall({ outcome }).expect(201, { ...first, outcome });
});

test.each([
  ['no_answer', 'no_answer'],
  ['voicemail', 'no_answer'],
  ['done', 'voicemail'],
])(
  'after %s, a redial with %s is already done',
  async (firstOutcome, outcome) => {
    await postCall({ outcome: firstOutcome }).expect(201);

    const { body } = await postCall({ outcome });

    expect(body.error.code).toBe('already_done');
  },
);

test('a retried redial returns its first result', async () => {
  const redial = { id: randomUUID(), outcome: 'done' };
  await postCall({ outcome: 'no_answer' }).expect(201);
  const { body } = await postCall(redial).expect(201);

  await postCall(redial).expect(201, body);
});

test('a time before publication is clamped to publication', async () => {
  const { body } = await postCall({ occurredAt: '2001-01-01T00:00:00Z' });

  expect(body.occurredAt).toBe(PUBLISHED_AT);
});

test('a time in the future is clamped to now', async () => {
  const { body } = await postCall({
    occurredAt: '2999-01-01T00:00:00Z',
  }).expect(201);

  expect(body.occurredAt).toBe(body.createdAt);
});

test("a redial's id changes the visibility of the call that it improved", async () => {
  const redial = { id: randomUUID(), outcome: 'done' };
  const { body: first } = await postCall({ outcome: 'no_answer' });
  await postCall(redial).expect(201);

  const { body } = await scenario.user.patch(`/v1/completions/${redial.id}`, {
    visibility: 'private',
  });

  expect(body).toMatchObject({ id: first.id, visibility: 'private' });
});
