import {
  APPLICATION_CONTENT,
  createPublisher,
} from '../support/fixtures/publishers.js';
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

const CONSOLE_LINK = 'townbell://console';

async function openReview({ server, openPhone }, publisherName) {
  const page = await openPhone(await createUser(server, { role: 'admin' }));
  await openTab(page, 'Me');
  await pressButton(page, 'Admin Console');
  await pressButton(page, /^Publishers/);
  await pressButton(page, new RegExp(publisherName));
  return page;
}

test('a citizen applies, an admin verifies, and the console opens', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await createUser(server));
  await openTab(page, 'Me');
  await pressButton(page, 'Become a publisher');
  await pressButton(page, 'Start an application');
  await fillField(page, 'Name', 'Fair Vote League');
  await fillField(page, 'Bio', 'Every eligible voter, every election.');
  await fillField(page, 'Website', 'fairvote.test');
  await pressButton(page, 'Send application');
  await expect(findText(page, 'Waiting for an admin')).toBeVisible();

  const adminPage = await openReview({ server, openPhone }, 'Fair Vote League');
  await pressButton(adminPage, 'Verify');
  await pressDialogButton(adminPage, 'Verify');
  await expect(
    findText(adminPage, 'Fair Vote League is verified'),
  ).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /publisher/i);
  await expect(findButton(page, 'New action')).toBeVisible();
});

test('the applicant reads the reason for a declined application', async ({
  server,
  openPhone,
}) => {
  const applicant = await createUser(server);
  await applicant.post('/v1/publishers', APPLICATION_CONTENT);
  const adminPage = await openReview(
    { server, openPhone },
    APPLICATION_CONTENT.name,
  );

  await pressButton(adminPage, 'Decline');
  await fillField(adminPage, 'Reason (optional)', 'The website is down.');
  await pressButton(adminPage, 'Decline application');
  await expect(findText(adminPage, 'Nothing to review')).toBeVisible();

  const page = await openPhone(applicant, { link: CONSOLE_LINK });
  await expect(findText(page, 'The website is down.')).toBeVisible();
});

test('an editor’s new domain takes effect once an admin approves it', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server, {
    website: 'https://cleanwater.test/',
  });
  const page = await openPhone(publisher.editor, { link: CONSOLE_LINK });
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
