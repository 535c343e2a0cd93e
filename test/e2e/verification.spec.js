import { buildConsoleLink } from '@townbell/common/links.js';

import {
  APPLICATION_CONTENT,
  createPublisher,
} from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

async function openReview({ server, openPhone }, publisherName) {
  const page = await openPhone(await createUser(server, { role: 'admin' }));
  await openTab(page, 'Me');
  await pressButton(page, 'Admin Console');
  await pressButton(page, /^Publishers/);
  await pressButton(page, new RegExp(publisherName));
  return page;
}

test('the notice of a declined application opens its reason', async ({
  server,
  openPhone,
}) => {
  // The console would otherwise open on the publisher that they already edit.
  const { editor: applicant } = await createPublisher(server);
  await applicant.post('/v1/publishers', APPLICATION_CONTENT);
  const page = await openPhone(applicant);
  const adminPage = await openReview(
    { server, openPhone },
    APPLICATION_CONTENT.name,
  );

  await pressButton(adminPage, 'Decline');
  await fillField(adminPage, 'Reason (optional)', 'The website is down.');
  await pressButton(adminPage, 'Decline application');
  await expect(findText(adminPage, 'Nothing to review')).toBeVisible();

  await pressButton(page, /^Application declined/);
  await expect(findText(page, 'The website is down.')).toBeVisible();
});

test('an editor’s new domain takes effect once an admin approves it', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server, {
    website: 'https://cleanwater.test/',
  });
  const page = await openPhone(publisher.editor, {
    link: buildConsoleLink(publisher.id),
  });
  await pressButton(page, 'More options');
  await pressDialogButton(page, 'Edit profile');
  await fillField(
    page,
    'Donation domains (optional)',
    'cleanwater.test, https://fund.test/give',
  );
  await pressButton(page, 'Save profile');
  await expect(
    findText(page, 'The domains are waiting for an admin'),
  ).toBeVisible();

  const adminPage = await openReview({ server, openPhone }, publisher.name);
  await pressButton(adminPage, 'Approve change');
  await pressDialogButton(adminPage, 'Approve');
  await expect(findText(adminPage, 'Change approved')).toBeVisible();

  const { body } = await publisher.editor.get(`/v1/publishers/${publisher.id}`);
  expect(body.domains).toEqual(['cleanwater.test', 'fund.test']);
});

test('an admin adds an editor by email address', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server, { requestedDomains: [] });
  const user = await createUser(server, { displayName: 'Noor Haddad' });
  const page = await openReview({ server, openPhone }, publisher.name);

  await fillField(page, "New editor's email address", user.email);
  await pressButton(page, 'Add editor');

  await expect(findText(page, 'Noor Haddad')).toBeVisible();
});
