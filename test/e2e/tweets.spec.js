import { createUser } from '../support/fixtures/users.js';
import {
  answerOnReturn,
  expect,
  listStoredCompletions,
  test,
} from './support/actionScreen.js';
import { findExternalApp, pressButton } from './support/phone.js';

function findComposerText(page) {
  return findExternalApp(page, 'Tweet composer').getByRole('paragraph');
}

test('only the tweets that the user confirms are logged', async ({
  server,
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Tweet');

  await answerOnReturn(page, 'Yes');
  await answerOnReturn(page, 'No');

  await expect(page.getByRole('alert')).toContainText(/^Thanks for tweeting!/);
  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['tweet Marchetti self_reported friends']);
});

test('field case: all of a tweet with &, # and % reaches the composer', async ({
  openAction,
}) => {
  const tweetText = 'Vote no & say why #CleanWater 100%';
  const { page } = await openAction({ action: { tweetText } });

  await pressButton(page, 'Tweet');

  await expect(findComposerText(page)).toHaveText(`${tweetText} @SenMarchetti`);
});

test('field case: a handle stored as @RepExample gives one @', async ({
  server,
  openAction,
}) => {
  const admin = await createUser(server, { role: 'admin' });
  const { body: delegation } = await admin.get('/v1/me/officials');
  await admin
    .patch(`/v1/admin/officials/${delegation.items[0].id}`, {
      socialHandle: '@RepExample',
    })
    .expect(200);
  const { page } = await openAction({
    action: { tweetText: 'Vote no, @{handle}' },
  });

  await pressButton(page, 'Tweet');

  await expect(findComposerText(page)).toHaveText('Vote no, @RepExample');
});
