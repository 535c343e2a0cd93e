import { publishAndSend } from '../support/fixtures/push.js';
import { createUser } from '../support/fixtures/users.js';
import {
  answerOnReturn,
  expect,
  findActionCard,
  listStoredCompletions,
  test,
} from './support/actionScreen.js';
import {
  findButton,
  findExternalApp,
  findNotification,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
  returnToApp,
} from './support/phone.js';

/** Counts taps inside the app from now on; leaving the dialer is not one. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const countTap = event => {
      state.tapCount += event.target.closest('#system') ? 0 : 1;
    };
    addEventListener('pointerdown', countTap, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

test('acceptance 5: a call opens the dialer, and history shows the voicemail', async ({
  openAction,
}) => {
  const { page } = await openAction();

  await pressButton(page, 'Call Sen. Dana Okafor');
  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+12025550141',
  );
  await returnToApp(page);
  await expect(findText(page, 'Did you get through?')).toBeVisible();
  await pressDialogButton(page, 'Voicemail');

  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await pressButton(page, /history/i);
  await expect(
    findButton(page, /Call to Sen. Dana Okafor.*Voicemail/),
  ).toBeVisible();
  await expect(findText(page, 'Waiting to sync')).toBeHidden();
});

test('a card is 2 taps from the dialer, and 5 from three logged calls', async ({
  server,
  openAction,
}) => {
  const { page, action } = await openAction({ startsOnFeed: true });
  const readTapCount = await startTapCounter(page);

  await findActionCard(page, action).click();
  await pressButton(page, 'Call all 3');
  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+12025550176',
  );
  expect(await readTapCount()).toBe(2);

  await answerOnReturn(page, 'Yes');
  await answerOnReturn(page, 'Voicemail');
  await answerOnReturn(page, 'No answer');
  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual([
      'call Marchetti done friends',
      'call Okafor voicemail friends',
      'call Raman no_answer friends',
    ]);
  expect(await readTapCount()).toBe(5);
});

test('a push is 2 taps from the dialer', async ({ server, openAction }) => {
  const { page, publisher } = await openAction({ startsOnFeed: true });
  const action = await publishAndSend(server, publisher);

  await findNotification(page, action.title).click();
  await pressButton(page, 'Call all 3');

  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+12025550176',
  );
});

test('the question and the sequence survive the app being killed', async ({
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Call all 3');
  await answerOnReturn(page, 'Yes');
  await findExternalApp(page, 'Dialer').waitFor();

  await page.reload();

  await expect(page.getByRole('dialog')).toContainText(
    'Sen. Dana Okafor · 2 of 3',
  );
  await pressDialogButton(page, 'Voicemail');
  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+12025550119',
  );
});

test('a tap outside the question does not discard the call', async ({
  server,
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Call Sen. Dana Okafor');
  await returnToApp(page);
  await findText(page, 'Did you get through?').waitFor();

  await page.getByRole('dialog').click({ position: { x: 20, y: 200 } });
  await pressDialogButton(page, 'Voicemail');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['call Okafor voicemail friends']);
});

test('"Call all" stops when the action closes during a call', async ({
  openAction,
}) => {
  const { page, closeAction } = await openAction();
  await pressButton(page, 'Call all 3');
  await returnToApp(page);
  await closeAction();
  await page.getByText('This action has ended.').waitFor();

  await pressDialogButton(page, 'Yes');

  await expect(findButton(page, 'Dismiss')).toBeVisible();
  await expect(findExternalApp(page, 'Dialer')).toBeHidden();
});

test('a district office is offered after Washington', async ({
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Call Sen. Dana Okafor');

  await answerOnReturn(page, 'Try the Albany office');

  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+15185550143',
  );
});

test('on a federal holiday a reminder is offered for the next opening', async ({
  openAction,
}) => {
  const { page, action } = await openAction({
    startsOnFeed: true,
    timezoneId: 'America/Los_Angeles',
  });
  await page.clock.setSystemTime('2027-01-18T17:00:00Z');
  await findActionCard(page, action).click();
  await expect(
    findText(page, 'closed for Martin Luther King Jr. Day'),
  ).toBeVisible();

  await pressButton(page, 'Remind me');

  await expect(page.getByRole('alert')).toHaveText(
    "We'll remind you Tue, Jan 19, 6:00 AM.",
  );
  await expect(findButton(page, 'Cancel reminder')).toBeVisible();
});

test('field case: the script for a House member says Representative', async ({
  openAction,
}) => {
  const { page } = await openAction();

  await pressButton(page, 'Call Rep. Priya Raman');

  await expect(
    findNotification(page, "I'm asking Representative Raman"),
  ).toBeVisible();
});

test('field case: a user named "$1 $& {zip}" appears exactly so', async ({
  openAction,
}) => {
  const { page } = await openAction({ user: { displayName: '$1 $& {zip}' } });

  await expect(
    findText(page, "Hi, I'm $1 $& {zip}, a constituent in 10001."),
  ).toBeVisible();
});

test('field case: office number 612-5550100 dials tel:+16125550100', async ({
  server,
  openAction,
}) => {
  const admin = await createUser(server, { role: 'admin' });
  const { body: delegation } = await admin.get('/v1/me/officials');
  await admin
    .patch(`/v1/admin/officials/${delegation.items[0].id}`, {
      phone: '612-5550100',
    })
    .expect(200);
  const { page } = await openAction();

  await pressButton(page, 'Call all 3');

  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+16125550100',
  );
});

test('field case: No answer shows as an attempt and can be redialed', async ({
  server,
  openAction,
}) => {
  const { page, action } = await openAction({ action: { chamber: 'house' } });
  await pressButton(page, 'Call Representative Raman');
  await answerOnReturn(page, 'No answer');

  await pressButton(page, 'Back');
  await expect(findActionCard(page, action)).toContainText('You tried calling');
  await findActionCard(page, action).click();
  await expect(findButton(page, /^Rep. Priya Raman/)).toContainText(
    /\(202\) 555-0119.*No answer/,
  );
  await expect(findText(page, "I'm asking Representative Raman")).toBeVisible();

  await pressButton(page, 'Redial Representative Raman');
  await answerOnReturn(page, 'Yes');
  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['call Raman done friends']);
});
