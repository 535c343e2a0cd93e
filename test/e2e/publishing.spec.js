import { buildConsoleLink } from '@townbell/common/links.js';

import { ACTION_CONTENT, createAction } from '../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findText,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { getDateInNextMonth, pickDate, pickTime } from './support/pickers.js';
import { expect, test } from './support/test.js';

let publisher;
let delegation;

test.beforeEach(async ({ server }) => {
  delegation = await createNewYorkDelegation(server);
  publisher = await createPublisher(server);
});

function findField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function findCard(page, title) {
  return page.getByRole('group', { name: title });
}

function openConsole(openPhone) {
  return openPhone(publisher.editor, { link: buildConsoleLink(publisher.id) });
}

async function startAction(openPhone, methodName) {
  const page = await openConsole(openPhone);
  await pressButton(page, 'New action');
  await fillField(page, 'Title', 'Keep the fund');
  await page.getByRole('checkbox', { name: methodName }).click();
  return page;
}

test('an editor publishes an action to a specific official', async ({
  server,
  openPhone,
}) => {
  const follower = await createUser(server);
  await follower.put(`/v1/publishers/${publisher.id}/follow`);
  const page = await startAction(openPhone, 'Call');
  await fillField(page, 'Call script', 'Please vote no, {official}.');
  await page.getByRole('radio', { name: 'Specific officials' }).click();
  await pressButton(page, 'Officials: Choose');
  await page.getByRole('checkbox', { name: /Okafor/ }).click();
  await pressButton(page, /^Done/);

  await pressButton(page, 'Review and publish');
  await pressButton(page, 'Publish and notify');

  await expect(findCard(page, 'Keep the fund')).toContainText('Published');
  const { body: feed } = await follower.get('/v1/feeds/for-you');
  expect(feed.items).toMatchObject([
    { title: 'Keep the fund', targetOfficialIds: [delegation.okafor.id] },
  ]);
});

test('an editor changes the title of a published action', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, publisher);
  const page = await openConsole(openPhone);

  await pressButton(findCard(page, action.title), 'More options');
  await pressDialogButton(page, 'Edit');
  await fillField(page, 'Title', 'The vote moved to Friday');
  await pressButton(page, 'Save changes');

  await expect(findCard(page, 'The vote moved to Friday')).toContainText(
    'Published',
  );
});

test('a picked deadline is saved with the draft', async ({ openPhone }) => {
  const page = await startAction(openPhone, 'Call');
  await fillField(page, 'Call script', 'Please vote no.');

  await pickDate(page, /^Deadline.* date/, getDateInNextMonth(10));
  await pickTime(page, /^Deadline.* time/, ['11', ':59', 'PM']);
  await pressButton(page, 'Review and publish');

  await expect(findText(page, / 10,.* 11:59 PM$/)).toBeVisible();
});

test('an editor deletes a saved draft', async ({ openPhone }) => {
  const page = await startAction(openPhone, 'Call');
  await pressButton(page, 'Save draft');

  await pressButton(findCard(page, 'Keep the fund'), 'More options');
  await pressDialogButton(page, 'Delete draft');
  await pressDialogButton(page, 'Delete');

  await expect(findText(page, 'No actions yet')).toBeVisible();
});

test('an editor closes an action', async ({ server, openPhone }) => {
  const action = await createAction(server, publisher);
  const page = await openConsole(openPhone);

  await pressButton(findCard(page, action.title), 'More options');
  await pressDialogButton(page, 'Close');
  await pressDialogButton(page, 'Close action');

  await expect(findCard(page, action.title)).toContainText('Closed');
});

test('duplicating a closed action opens a filled draft', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, publisher, { state: 'closed' });
  const page = await openConsole(openPhone);

  await pressButton(findCard(page, action.title), 'More options');
  await pressDialogButton(page, 'Duplicate');

  await expect(findField(page, 'Call script')).toHaveValue(
    ACTION_CONTENT.script,
  );
});

test('correcting a field after a failed check keeps one draft', async ({
  openPhone,
}) => {
  const page = await startAction(openPhone, 'Call');
  await fillField(page, 'Call script', 'Hello, {senator}.');
  await pressButton(page, 'Review and publish');
  await expect(findText(page, "{senator} isn't a placeholder")).toBeVisible();

  await fillField(page, 'Call script', 'Hello, {official}.');
  await pressButton(page, 'Review and publish');

  await expect(findText(page, 'Ready to publish?')).toBeVisible();
  const { body } = await publisher.editor.get(
    `/v1/publishers/${publisher.id}/all-actions`,
  );
  expect(body.items).toMatchObject([{ script: 'Hello, {official}.' }]);
});

test('a placeholder chip inserts at the caret', async ({ openPhone }) => {
  const page = await startAction(openPhone, 'Call');
  await findField(page, 'Call script').pressSequentially('I am .');
  await page.keyboard.press('ArrowLeft');

  await pressButton(page, 'Insert {name} in Call script');
  await page.keyboard.type(', a voter');

  await expect(findField(page, 'Call script')).toHaveValue(
    'I am {name}, a voter.',
  );
});

test('leaving an unsaved action asks first', async ({ openPhone }) => {
  const page = await startAction(openPhone, 'Call');

  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep editing');

  await expect(findField(page, 'Title')).toHaveValue('Keep the fund');
});

test('the preview fills the script for the chosen official', async ({
  openPhone,
}) => {
  const page = await startAction(openPhone, 'Call');
  await fillField(page, 'Call script', 'From {zip} to {official}');

  await pressButton(page, 'Preview for a ZIP code');
  await page.getByRole('radio', { name: 'Rep. Priya Raman' }).click();

  await expect(
    findText(page, 'From 10001 to Representative Raman'),
  ).toBeVisible();
});

test.describe('without a fax gateway', () => {
  test.use({ serverOptions: { environment: { FAX_ADDRESS: '' } } });

  test('the form says why Fax is hidden', async ({ openPhone }) => {
    const page = await startAction(openPhone, 'Fax');

    await expect(findText(page, "faxing isn't set up yet")).toBeVisible();
  });
});
