import { createOfficial } from '../support/fixtures/officials.js';
import { expect, listStoredCompletions, test } from './support/actionScreen.js';
import { pressButton, pressDialogButton } from './support/phone.js';

/** Opens the email form of an action that names 12 senators. */
async function openLongRecipientList(server, openAction) {
  const officials = await Promise.all(
    [...'ABCDEFGHIJKL'].map(initial =>
      createOfficial(server, {
        name: `Pat ${initial}ane`,
        lastName: `${initial}ane`,
        state: 'OH',
        email: `${initial}ane@senate.test`,
      }),
    ),
  );
  const { page } = await openAction({
    action: {
      methods: ['email'],
      targetMode: 'specific',
      targetOfficialIds: officials.map(({ id }) => id),
    },
  });
  await pressButton(page, 'Email');
  return page;
}

test("Email on one official's sheet writes to that official only", async ({
  server,
  openAction,
}) => {
  const { page } = await openAction();

  await pressButton(page, /Rep. Priya Raman.*NY-12/);
  await pressDialogButton(page, 'Email');
  await pressButton(page, 'Send to 1 official');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['email Raman sent friends']);
});

test('a long list preselects as many as the hourly cap allows, and shows them', async ({
  server,
  openAction,
}) => {
  const page = await openLongRecipientList(server, openAction);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(10);

  await pressButton(page, 'Send to 10 officials');

  await expect.poll(() => listStoredCompletions(server)).toHaveLength(10);
});

test('an eleventh recipient is refused at the field', async ({
  server,
  openAction,
}) => {
  const page = await openLongRecipientList(server, openAction);
  await pressButton(page, 'Show all 12 officials');
  await page.getByRole('checkbox', { name: 'Lane' }).click();

  await pressButton(page, 'Send to 11 officials');

  await expect(page.getByRole('alert')).toHaveText(
    'Choose up to 10 officials. That is the limit for one hour.',
  );
});
