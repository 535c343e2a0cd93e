import { createUser } from '../support/fixtures/users.js';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

async function deleteAccount(phone) {
  await openTab(phone, 'Me');
  await pressButton(phone, 'Delete account');
  await pressButton(phone, 'Delete my account');
  await pressDialogButton(phone, 'Delete');
}

test('deleting an account returns to Welcome and leaves nothing of it on the phone', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server);
  const phone = await openPhone(user);

  await deleteAccount(phone);

  await expect(findButton(phone, 'Email me a code')).toBeVisible();
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.id);
  expect((await user.get('/v1/me')).status).toBe(401);
});

test('the last admin is told why the account stays', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createUser(server, { role: 'admin' }));

  await deleteAccount(phone);

  await expect(findText(phone, 'You are the only admin')).toBeVisible();
});
