import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findText,
  openLink,
  openTab,
  pressButton,
  pressDialogButton,
  signInByEmail,
} from './support/phone.js';
import { expect, test } from './support/test.js';

test('a returning user signs in with the emailed code and lands on For You', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone();

  await signInByEmail(page, server, user.email);

  await expect(page.getByRole('heading', { name: 'For You' })).toBeVisible();
});

test('a malformed address gets its message at the field', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await fillField(page, 'Email address', 'sam@');
  await pressButton(page, 'Email me a code');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter an email address like name@example.org.',
  );
});

test('a revoked token returns the user to Welcome', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openTab(page, 'Me');

  await user.delete('/v1/auth/token');

  await expect(findText(page, 'Sign in or create an account')).toBeVisible();
});

test("sign-out erases the user's data from the phone", async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openTab(page, 'Me');

  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');

  await expect(findText(page, 'Sign in or create an account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    user.id,
  );
});

test('a question left open by a 401 is not shown to the next user', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const nextUser = await createUser(server);
  const page = await openPhone(user);
  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  await user.delete('/v1/auth/token');

  await signInByEmail(page, server, nextUser.email);

  await expect(page.getByRole('heading', { name: 'For You' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an open sheet waits behind the screen that a link opens', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createUser(server));
  await openTab(page, 'Me');
  await pressButton(page, /Who sees your activity/);

  await openLink(page, 'townbell://history');
  await expect(
    page.getByRole('heading', { name: 'History', exact: true }),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Public' })).toBeInViewport();
});

test('the default visibility is changed from Me', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const page = await openPhone(user);
  await openTab(page, 'Me');

  await pressButton(page, /Who sees your activity/);
  await page.getByRole('radio', { name: 'Public' }).click();

  await expect(findButton(page, /Who sees your activity/)).toContainText(
    'Public',
  );
});
