import { randomUUID } from 'node:crypto';

import { measureLetter } from '@townbell/common/letters.js';

import { createAction } from '../../support/fixtures/actions.js';
import {
  LETTER_BODY,
  postLetter,
  queueLetter,
} from '../../support/fixtures/letters.js';
import { createOfficial } from '../../support/fixtures/officials.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer, startTestServer } from '../../support/testServer.js';
import { setUpScenario } from './scenario.js';

const server = setUpTestServer();
const scenario = setUpScenario(server);

function postTo(officials, overrides) {
  return postLetter(scenario.user, scenario.action, officials, overrides);
}

async function countCompletions() {
  const { body } = await scenario.user.get('/v1/me/history');
  return body.items.length;
}

test.each([
  ['a 10-character body', { body: 'Vote no!!!' }, 'body'],
  ['19 characters and padding', { body: `   ${'x'.repeat(19)}\n\n` }, 'body'],
  ['a body that leaves no room to sign', { body: 'x'.repeat(4990) }, 'body'],
  ['a NUL byte', { body: `${LETTER_BODY}\0` }, 'body'],
  ['a fax of 200 lines', { method: 'fax', body: 'x\n'.repeat(200) }, 'body'],
  [
    'a line break in the subject',
    { subject: 'Hi\r\nBcc: a@b.test' },
    'subject',
  ],
  ['a blank email subject', { subject: ' ' }, 'subject'],
  ['no recipient', { officialIds: [] }, 'officialIds'],
  ['an unknown official', { officialIds: [randomUUID()] }, 'officialIds'],
  ['a method that is not a letter', { method: 'call' }, 'method'],
])('%s is refused at its field and queues nothing', async (_, input, field) => {
  const response = await postTo(scenario.officials, input).expect(400);

  expect(Object.keys(response.body.error.fields)).toEqual([field]);
  expect(await countCompletions()).toBe(0);
});

test('a whole letter of exactly 5,000 characters is accepted', async () => {
  const { user, action, okafor } = scenario;
  const overhead = measureLetter('x', { user, officials: [okafor] }) - 1;

  const letter = await queueLetter(user, action, okafor, {
    body: '🌊'.repeat(5000 - overhead),
  });

  expect([...letter.body]).toHaveLength(5000);
});

test('a fax names the characters that it cannot print', async () => {
  const response = await postTo([scenario.okafor], {
    method: 'fax',
    body: `${LETTER_BODY} 👍🏽 水`,
  }).expect(400);

  expect(response.body.error.fields.body).toContain('“👍🏽” and “水”');
});

test("a fax names an unprintable character in the sender's name", async () => {
  scenario.user = await createUser(server, { displayName: 'Wei 王' });

  const response = await postTo([scenario.okafor], { method: 'fax' });

  expect(response.body.error.fields.displayName).toContain(
    '“王”. Change your name',
  );
});

test.each([
  ['is not a target', { state: 'OH', email: 'other@senate.test' }],
  ['has no email address', {}],
])('nothing is queued when one official %s', async (_, overrides) => {
  const otherOfficial = await createOfficial(server, overrides);

  await postTo([scenario.okafor, otherOfficial]).expect(400);

  expect(await countCompletions()).toBe(0);
});

test('nothing more is queued when one official already has the letter', async () => {
  await postTo([scenario.raman]).expect(201);

  const response = await postTo([scenario.okafor, scenario.raman]);

  expect(response.body.error.code).toBe('already_done');
  expect(await countCompletions()).toBe(1);
});

test('concurrent requests with one id return the same letters', async () => {
  const id = randomUUID();

  const responses = await Promise.all(
    [1, 2, 3].map(() => postTo(scenario.officials, { id }).expect(201)),
  );

  const letters = responses.flatMap(response => response.body.items);
  expect(letters).toHaveLength(9);
  expect(new Set(letters.map(letter => letter.id)).size).toBe(3);
});

test.each([
  ['closed', { state: 'closed' }, 'action_closed'],
  ['past its deadline', { deadline: new Date(0) }, 'action_closed'],
  ['a draft', { state: 'draft' }, 'not_found'],
  ['calls only', { methods: ['call'] }, 'invalid_input'],
])('an action that is %s takes no letter', async (_, overrides, code) => {
  scenario.action = await createAction(server, scenario.publisher, overrides);

  const response = await postTo([scenario.okafor]);

  expect(response.body.error.code).toBe(code);
});

test.each(['displayName', 'zip'])('a letter requires %s', async field => {
  scenario.user = await createUser(server, { [field]: null });

  const { body } = await postTo([scenario.okafor]);

  expect(body.error.code).toBe('profile_incomplete');
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('a fax is refused when FAX_ADDRESS is not set', async () => {
  const serverWithoutFax = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: { FAX_ADDRESS: '' },
  });
  scenario.user = await createUser(serverWithoutFax);

  const response = await postTo([scenario.okafor], { method: 'fax' });

  await serverWithoutFax.stop();
  expect(Object.keys(response.body.error.fields)).toEqual(['method']);
});

test('only its sender can read or retry a letter', async () => {
  const { user, action, okafor, publisher } = scenario;
  const { completionId } = await queueLetter(user, action, okafor);
  const path = `/v1/completions/${completionId}/letter`;

  await publisher.editor.get(path).expect(404);
  await publisher.editor.post(`${path}/retry`).expect(404);
});
