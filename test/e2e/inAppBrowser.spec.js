import { buildActionLink } from '@townbell/common/links.js';

import { sql } from '../../server/platform/database.js';
import { expect, listStoredCompletions, test } from './support/actionScreen.js';
import {
  findButton,
  findExternalApp,
  findText,
  openLink,
  pressButton,
  pressDialogButton,
} from './support/phone.js';

test("Donate opens the recipient's page under its host, then asks", async ({
  server,
  openAction,
}) => {
  const { page, action } = await openAction({
    action: { methods: ['donate'] },
  });

  await pressButton(page, 'Donate');
  await expect(
    page.getByRole('heading', { name: 'give.cleanwater.test' }),
  ).toBeVisible();
  await expect(findExternalApp(page, 'Web page')).toContainText(
    action.donateUrl,
  );
  await pressButton(page, 'Back');
  await expect(findText(page, 'Did you donate?')).toBeVisible();
  await pressDialogButton(page, 'Yes');

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual(['donate self_reported friends']);
});

test('Donate works on an action that a link opened above another web page', async ({
  openAction,
}) => {
  const { page, action } = await openAction({
    action: { methods: ['donate'] },
  });
  await pressButton(page, 'Donate');
  await findExternalApp(page, 'Web page').waitFor();
  await openLink(page, buildActionLink(action.id));

  await pressButton(page, 'Donate');

  await expect(findExternalApp(page, 'Web page')).toBeVisible();
});

test('a donation link outside the approved domains cannot be opened', async ({
  openAction,
}) => {
  const { page } = await openAction({
    action: { donateUrl: 'https://other.test/@cleanwater.test' },
  });

  await expect(findText(page, 'Donating is unavailable')).toBeVisible();
  await expect(findButton(page, 'Donate')).toBeHidden();
});

test('without an email address, the letter is copied for their website', async ({
  server,
  openAction,
}) => {
  await server.database.query(sql`UPDATE officials SET email = NULL`);
  const { page } = await openAction({ action: { chamber: 'senate' } });
  await findButton(page, 'Write on their website').waitFor();
  await expect(findButton(page, 'Email')).toBeHidden();

  await pressButton(page, 'Write on their website');
  for (const lastName of ['Marchetti', 'Okafor']) {
    const webPage = findExternalApp(page, 'Web page');
    await expect(webPage).toContainText(
      `https://${lastName.toLowerCase()}.senate.test/`,
    );
    await expect(webPage).toContainText(`Clipboard: Dear Senator ${lastName},`);
    await pressButton(page, 'Done');
    await expect(findText(page, 'Did you send it?')).toBeVisible();
    await pressDialogButton(page, 'Yes');
  }

  await expect
    .poll(() => listStoredCompletions(server))
    .toEqual([
      'email Marchetti self_reported friends',
      'email Okafor self_reported friends',
    ]);
});
