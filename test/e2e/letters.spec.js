import { buildActionLink, HISTORY_LINK } from '@townbell/common/links.js';

import { sql } from '../../server/platform/database.js';
import {
  LETTER_BODY,
  queueLetter,
  runAllAttempts,
} from '../support/fixtures/letters.js';
import { createOfficial } from '../support/fixtures/officials.js';
import { createUser } from '../support/fixtures/users.js';
import { readPdfPages } from '../support/pdf.js';
import { test } from './support/letterScenario.js';
import {
  fillField,
  findButton,
  findText,
  openLink,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect } from './support/test.js';

const OWN_TEXT = 'My children drink this water every day.';

async function openLetterForm(openPhone, { user, action }, methodName) {
  const page = await openPhone(user, { link: buildActionLink(action.id) });
  await pressButton(page, methodName);
  return page;
}

function findLetterField(page) {
  return page.getByRole('textbox', { name: 'Letter' });
}

function listOutboundMessages(server) {
  return server.database.query(
    sql`SELECT status, attempts FROM outbound_messages`,
  );
}

function listRecipients(server) {
  return server.mailbox.messages.flatMap(mail => mail.recipients).sort();
}

test('a prefilled letter to all three officials takes 3 taps from a card', async ({
  server,
  scenario: { user, publisher, action },
  openPhone,
}) => {
  await user.put(`/v1/publishers/${publisher.id}/follow`, { notify: false });
  const page = await openPhone(user);

  await pressButton(page, new RegExp(action.title));
  await pressButton(page, 'Email');
  await pressButton(page, 'Send to 3 officials');

  await expect(findText(page, 'Email on its way to 3 officials')).toBeVisible();
  await expect
    .poll(() => listRecipients(server))
    .toEqual([
      'marchetti@senate.test',
      'okafor@senate.test',
      'raman@house.test',
    ]);
});

test('acceptance 6: an email with a 10-character body shows an error and queues nothing', async ({
  server,
  scenario,
  openPhone,
}) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');

  await fillField(page, 'Letter', 'Vote no!!!');
  await pressButton(page, 'Send to 3 officials');

  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 20 characters.',
  );
  expect(await listOutboundMessages(server)).toEqual([]);
});

test('acceptance 7: a refused fax fails after 3 retries and history shows "Failed"', async ({
  server,
  scenario,
  openPhone,
}) => {
  server.mailbox.isRefusingLetters = true;
  const page = await openLetterForm(openPhone, scenario, 'Fax');
  await page.getByRole('checkbox', { name: 'Marchetti' }).click();
  await page.getByRole('checkbox', { name: 'Raman' }).click();
  await pressButton(page, 'Send to 1 official');
  await findText(page, 'Fax on its way').waitFor();
  await openLink(page, HISTORY_LINK);
  await findButton(page, /^Fax to Sen. Dana Okafor.*Queued/).waitFor();

  await runAllAttempts(server);

  await expect(
    findButton(page, /^Fax to Sen. Dana Okafor.*Failed/),
  ).toBeVisible();
  expect(await listOutboundMessages(server)).toEqual([
    { status: 'failed', attempts: 4 },
  ]);
});

test('field case: ZIP 01223 keeps its zero in the sign-off and in the fax PDF', async ({
  server,
  scenario: { action },
  openPhone,
}) => {
  await createOfficial(server, { state: 'MA', faxNumber: '+12025550150' });
  const user = await createUser(server, {
    zip: '01223',
    state: 'MA',
    district: 1,
  });
  const page = await openLetterForm(openPhone, { user, action }, 'Fax');
  await expect(findText(page, 'MA 01223')).toBeVisible();

  await pressButton(page, 'Send to 1 official');

  await expect
    .poll(() => listRecipients(server))
    .toEqual(['12025550150@fax.test']);
  const [pdfPage] = await readPdfPages(
    server.mailbox.messages[0].attachments[0].content,
  );
  expect(pdfPage).toContain('Sam Rivera\nMA 01223');
});

test('a draft survives a restart', async ({ scenario, openPhone }) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');
  await fillField(page, 'Letter', OWN_TEXT);

  await page.reload();
  await openLink(page, buildActionLink(scenario.action.id));
  await pressButton(page, 'Email');

  await expect(findLetterField(page)).toHaveValue(OWN_TEXT);
});

test('"Start over" restores the original letter', async ({
  scenario,
  openPhone,
}) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');
  await fillField(page, 'Letter', OWN_TEXT);

  await pressButton(page, 'Start over');
  await pressDialogButton(page, 'Start over');

  await expect(findLetterField(page)).toHaveValue(LETTER_BODY);
});

test('the edited text is kept for an official who was left out', async ({
  scenario,
  openPhone,
}) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');
  await fillField(page, 'Letter', OWN_TEXT);
  await page.getByRole('checkbox', { name: 'Raman' }).click();
  await pressButton(page, 'Send to 2 officials');

  await pressButton(page, 'Email');

  await expect(findLetterField(page)).toHaveValue(OWN_TEXT);
  await expect(
    page.getByRole('checkbox', { checked: true }),
  ).toHaveAccessibleName(/Raman/);
});

test('an official who has the letter shows "Already done"', async ({
  scenario,
  openPhone,
}) => {
  await queueLetter(scenario.user, scenario.action, scenario.okafor);

  const page = await openLetterForm(openPhone, scenario, 'Email');

  await expect(page.getByRole('group', { name: 'To' })).toContainText(
    /Okafor\s*Already done/,
  );
  await expect(findButton(page, 'Send to 2 officials')).toBeEnabled();
});

test('a fax names a character that it cannot print', async ({
  scenario,
  openPhone,
}) => {
  const page = await openLetterForm(openPhone, scenario, 'Fax');

  await fillField(page, 'Letter', `${OWN_TEXT} 💧`);
  await pressButton(page, 'Send to 3 officials');

  await expect(page.getByRole('alert')).toContainText("A fax can't print “💧”");
});

test('Send is disabled offline', async ({ scenario, openPhone }) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');

  await page.context().setOffline(true);

  await expect(findButton(page, 'Send to 3 officials')).toBeDisabled();
});

test('sending again after a lost response queues each letter once', async ({
  server,
  scenario,
  openPhone,
}) => {
  const page = await openLetterForm(openPhone, scenario, 'Email');
  await page.route(
    '**/letters',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  // Stops the app from learning the result by reloading the action.
  await page.route(`**/actions/${scenario.action.id}`, route => route.abort());
  await pressButton(page, 'Send to 3 officials');
  await findText(page, "We can't reach Townbell").waitFor();

  await pressButton(page, 'Send to 3 officials');

  await expect(findText(page, 'Email on its way to 3 officials')).toBeVisible();
  expect(await listOutboundMessages(server)).toHaveLength(3);
});
