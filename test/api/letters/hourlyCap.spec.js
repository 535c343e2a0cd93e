import { MINUTE_MS } from '@townbell/common/constants.js';

import { createAction } from '../../support/fixtures/actions.js';
import { postLetter } from '../../support/fixtures/letters.js';
import { createRecordingMessageSender } from '../../support/standIns/messageSender.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './scenario.js';

const server = setUpTestServer({
  messageSender: createRecordingMessageSender(),
});
const scenario = setUpScenario(server);

async function postToNewAction(recipientCount, overrides) {
  const action = await createAction(server, scenario.publisher);
  const officials = scenario.officials.slice(0, recipientCount);
  return postLetter(scenario.user, action, officials, overrides);
}

async function queueNineLetters() {
  await postToNewAction(3);
  await postToNewAction(3, { method: 'fax' });
  await postToNewAction(3);
}

test('exactly 10 of 25 simultaneous letters are accepted', async () => {
  const responses = await Promise.all(
    Array.from({ length: 25 }, () => postToNewAction(1)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    ...Array(10).fill(201),
    ...Array(15).fill(429),
  ]);
});

test('the cap counts each recipient across email and fax', async () => {
  await queueNineLetters();

  const response = await postToNewAction(2);

  expect(response.body.error).toMatchObject({
    code: 'letter_limit',
    message:
      'You can send 10 letters an hour. Choose 1 official now, or send to all 2 in 60 minutes.',
  });
});

test('the refusal says when sending resumes', async () => {
  await postToNewAction(1);
  await server.advanceTime(40 * MINUTE_MS);
  await queueNineLetters();

  const response = await postToNewAction(1);

  expect(response.body.error.message).toContain('Try again in 20 minutes.');
});

test('only letters older than an hour leave the count', async () => {
  await postToNewAction(1);
  await server.advanceTime(40 * MINUTE_MS);
  await queueNineLetters();
  await server.advanceTime(20 * MINUTE_MS);

  const responses = [await postToNewAction(1), await postToNewAction(1)];

  expect(responses.map(response => response.status)).toEqual([201, 429]);
});
