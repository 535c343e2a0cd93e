import { HISTORY_LINK } from '@townbell/common/links.js';

import { createCompletion } from '../support/fixtures/completions.js';
import { answerOnReturn, expect, test } from './support/actionScreen.js';
import {
  findButton,
  findText,
  openLink,
  openTab,
  pressButton,
  returnToApp,
} from './support/phone.js';
import { scaleText } from './support/textScale.js';

test.use({ viewport: { width: 320, height: 640 } });

test("a toast's action stays on screen with 200% text", async ({
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Call Sen. Dana Okafor');
  await answerOnReturn(page, 'Yes');
  const shareButton = findButton(page, 'Share with friends');
  await shareButton.waitFor();

  await scaleText(page, 2);

  await expect(shareButton).toBeInViewport({ ratio: 1 });
});

test("a long dialog's buttons stay on screen with 200% text", async ({
  openAction,
}) => {
  const { page } = await openAction();
  await pressButton(page, 'Call Sen. Dana Okafor');
  await page.context().setOffline(true);
  await answerOnReturn(page, 'Yes');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  const confirmButton = findButton(page.getByRole('dialog'), 'Sign out');
  await confirmButton.waitFor();

  await scaleText(page, 2);

  await expect(confirmButton).toBeInViewport({ ratio: 1 });
});

test("a history entry's visibility button fits its card with 200% text", async ({
  server,
  openAction,
}) => {
  const { page, user, action } = await openAction({
    viewport: { width: 320, height: 1200 },
  });
  await createCompletion(server, user, action, { visibility: 'public' });
  await openLink(page, HISTORY_LINK);
  const visibilityButton = findButton(page, 'Visible to Everyone');
  await visibilityButton.waitFor();

  await scaleText(page, 2);

  await expect(visibilityButton).toBeInViewport({ ratio: 1 });
});

test("tapping a switch's title toggles it", async ({ openAction }) => {
  const { page } = await openAction();
  await pressButton(page, 'Call all 3');
  await returnToApp(page);

  await findText(page, /^Then call/).click();

  await expect(
    page.getByRole('switch', { name: /^Then call/ }),
  ).not.toBeChecked();
});
