import { answerOnReturn, expect, test } from './support/actionScreen.js';
import {
  findButton,
  findText,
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

test("tapping a switch's title toggles it", async ({ openAction }) => {
  const { page } = await openAction();
  await pressButton(page, 'Call all 3');
  await returnToApp(page);

  await findText(page, /^Then call/).click();

  await expect(
    page.getByRole('switch', { name: /^Then call/ }),
  ).not.toBeChecked();
});
