import { buildActionLink, HISTORY_LINK } from '@townbell/common/links.js';

import { createCompletion } from '../support/fixtures/completions.js';
import { queueLetter, runAllAttempts } from '../support/fixtures/letters.js';
import { answerOnReturn } from './support/actionScreen.js';
import { test } from './support/letterScenario.js';
import {
  findButton,
  findText,
  openLink,
  pressButton,
} from './support/phone.js';
import { expect } from './support/test.js';

/** Logs a call without a network, then opens History, still offline. */
async function openHistoryWithOfflineCall(openPhone, { user, action }) {
  const page = await openPhone(user, { link: buildActionLink(action.id) });
  await pressButton(page, 'Call Sen. Dana Okafor');
  await page.context().setOffline(true);
  await answerOnReturn(page, 'Voicemail');
  await openLink(page, HISTORY_LINK);
  await findButton(
    page,
    /^Call to Sen. Dana Okafor.*Waiting to sync/,
  ).waitFor();
  return page;
}

test('field case: in a history with mixed outcomes each label stands beside its own count', async ({
  server,
  scenario: { user, action, okafor, marchetti, raman },
  openPhone,
}) => {
  const logCall = (official, outcome) =>
    createCompletion(server, user, action, {
      method: 'call',
      officialId: official.id,
      outcome,
    });
  await logCall(okafor, 'no_answer');
  await logCall(marchetti, 'voicemail');
  await logCall(raman, 'voicemail');

  const page = await openPhone(user, { link: HISTORY_LINK });

  await expect(
    page.getByRole('group', { name: 'Calls: 3' }).getByText(/: \d+$/),
  ).toHaveText(['Voicemail: 2', 'No answer: 1']);
});

test('history shows the letter as the official received it', async ({
  scenario: { user, action, okafor },
  openPhone,
}) => {
  const letter = await queueLetter(user, action, okafor);
  const page = await openPhone(user, { link: HISTORY_LINK });

  await pressButton(page, 'View letter');

  await expect(findText(page, letter.body)).toBeVisible();
});

test('"Try again" sends a failed letter', async ({
  server,
  scenario: { user, action, okafor },
  openPhone,
}) => {
  server.mailbox.isRefusingLetters = true;
  await queueLetter(user, action, okafor);
  await runAllAttempts(server);
  server.mailbox.isRefusingLetters = false;
  const page = await openPhone(user, { link: HISTORY_LINK });

  await pressButton(page, 'Try again');

  await expect(
    findButton(page, /^Email to Sen. Dana Okafor.*Sent/),
  ).toBeVisible();
  expect(server.mailbox.messages).toHaveLength(1);
});

test('visibility can be changed in history', async ({
  server,
  scenario: { user, action },
  openPhone,
}) => {
  await createCompletion(server, user, action, { visibility: 'public' });
  const page = await openPhone(user, { link: HISTORY_LINK });

  await pressButton(page, 'Visible to Everyone');
  await page.getByRole('radio', { name: 'Private' }).click();

  await expect(findButton(page, 'Visible only to you')).toBeVisible();
  const { body } = await user.get('/v1/me/history');
  expect(body.items).toMatchObject([{ visibility: 'private' }]);
});

test('a waiting call becomes one history entry when the network returns', async ({
  scenario,
  openPhone,
}) => {
  const page = await openHistoryWithOfflineCall(openPhone, scenario);

  await page.context().setOffline(false);

  await expect(findButton(page, /^Call to/)).toHaveAccessibleName(
    /Okafor.*Voicemail/,
  );
});

test('a waiting call that the server refuses shows the reason', async ({
  scenario,
  openPhone,
}) => {
  const page = await openHistoryWithOfflineCall(openPhone, scenario);
  await scenario.publisher.editor
    .post(`/v1/actions/${scenario.action.id}/close`)
    .expect(200);

  await page.context().setOffline(false);

  await expect(findButton(page, /^Call to/)).toHaveAccessibleName(
    /Not recorded/,
  );
  await expect(
    findText(page, 'This action has closed.', { exact: true }),
  ).toBeVisible();
});
