import { buildEventLink } from '@townbell/common/links.js';

import { createAction } from '../support/fixtures/actions.js';
import { createCompletion } from '../support/fixtures/completions.js';
import { createEvent } from '../support/fixtures/events.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

async function openReportQueue(server, openPhone) {
  const adminPhone = await openPhone(
    await createUser(server, { role: 'admin' }),
  );
  await openTab(adminPhone, 'Me');
  await pressButton(adminPhone, 'Admin Console');
  await pressButton(adminPhone, /^Reports/);
  return adminPhone;
}

test('an admin removes an event that a citizen reported', async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, await createPublisher(server));
  const citizen = await createUser(server);
  const citizenPhone = await openPhone(citizen, {
    link: buildEventLink(event.id),
  });
  await pressButton(citizenPhone, 'More options');
  await pressDialogButton(citizenPhone, 'Report');
  await fillField(citizenPhone, "What's wrong?", 'This venue does not exist.');
  await pressButton(citizenPhone, 'Send report');
  await expect(findButton(citizenPhone, 'Going')).toBeVisible();
  await expect(findText(citizenPhone, 'Report sent')).toBeVisible();

  const adminPhone = await openReportQueue(server, openPhone);
  await expect(
    findText(adminPhone, 'This venue does not exist.'),
  ).toBeVisible();
  await pressButton(adminPhone, 'Remove');
  await pressDialogButton(adminPhone, 'Remove');

  await expect(findText(adminPhone, 'No open reports')).toBeVisible();
  expect((await citizen.get(`/v1/events/${event.id}`)).status).toBe(404);
});

test('leaving a form during its request does not close the screen behind it', async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, await createPublisher(server));
  const page = await openPhone(await createUser(server), {
    link: buildEventLink(event.id),
  });
  await page.route('**/v1/reports', async route => {
    await pressButton(page, 'Back');
    await route.continue();
  });
  await pressButton(page, 'More options');
  await pressDialogButton(page, 'Report');
  await fillField(page, "What's wrong?", 'This venue does not exist.');

  await pressButton(page, 'Send report');

  await expect(findText(page, 'Report sent')).toBeVisible();
  await expect(findButton(page, 'Going')).toBeVisible();
});

test('suspending a reported person takes them off an open Community feed', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, await createPublisher(server));
  const author = await createUser(server, { displayName: 'Maya Torres' });
  await createCompletion(server, author, action);
  const citizenPhone = await openPhone(await createUser(server));
  await openTab(citizenPhone, 'Community');
  await pressButton(citizenPhone, 'Options for Maya Torres');
  await pressDialogButton(citizenPhone, 'Report');
  await fillField(citizenPhone, "What's wrong?", 'Impersonation.');
  await pressButton(citizenPhone, 'Send report');
  await findText(citizenPhone, 'Report sent').waitFor();

  const adminPhone = await openReportQueue(server, openPhone);
  await pressButton(adminPhone, 'Suspend');
  await pressDialogButton(adminPhone, 'Suspend');

  await expect(findText(citizenPhone, 'No public activity yet')).toBeVisible();
});
