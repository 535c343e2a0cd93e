import {
  answerOnReturn,
  expect,
  findActionCard,
  listStoredCompletions,
  test,
} from './support/actionScreen.js';
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  signInByEmail,
} from './support/phone.js';

const COMPLETIONS_URL = '**/v1/actions/*/completions';

/** Loads For You, cuts the network, and opens a card that was never opened. */
async function openCardOffline(openAction, options) {
  const scenario = await openAction({ startsOnFeed: true, ...options });
  const { page, action } = scenario;
  await findActionCard(page, action).waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await expect(findText(page, /^Offline/)).toBeVisible();
  await findActionCard(page, action).click();
  return scenario;
}

async function logVoicemail(page) {
  await pressButton(page, 'Call Sen. Dana Okafor');
  await answerOnReturn(page, 'Voicemail');
  await findText(page, 'Voicemail · Waiting to sync').waitFor();
}

test('acceptance 10: offline, cached cards and the banner show, and Sign is disabled', async ({
  openAction,
}) => {
  const { page } = await openCardOffline(openAction);

  await expect(findButton(page, 'Sign')).toBeDisabled();
  await expect(findButton(page, 'Email')).toBeDisabled();
  await expect(findButton(page, 'Call all 3')).toBeEnabled();
  await expect(findButton(page, 'Tweet')).toBeEnabled();
});

test('after a restart with the server unreachable, a cached card can be called', async ({
  openAction,
}) => {
  const { page, action } = await openAction({ startsOnFeed: true });
  await findActionCard(page, action).waitFor();
  await page.waitForLoadState('networkidle');
  await page.route('**/v1/**', route => route.abort());

  await page.reload();
  await findActionCard(page, action).click();

  await expect(findText(page, /^Offline/)).toBeVisible();
  await expect(findButton(page, 'Call all 3')).toBeEnabled();
});

test('an offline call and tweet sync when the network returns', async ({
  server,
  openAction,
}) => {
  const { page } = await openCardOffline(openAction);
  await logVoicemail(page);
  await pressButton(page, 'Tweet');
  await answerOnReturn(page, 'Yes');
  await answerOnReturn(page, 'No');

  await page.context().setOffline(false);

  await expect(findText(page, 'Waiting to sync')).toHaveCount(0);
  expect(await listStoredCompletions(server)).toEqual([
    'call Okafor voicemail friends',
    'tweet Marchetti self_reported friends',
  ]);
});

test('a user with no name can call offline, and the call syncs once they add one', async ({
  server,
  openAction,
}) => {
  const { page } = await openCardOffline(openAction, {
    user: { displayName: null },
  });
  await logVoicemail(page);
  await page.context().setOffline(false);

  await pressButton(page, 'Add my name');
  await fillField(page, 'Name', 'Sam Rivera');
  await pressButton(page, 'Continue');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['call Okafor voicemail friends']);
});

test('a call syncs exactly once through a timeout, a restart and a 401', async ({
  server,
  openAction,
}) => {
  const { page, action, user } = await openAction();
  // The server stores the call, but its response never arrives.
  await page.route(COMPLETIONS_URL, async route => {
    await route.fetch();
    await route.abort('timedout');
  });
  const firstFailure = page.waitForEvent(
    'requestfailed',
    request => request.method() === 'POST',
  );
  await logVoicemail(page);
  await firstFailure;

  await page.reload();
  await user.delete('/v1/auth/token');
  await findText(page, 'Sign in or create an account').waitFor();
  await page.unrouteAll({ behavior: 'wait' });
  const retry = page.waitForResponse(COMPLETIONS_URL);
  await signInByEmail(page, server, user.email);

  expect((await retry).status()).toBe(201);
  await findActionCard(page, action).click();
  await expect(findText(page, 'Voicemail', { exact: true })).toBeVisible();
  expect(await listStoredCompletions(server)).toEqual([
    'call Okafor voicemail friends',
  ]);
});

test('a queued call that the server refuses is shown with the reason', async ({
  openAction,
}) => {
  const { page, closeAction } = await openCardOffline(openAction);
  await logVoicemail(page);
  await closeAction();

  await page.context().setOffline(false);

  await expect(
    page.getByRole('alert').filter({ has: findButton(page, 'Dismiss') }),
  ).toContainText(
    "Your call to Sen. Dana Okafor wasn't recorded. This action has closed.",
  );
});

test('sign-out warns about an unsynced call', async ({ openAction }) => {
  const { page } = await openCardOffline(openAction);
  await logVoicemail(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Me');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText(
    "1 action you took hasn't synced yet",
  );
});
