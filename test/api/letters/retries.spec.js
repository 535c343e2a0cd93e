import { MINUTE_MS } from '@townbell/common/constants.js';

import { enqueueAttempt } from '../../../server/letters/attempts.js';
import { eraseLetterData } from '../../../server/letters/erasure.js';
import { sql } from '../../../server/platform/database.js';
import {
  postLetter,
  queueLetter,
  reloadLetter,
  runAllAttempts,
} from '../../support/fixtures/letters.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createRecordingMessageSender } from '../../support/standIns/messageSender.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './scenario.js';

const messageSender = createRecordingMessageSender();
const server = setUpTestServer({ messageSender });
const scenario = setUpScenario(server);
let letter;

beforeEach(async () => {
  Object.assign(messageSender, {
    isRefusing: true,
    sentMessages: [],
    refusedMessages: [],
  });
  letter = await queueLetter(scenario.user, scenario.action, scenario.okafor);
  await server.waitForJobs();
});

// Leaves no retry scheduled for the next test.
afterEach(() => runAllAttempts(server));

async function advanceMinutes(minutes) {
  await server.advanceTime(minutes * MINUTE_MS);
  await server.waitForJobs();
}

async function listHistory() {
  const { body } = await scenario.user.get('/v1/me/history');
  return body.items;
}

function postRetry() {
  return scenario.user.post(
    `/v1/completions/${letter.completionId}/letter/retry`,
  );
}

test('retries follow 1, 5 and 30 minutes after each failure, then stop', async () => {
  const attemptCounts = [];
  for (const minutes of [0.5, 0.5, 4.5, 0.5, 29.5, 0.5, 600]) {
    await advanceMinutes(minutes);
    attemptCounts.push(messageSender.refusedMessages.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
});

test('every attempt has the same message id', async () => {
  await runAllAttempts(server);

  expect(
    messageSender.refusedMessages.map(({ body }) => body.messageId),
  ).toEqual(Array(4).fill(letter.id));
});

test('an accepted retry marks the letter sent', async () => {
  messageSender.isRefusing = false;

  await runAllAttempts(server);

  expect(await reloadLetter(scenario.user, letter)).toMatchObject({
    status: 'sent',
    attempts: 2,
    error: null,
  });
});

test('a job that runs again after its attempt was recorded sends nothing', async () => {
  await enqueueAttempt(server.database, { messageId: letter.id, attempts: 0 });
  await server.waitForJobs();

  expect(messageSender.refusedMessages).toHaveLength(1);
});

describe('after erasure', () => {
  beforeEach(() =>
    server.database.runTransaction(transaction =>
      eraseLetterData(server.context, transaction, scenario.user.id),
    ),
  );

  test('an unsent letter is never sent', async () => {
    messageSender.isRefusing = false;

    await runAllAttempts(server);

    expect(messageSender.sentMessages).toEqual([]);
  });

  test('the row holds no text and no sender', async () => {
    const row = await server.database.queryOne(
      sql`SELECT * FROM outbound_messages WHERE id = ${letter.id}`,
    );

    expect(row).toMatchObject({
      userId: null,
      senderName: null,
      subject: null,
      body: null,
    });
  });
});

describe('after the final failure', () => {
  beforeEach(async () => {
    await runAllAttempts(server);
    messageSender.isRefusing = false;
  });

  test('history shows the letter as failed', async () => {
    expect(await listHistory()).toMatchObject([{ outcome: 'failed' }]);
  });

  test('the user is notified once', async () => {
    const { body } = await scenario.user.get('/v1/notifications');

    expect(body.items).toMatchObject([{ title: "Your email wasn't sent" }]);
  });

  test('concurrent retry requests send the same text once', async () => {
    await Promise.all([postRetry().expect(200), postRetry().expect(200)]);
    await server.waitForJobs();

    expect(messageSender.sentMessages).toMatchObject([
      { body: { text: letter.body } },
    ]);
  });

  test('a new letter to that official replaces the failed one in history', async () => {
    await queueLetter(scenario.user, scenario.action, scenario.okafor, {
      visibility: 'private',
    });
    await server.waitForJobs();

    expect(await listHistory()).toMatchObject([
      { id: letter.completionId, outcome: 'sent', visibility: 'private' },
    ]);
  });

  test('a retry is subject to the hourly cap', async () => {
    const { user, publisher, officials } = scenario;
    for (let index = 0; index < 3; index += 1) {
      await postLetter(user, await createAction(server, publisher), officials);
    }

    const response = await postRetry();

    expect(response.body.error.code).toBe('letter_limit');
  });

  test('a retry is refused once the action has closed', async () => {
    await server.database.query(
      sql`UPDATE actions SET state = 'closed' WHERE id = ${scenario.action.id}`,
    );

    const response = await postRetry();

    expect(response.body.error.code).toBe('action_closed');
  });
});
