import {
  createBlock,
  createFriendship,
} from '../support/fixtures/friendships.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

const FIND_FRIENDS = { link: 'townbell://friends' };

let sam;
let maya;

test.beforeEach(async ({ server }) => {
  sam = await createUser(server);
  maya = await createUser(server, { displayName: 'Maya Torres' });
});

async function searchAndAddMaya(page) {
  await page.getByRole('searchbox').fill('torr');
  await pressButton(page, 'Add Maya Torres as a friend');
}

async function chooseMenuItem(page, title) {
  await pressButton(page, 'Options for Maya Torres');
  await pressDialogButton(page, title);
}

test('a request and its acceptance reach the other phone live', async ({
  openPhone,
}) => {
  const samPage = await openPhone(sam, FIND_FRIENDS);
  const mayaPage = await openPhone(maya, FIND_FRIENDS);
  await findText(mayaPage, 'Find people you know').waitFor();

  await searchAndAddMaya(samPage);
  await pressButton(mayaPage, 'Accept Sam Rivera');

  await expect(findText(mayaPage, 'Your friends')).toBeVisible();
  await expect(findText(samPage, 'Your friend')).toBeVisible();
});

test('a first request asks for a name and then carries on', async ({
  server,
  openPhone,
}) => {
  const unnamedUser = await createUser(server, { displayName: null });
  const page = await openPhone(unnamedUser, FIND_FRIENDS);

  await searchAndAddMaya(page);
  await fillField(page, 'Name', 'Noor Haddad');
  await pressButton(page, 'Continue');

  await expect(findText(page, 'Request sent', { exact: true })).toBeVisible();
});

test('declining removes the request', async ({ server, openPhone }) => {
  await createFriendship(server, maya, sam, { status: 'pending' });
  const page = await openPhone(sam, FIND_FRIENDS);

  await pressButton(page, 'Decline Maya Torres');

  await expect(findText(page, 'Find people you know')).toBeVisible();
});

for (const menuItem of ['Unfriend', 'Block']) {
  test(`${menuItem} asks first and removes the friend`, async ({
    server,
    openPhone,
  }) => {
    await createFriendship(server, sam, maya);
    const page = await openPhone(sam, FIND_FRIENDS);

    await chooseMenuItem(page, menuItem);
    await findText(page, `${menuItem} Maya Torres?`).waitFor();
    await pressDialogButton(page, menuItem);

    await expect(findText(page, 'Find people you know')).toBeVisible();
  });
}

test('Report opens the report form for that person', async ({
  server,
  openPhone,
}) => {
  await createFriendship(server, sam, maya);
  const page = await openPhone(sam, FIND_FRIENDS);

  await chooseMenuItem(page, 'Report');

  await expect(page.getByRole('heading', { name: /Report/ })).toBeVisible();
  await expect(findText(page, 'Maya Torres')).toBeVisible();
});

test('a blocked person is unblocked from Me', async ({ server, openPhone }) => {
  await createBlock(server, sam, maya);
  const page = await openPhone(sam);

  await openTab(page, 'Me');
  await pressButton(page, /Blocked people/);
  await pressButton(page, 'Unblock Maya Torres');

  await expect(findText(page, "You haven't blocked anyone")).toBeVisible();
});
