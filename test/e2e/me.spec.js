import { postCompletion } from '../support/fixtures/completions.js';
import {
  answerOnReturn,
  expect,
  findActionCard,
  test,
} from './support/actionScreen.js';
import { findButton, openTab, pressButton } from './support/phone.js';

test('Me shows counts by method that include a new call', async ({
  openAction,
}) => {
  const { page, action, user } = await openAction({ startsOnFeed: true });
  await postCompletion(user, action).expect(201);
  await openTab(page, 'Me');
  await expect(
    page.getByRole('group', { name: 'Signatures: 1' }),
  ).toBeVisible();

  await openTab(page, 'For You');
  await findActionCard(page, action).click();
  await pressButton(page, 'Call Sen. Dana Okafor');
  await answerOnReturn(page, 'Voicemail');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');

  await expect(page.getByRole('group', { name: 'Calls: 1' })).toBeVisible();
});

test('Me saves the default visibility', async ({ openAction }) => {
  const { page, user } = await openAction({ startsOnFeed: true });
  const visibilityRow = findButton(page, /^Who sees your activity/);
  await openTab(page, 'Me');

  await visibilityRow.click();
  await page.getByRole('radio', { name: /^Private/ }).click();

  await expect(visibilityRow).toContainText('Private');
  expect((await user.get('/v1/me')).body.visibilityDefault).toBe('private');
});
