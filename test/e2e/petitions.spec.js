import {
  postCompletion,
  readCounters,
} from '../support/fixtures/completions.js';
import { createUser } from '../support/fixtures/users.js';
import {
  expect,
  findActionCard,
  listStoredCompletions,
  test,
} from './support/actionScreen.js';
import { fillField, findText, pressButton } from './support/phone.js';

const PETITION = { methods: ['petition'], petitionGoal: 100 };

async function signPetition(page, { zip = '10001' } = {}) {
  await pressButton(page, 'Sign');
  await fillField(page, 'Your name', 'Samantha Rivera');
  await fillField(page, 'ZIP code', zip);
  await pressButton(page, 'Sign');
}

test('acceptance 4: signing adds one signer, and a second attempt is "Already done"', async ({
  server,
  openAction,
}) => {
  const { page, action } = await openAction({ action: PETITION });
  await expect(findText(page, '0 of 100 signed')).toBeVisible();

  await signPetition(page);
  await expect(findText(page, 'Thanks for signing!')).toBeVisible();
  await expect(findText(page, '1 of 100 signed')).toBeVisible();

  await pressButton(page, 'Signed');
  await expect(page.getByRole('alert')).toHaveText('Already done');
  expect(await readCounters(server.database, action)).toMatchObject({
    signerCount: 1,
  });
});

test('a bad ZIP gets its message at the field and signs nothing', async ({
  server,
  openAction,
}) => {
  const { page } = await openAction({ action: PETITION });

  await signPetition(page, { zip: '100' });

  await expect(page.getByRole('alert')).toHaveText('Enter a 5-digit ZIP code.');
  expect(await listStoredCompletions(server)).toEqual([]);
});

test('field case: a signature shows at once on the detail and the card', async ({
  openAction,
}) => {
  const { page, action } = await openAction({
    action: PETITION,
    startsOnFeed: true,
  });
  await findActionCard(page, action).click();

  await signPetition(page);

  await findText(page, 'Thanks for signing!').waitFor();
  await expect(findText(page, 'You signed')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findActionCard(page, action)).toContainText(
    /1 of 100 signed.*You signed/,
  );
});

test("field case: a closed petition's card, detail and editor's figures agree", async ({
  server,
  openAction,
}) => {
  const { page, action, publisher, closeAction } = await openAction({
    action: PETITION,
    startsOnFeed: true,
  });
  await findActionCard(page, action).waitFor();
  await postCompletion(await createUser(server), action).expect(201);
  await postCompletion(await createUser(server), action, {
    visibility: 'private',
  }).expect(201);

  await closeAction();

  await expect(findActionCard(page, action)).toContainText(
    /Closed.*2 of 100 signed/,
  );
  await findActionCard(page, action).click();
  await expect(findText(page, '2 of 100 signed')).toBeVisible();
  const { body } = await publisher.editor.get(
    `/v1/publishers/${publisher.id}/all-actions`,
  );
  expect(body.items).toMatchObject([{ state: 'closed', signerCount: 2 }]);
});
