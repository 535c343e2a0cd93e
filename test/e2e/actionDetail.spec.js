import { buildActionLink } from '@townbell/common/links.js';

import { removeAction } from '../../server/actions/lifecycle.js';
import { createOfficial } from '../support/fixtures/officials.js';
import {
  answerOnReturn,
  expect,
  listStoredCompletions,
  test,
} from './support/actionScreen.js';
import {
  fillField,
  findButton,
  findExternalApp,
  findText,
  pressButton,
  pressDialogButton,
} from './support/phone.js';

const DC_ADDRESS = { zip: '20001', state: 'DC', district: 0 };

test('acceptance 11: closing disables the buttons of an open screen', async ({
  openAction,
}) => {
  const { page, closeAction } = await openAction();
  await expect(findButton(page, 'Call all 3')).toBeEnabled();

  await closeAction();

  await expect(findText(page, 'Closed', { exact: true })).toBeVisible();
  for (const name of [
    'Call all 3',
    'Call Sen. Dana Okafor',
    'Email',
    'Fax',
    'Tweet',
    'Sign',
    'Donate',
  ]) {
    await expect(findButton(page, name)).toBeDisabled();
  }
});

test('a removed action leaves an open screen', async ({
  server,
  openAction,
}) => {
  const { page, action } = await openAction();
  await findButton(page, 'Call all 3').waitFor();

  await server.database.runTransaction(transaction =>
    removeAction(server.context, transaction, action.id),
  );

  await expect(findText(page, 'No longer available')).toBeVisible();
});

test('the visibility chosen before acting is stored', async ({
  server,
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Visible to Friends');
  await page.getByRole('radio', { name: 'Private' }).click();

  await pressButton(page, 'Call Sen. Dana Okafor');
  await answerOnReturn(page, 'Yes');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['call Okafor done private']);
});

test('"Share with friends" changes the visibility afterwards', async ({
  server,
  openAction,
}) => {
  const { page } = await openAction({ user: { visibilityDefault: 'private' } });
  await pressButton(page, 'Call Sen. Dana Okafor');
  await answerOnReturn(page, 'Yes');

  await pressButton(page, 'Share with friends');
  await page.getByRole('radio', { name: /^Friends/ }).click();

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['call Okafor done friends']);
});

test('the action is shared as a link', async ({ openAction }) => {
  const { page, action } = await openAction();

  await pressButton(page, 'Share this action');

  await expect(findExternalApp(page, 'Share sheet')).toContainText(
    buildActionLink(action.id),
  );
});

for (const [note, options] of [
  ['Your House member is missing', { user: { district: null } }],
  ['NY-3: seat vacant', { user: { district: 3 } }],
  ['This action is for the Senate only', { action: { chamber: 'senate' } }],
  ['District of Columbia has no senators', { user: DC_ADDRESS }],
]) {
  test(`a missing official is explained: ${note}`, async ({ openAction }) => {
    const { page } = await openAction(options);

    await expect(findText(page, note)).toBeVisible();
  });
}

test("the user's own official is first among specific targets", async ({
  server,
  openAction,
}) => {
  const targets = [
    await createOfficial(server, {
      name: 'Ada Abbott',
      lastName: 'Abbott',
      state: 'OH',
    }),
    await createOfficial(server, {
      name: 'Zoe Young',
      lastName: 'Young',
      state: 'VT',
    }),
  ];
  const { page } = await openAction({
    action: {
      targetMode: 'specific',
      targetOfficialIds: targets.map(({ id }) => id),
    },
    user: { zip: '05401', state: 'VT', district: 0 },
  });

  await expect(findButton(page, /^Sen\./)).toContainText([
    'Zoe Young',
    'Ada Abbott',
  ]);
});

test('after skipped onboarding, Call asks for a name and ZIP and carries on', async ({
  openAction,
}) => {
  const { page } = await openAction({
    user: { displayName: null, zip: null, state: null, district: null },
  });

  await pressButton(page, 'Call');
  await fillField(page, 'Name', 'Ana Kim');
  await fillField(page, 'ZIP code', '10001');
  await pressButton(page, 'Continue');

  await expect(findExternalApp(page, 'Dialer')).toContainText(
    'tel:+12025550176',
  );
});

test('field case: ZIP 20001: every action flow works', async ({
  server,
  openAction,
}) => {
  await createOfficial(server, {
    name: 'Joy Bell',
    lastName: 'Bell',
    chamber: 'house',
    state: 'DC',
    district: 0,
    faxNumber: '+12025550142',
    email: 'bell@house.test',
    socialHandle: 'DelBell',
  });
  const { page } = await openAction({ user: DC_ADDRESS });

  await pressButton(page, 'Call Delegate Bell');
  await answerOnReturn(page, 'Yes');
  for (const method of ['Email', 'Fax']) {
    await pressButton(page, method);
    await pressButton(page, /^Send/);
  }
  await pressButton(page, 'Tweet');
  await answerOnReturn(page, 'Yes');
  await pressButton(page, 'Sign');
  await findText(page, 'Sign the petition').waitFor();
  await pressButton(page, 'Sign');
  await pressButton(page, 'Donate');
  await pressButton(page, 'Done');
  await pressDialogButton(page, 'Yes');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual([
      'call Bell done friends',
      'email Bell sent friends',
      'fax Bell sent friends',
      'tweet Bell self_reported friends',
      'petition done friends',
      'donate self_reported friends',
    ]);
});
