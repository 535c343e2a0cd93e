import { createFieldCaseDistricts } from '../support/fixtures/districts.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findText,
  pressButton,
  signInByEmail,
} from './support/phone.js';
import { expect, test } from './support/test.js';
import { scaleText } from './support/textScale.js';

const EMPTY_PROFILE = {
  displayName: null,
  zip: null,
  state: null,
  district: null,
};

async function enterZip({ server, openPhone }, zip, phoneOptions) {
  await createFieldCaseDistricts(server);
  const user = await createUser(server, {
    ...EMPTY_PROFILE,
    isOnboarded: false,
  });
  const page = await openPhone(user, phoneOptions);
  await fillField(page, 'Name', 'Sam Rivera');
  await fillField(page, 'ZIP code', zip);
  return { page, user };
}

async function saveProfile(page, user) {
  await pressButton(page, 'Continue');
  await findButton(page, 'Done').waitFor();
  const { body } = await user.get('/v1/me');
  return body;
}

function findSenators(page) {
  return findText(page, /^Sen\. /);
}

test('acceptance 1: ZIP 10001 lists one House member and two senators', async ({
  server,
  openPhone,
}) => {
  await createNewYorkDelegation(server);
  const page = await openPhone();

  await signInByEmail(page, server, 'new@example.test');
  await fillField(page, 'ZIP code', '10001');

  await expect(findText(page, /^(Sen|Rep)\. /)).toHaveText([
    'Sen. Luis Marchetti',
    'Sen. Dana Okafor',
    'Rep. Priya Raman',
  ]);
});

test('field case: 43125-1133 asks the user to choose OH-15 or OH-2', async ({
  server,
  openPhone,
}) => {
  const { page, user } = await enterZip({ server, openPhone }, '43125-1133');
  await expect(page.getByRole('radio', { checked: false })).toContainText([
    'OH-15Rep. Robin Bellamy',
    'OH-2Rep. Robin Abbott',
  ]);

  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Choose your district.');
  await page.getByRole('radio', { name: 'OH-2' }).click();

  expect(await saveProfile(page, user)).toMatchObject({
    zip: '43125',
    state: 'OH',
    district: 2,
  });
});

test('field case: in 38769 the senators follow the choice', async ({
  server,
  openPhone,
}) => {
  const { page } = await enterZip({ server, openPhone }, '38769');

  await page.getByRole('radio', { name: 'MS-2' }).click();
  await expect(findSenators(page)).toHaveText([/JuniorMS/, /SeniorMS/]);

  await page.getByRole('radio', { name: 'AR-1' }).click();
  await expect(findSenators(page)).toHaveText([/JuniorAR/, /SeniorAR/]);
});

for (const [zip, houseText, senatorCount] of [
  ['01223', 'MA-1', 2],
  ['20001', 'Del. Robin Fontaine', 0],
  ['05401', 'VT at-large', 2],
  ['94541', 'seat vacant', 2],
]) {
  test(`field case: ${zip} shows "${houseText}" and ${senatorCount} senators`, async ({
    server,
    openPhone,
  }) => {
    const { page } = await enterZip({ server, openPhone }, zip);

    await expect(findText(page, houseText)).toBeVisible();
    await expect(findSenators(page)).toHaveCount(senatorCount);
  });
}

test('an unlisted ZIP offers pickers with the state preselected', async ({
  server,
  openPhone,
}) => {
  const { page, user } = await enterZip({ server, openPhone }, '43299');
  await expect(findText(page, "We couldn't match your address")).toBeVisible();

  await pressButton(page, /^District:/);
  await page.getByRole('radio', { name: 'District 15' }).click();

  expect(await saveProfile(page, user)).toMatchObject({
    state: 'OH',
    district: 15,
  });
});

test('the pickers override a match', async ({ server, openPhone }) => {
  const { page, user } = await enterZip({ server, openPhone }, '01223');

  await pressButton(page, 'Choose a different district');
  await pressButton(page, 'State: Massachusetts');
  await page.getByRole('radio', { name: 'Vermont' }).click();

  expect(await saveProfile(page, user)).toMatchObject({
    zip: '01223',
    state: 'VT',
    district: 0,
  });
});

test('skipping opens For You with an empty profile', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server, {
    ...EMPTY_PROFILE,
    isOnboarded: false,
  });
  const page = await openPhone(user);

  await pressButton(page, 'Skip');

  await expect(page.getByRole('heading', { name: 'For You' })).toBeVisible();
  expect((await user.get('/v1/me')).body).toMatchObject(EMPTY_PROFILE);
});

test('a suggested publisher can be followed', async ({ server, openPhone }) => {
  await createPublisher(server);
  const { page, user } = await enterZip({ server, openPhone }, '01223');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Follow Clean Water Now');

  await expect
    .poll(async () => (await user.get('/v1/me/follows')).body.items)
    .toMatchObject([{ name: 'Clean Water Now' }]);
});

test("field case: onboarding's buttons can be reached at the largest text size", async ({
  server,
  openPhone,
}) => {
  await createPublisher(server);
  const { page } = await enterZip({ server, openPhone }, '43125', {
    viewport: { width: 320, height: 568 },
  });
  const districtOption = page.getByRole('radio', { name: 'OH-2' });
  await districtOption.waitFor();

  await scaleText(page, 3);
  await districtOption.click();
  await expect(findButton(page, 'Skip')).toBeInViewport({ ratio: 1 });
  await expect(findButton(page, 'Continue')).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Continue');
  await findButton(page, 'Follow Clean Water Now').waitFor();
  await scaleText(page, 3);
  await expect(findButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});
