import { readFixture } from '../support/directoryFiles.js';
import { importTexts } from '../support/directoryImport.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findExternalApp,
  findText,
  openLink,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

test.beforeEach(({ server }) =>
  importTexts(
    server,
    ['members.csv', 'offices.csv', 'zips.csv'].map(readFixture),
    { asOf: '2020-06-15' },
  ),
);

async function openMyOfficials(openPhone, user) {
  const page = await openPhone(user);
  await openTab(page, 'Me');
  await pressButton(page, 'My officials');
  return page;
}

async function openAdminDirectory({ server, openPhone }) {
  const admin = await createUser(server, { role: 'admin' });
  const page = await openPhone(admin, { timezoneId: 'America/Los_Angeles' });
  await openTab(page, 'Me');
  await pressButton(page, 'Admin Console');
  await pressButton(page, /^Officials directory/);
  return page;
}

async function chooseOption(page, label, option) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('My officials opens offline without having been opened before', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createUser(server));
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Priya Raman'),
  );
  await page.context().setOffline(true);

  await openTab(page, 'Me');
  await pressButton(page, 'My officials');

  await expect(findButton(page, /Rep\. Priya Raman/)).toContainText(
    '(202) 555-0119',
  );
});

test('a new address replaces My officials', async ({ server, openPhone }) => {
  const page = await openMyOfficials(openPhone, await createUser(server));

  await pressButton(page, 'Change address or district');
  await fillField(page, 'ZIP code', '20001');
  await pressButton(page, 'Save');

  await expect(findButton(page, /^(Sen|Rep|Del)\. /)).toHaveText([
    /Del\. Robin Fontaine/,
  ]);
});

test('My officials asks again when a new ZIP table splits the ZIP', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server, { district: 10 });
  await importTexts(server, [`${readFixture('zips.csv')}10001,NY,13,0.2`]);
  const page = await openMyOfficials(openPhone, user);

  await pressButton(page, 'Choose your district');
  await page.getByRole('radio', { name: 'NY-12' }).click();
  await pressButton(page, 'Save');

  await expect(findButton(page, /Rep\. Priya Raman/)).toBeVisible();
});

test('an admin sees the date of a stale directory, with a warning', async ({
  server,
  openPhone,
}) => {
  const page = await openAdminDirectory({ server, openPhone });

  await expect(findText(page, 'As of June 15, 2020')).toBeVisible();
  await expect(findText(page, 'This directory is out of date')).toBeVisible();
});

test('field case: office number 612-5550100 dials +16125550100', async ({
  server,
  openPhone,
}) => {
  const page = await openAdminDirectory({ server, openPhone });
  await pressButton(page, /Rep\. Priya Raman/);
  await pressButton(page, 'Add an office');
  const office = page.getByRole('group', { name: 'Office 2' });
  await fillField(office, 'City', 'Chelsea');
  await fillField(office, 'Phone', '612-5550100');
  await pressButton(page, 'Save');
  await findText(page, 'Saved Rep. Priya Raman').waitFor();

  await openLink(page, 'townbell://officials');
  await pressButton(page, /Rep\. Priya Raman.*555-0119/);
  await page.getByRole('link', { name: '(612) 555-0100' }).click();

  await expect(findExternalApp(page, 'Dialer')).toContainText('+16125550100');
});

test('an admin finds and deactivates an official', async ({
  server,
  openPhone,
}) => {
  const page = await openAdminDirectory({ server, openPhone });
  await page.getByRole('searchbox').fill('pena');
  await expect(findButton(page, /^(Sen|Rep|Del)\. /)).toHaveCount(1);

  await pressButton(page, /José Peña/);
  await page.getByRole('switch', { name: 'Active' }).click();
  await pressButton(page, 'Save');
  await pressDialogButton(page, 'Deactivate');

  await expect(findButton(page, /José Peña/)).toContainText('Inactive');
});

test('an official refused for a taken seat is added after choosing another', async ({
  server,
  openPhone,
}) => {
  const page = await openAdminDirectory({ server, openPhone });
  await pressButton(page, 'Add an official');
  await fillField(page, 'Full name', 'Lee Abbott');
  await fillField(page, 'Last name', 'Abbott');
  await fillField(page, 'Party', 'Independent');
  await chooseOption(page, 'State', 'New York');
  await chooseOption(page, 'District', 'District 12');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert').first()).toContainText(
    'Already represented by Rep. Priya Raman',
  );

  await chooseOption(page, 'District', 'District 13');
  await pressButton(page, 'Save');

  await expect(findButton(page, /Rep\. Lee Abbott/)).toContainText('NY-13');
});
