import {
  buildConsoleLink,
  buildEventLink,
  HISTORY_LINK,
} from '@townbell/common/links.js';

import { createAction } from '../support/fixtures/actions.js';
import { createEvent } from '../support/fixtures/events.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import {
  APPLICATION_CONTENT,
  createPublisher,
} from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import {
  fillField,
  findText,
  openLink,
  openTab,
  pressButton,
} from './support/phone.js';
import { expect, test } from './support/test.js';

function findHistoryHeading(page) {
  return page.getByRole('heading', { name: 'History', exact: true });
}

/** Delays writes to `urlPattern` until a link has opened History. */
function openHistoryDuringRequest(page, urlPattern) {
  return page.route(urlPattern, async route => {
    if (route.request().method() !== 'GET') {
      await openLink(page, HISTORY_LINK);
      await findHistoryHeading(page).waitFor();
    }
    await route.continue();
  });
}

async function openDraftEditor({ server, openPhone }) {
  await createNewYorkDelegation(server);
  const publisher = await createPublisher(server);
  await createAction(server, publisher, { state: 'draft', publishedAt: null });
  const page = await openPhone(publisher.editor, {
    link: buildConsoleLink(publisher.id),
  });
  await pressButton(page, 'Edit');
  return page;
}

test('a screen opened while an event is saved stays open', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server);
  const draft = await createEvent(server, publisher, { status: 'draft' });
  const page = await openPhone(publisher.editor, {
    link: buildEventLink(draft.id),
  });
  await pressButton(page, 'Edit');
  await fillField(page, 'Title', 'Rally');
  await openHistoryDuringRequest(page, `**/v1/events/${draft.id}`);

  await pressButton(page, 'Save and preview');

  await expect(findText(page, 'Changes saved')).toBeVisible();
  await expect(findHistoryHeading(page)).toBeVisible();
});

test('a screen opened while an action is published stays open', async ({
  server,
  openPhone,
}) => {
  const page = await openDraftEditor({ server, openPhone });
  await pressButton(page, 'Review and publish');
  await openHistoryDuringRequest(page, '**/publish');

  await pressButton(page, 'Publish and notify');

  await expect(findText(page, 'Your action is live')).toBeVisible();
  await expect(findHistoryHeading(page)).toBeVisible();
});

test('a screen opened while an application is declined stays open', async ({
  server,
  openPhone,
}) => {
  const applicant = await createUser(server);
  await applicant.post('/v1/publishers', APPLICATION_CONTENT).expect(201);
  const page = await openPhone(await createUser(server, { role: 'admin' }));
  await openTab(page, 'Me');
  await pressButton(page, 'Admin Console');
  await pressButton(page, /^Publishers/);
  await pressButton(page, new RegExp(APPLICATION_CONTENT.name));
  await pressButton(page, 'Decline');
  await openHistoryDuringRequest(page, '**/decline');

  await pressButton(page, 'Decline application');

  await expect(findText(page, 'Application declined')).toBeVisible();
  await expect(findHistoryHeading(page)).toBeVisible();
});

test('leaving a draft while it is checked does not open its confirmation', async ({
  server,
  openPhone,
}) => {
  const page = await openDraftEditor({ server, openPhone });
  await page.route('**/check', async route => {
    await pressButton(page, 'Back');
    await route.continue();
  });
  const checkResponse = page.waitForResponse('**/check');

  await pressButton(page, 'Review and publish');
  await checkResponse;

  await openTab(page, 'Events');
  await expect(findText(page, 'No events yet')).toBeVisible();
});

test('a screen opened while an event is duplicated stays open', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server);
  const event = await createEvent(server, publisher);
  const page = await openPhone(publisher.editor, {
    link: buildEventLink(event.id),
  });
  await pressButton(page, /options/);
  await openHistoryDuringRequest(page, '**/duplicate');

  await pressButton(page, /^Duplicate/);

  await expect(findText(page, 'Copied to a new draft')).toBeVisible();
  await expect(findHistoryHeading(page)).toBeVisible();
});
