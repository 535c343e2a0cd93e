import {
  queueLetter,
  reloadLetter,
  runAllAttempts,
} from '../../support/fixtures/letters.js';
import { sendReport } from '../../support/fixtures/reports.js';
import { createUser } from '../../support/fixtures/users.js';
import { createRecordingMessageSender } from '../../support/standIns/messageSender.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpScenario } from './scenario.js';

const messageSender = createRecordingMessageSender();
const server = setUpTestServer({ messageSender });
const scenario = setUpScenario(server);
let letter;

// The refused first attempt leaves the letter queued.
beforeEach(async () => {
  Object.assign(messageSender, { isRefusing: true, sentMessages: [] });
  letter = await queueLetter(scenario.user, scenario.action, scenario.okafor);
  await server.waitForJobs();
  messageSender.isRefusing = false;
});

async function applySanction(sanction, targetType, target) {
  const admin = await createUser(server, { role: 'admin' });
  const report = await sendReport(admin, targetType, target);
  await admin.post(`/v1/admin/reports/${report.id}/${sanction}`).expect(200);
}

describe('after its sender is suspended', () => {
  beforeEach(async () => {
    await applySanction('suspend', 'user', scenario.user);
    await runAllAttempts(server);
  });

  test('a queued letter is not sent', () => {
    expect(messageSender.sentMessages).toEqual([]);
  });

  test("the editor's results count it as failed", async () => {
    const { body } = await scenario.publisher.editor.get(
      `/v1/actions/${scenario.action.id}/results`,
    );

    expect(body.counts).toEqual([
      { method: 'email', outcome: 'failed', count: 1 },
    ]);
  });
});

describe('after its action is removed', () => {
  beforeEach(async () => {
    await applySanction('remove', 'action', scenario.action);
    await runAllAttempts(server);
  });

  test('a queued letter is not sent', () => {
    expect(messageSender.sentMessages).toEqual([]);
  });

  test('the letter fails with the reason', async () => {
    expect(await reloadLetter(scenario.user, letter)).toMatchObject({
      status: 'failed',
      error: 'An admin removed this action.',
      nextAttemptAt: null,
    });
  });

  test('its sender is notified once', async () => {
    const { body } = await scenario.user.get('/v1/notifications');

    expect(body.items).toMatchObject([
      {
        title: "Your email wasn't sent",
        body: 'Your letter to Senator Okafor was cancelled. An admin removed this action.',
      },
    ]);
  });
});

test('a letter queued before its action closed is still sent', async () => {
  await scenario.publisher.editor
    .post(`/v1/actions/${scenario.action.id}/close`)
    .expect(200);

  await runAllAttempts(server);

  expect(messageSender.sentMessages).toHaveLength(1);
});
