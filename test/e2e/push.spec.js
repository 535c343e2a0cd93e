import { buildActionLink } from '@townbell/common/links.js';

import { createAction } from '../support/fixtures/actions.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import {
  createFollowedPublisher,
  createFollower,
  listInbox,
  publishAndSend,
} from '../support/fixtures/push.js';
import { createUser } from '../support/fixtures/users.js';
import {
  findButton,
  findNotification,
  findText,
  openTab,
  pressButton,
  pressDialogButton,
  returnToApp,
  signInByEmail,
} from './support/phone.js';
import { expect, test } from './support/test.js';

const FEDERAL_HOLIDAY_TIME = '2027-01-18T17:00:00Z';

const findHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function getTopEdge(locator) {
  return (await locator.boundingBox()).y;
}

/** Locates an action's card, which unlike its notification is inside the app. */
function findCard(page, action) {
  return findText(page, action.title).and(page.locator('#app *'));
}

test('acceptance 3: a published action is pushed to a follower and tops their feed', async ({
  server,
  openPhone,
}) => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const olderAction = await createAction(server, publisher, {
    title: 'Fund late-night bus service',
  });
  const draft = await createAction(server, publisher, {
    state: 'draft',
    publishedAt: null,
  });
  const followerPage = await openPhone(follower);
  await findCard(followerPage, olderAction).waitFor();
  const editorPage = await openPhone(publisher.editor);

  await openTab(editorPage, 'Me');
  await pressButton(editorPage, 'Publisher Console');
  await pressButton(editorPage, 'Edit');
  await pressButton(editorPage, 'Review and publish');
  await expect(
    findText(editorPage, 'Will be notified').locator('..'),
  ).toHaveText('Will be notified1');
  await pressButton(editorPage, 'Publish and notify');

  await expect(findNotification(followerPage, draft.title)).toBeVisible();
  await expect(async () => {
    expect(await getTopEdge(findCard(followerPage, draft))).toBeLessThan(
      await getTopEdge(findCard(followerPage, olderAction)),
    );
  }).toPass();
});

test('tapping a push opens its action and counts as opened', async ({
  server,
  openPhone,
}) => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const page = await openPhone(follower);
  const action = await publishAndSend(server, publisher);

  await findNotification(page, action.title).click();

  await expect(findHeading(page, action.title)).toBeVisible();
  await expect
    .poll(
      async () =>
        (await publisher.editor.get(`/v1/actions/${action.id}/funnel`)).body,
    )
    .toMatchObject({ deliveredCount: 1, openedCount: 1 });
});

test('a muted follower gets the card without a push', async ({
  server,
  openPhone,
}) => {
  const publisher = await createPublisher(server);
  const olderAction = await createAction(server, publisher, {
    title: 'Fund late-night bus service',
  });
  const page = await openPhone(
    await createFollower(server, publisher, { notify: false }),
  );
  await findCard(page, olderAction).waitFor();

  const action = await publishAndSend(server, publisher);

  await expect(findCard(page, action)).toBeInViewport();
  await expect(findNotification(page, action.title)).toBeHidden();
});

test('pushes missed offline arrive as one summary that opens the inbox', async ({
  server,
  openPhone,
}) => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const page = await openPhone(follower);
  await page.context().setOffline(true);
  await findText(page, 'Offline').first().waitFor();
  await publishAndSend(server, publisher, {
    title: 'Fund late-night bus service',
  });
  await publishAndSend(server, publisher);

  await page.context().setOffline(false);
  await findNotification(
    page,
    '2 calls to action from Clean Water Now',
  ).click();

  await expect(findHeading(page, 'Notifications')).toBeVisible();
  await expect(findText(page, 'Fund late-night bus service')).toBeVisible();
});

test("viewing the inbox clears the bell's badge", async ({
  server,
  openPhone,
}) => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const page = await openPhone(follower);
  await publishAndSend(server, publisher);

  await pressButton(page, 'Notifications, 1 unread');
  await page.getByRole('img', { name: 'Unread' }).waitFor();
  await pressButton(page, 'Back');

  await expect(findButton(page, 'Notifications')).toBeVisible();
});

test("a publisher's switch in Me mutes its pushes", async ({
  server,
  openPhone,
}) => {
  const { publisher, follower } = await createFollowedPublisher(server);
  const page = await openPhone(follower);
  await openTab(page, 'Me');
  await pressButton(page, 'Notifications');

  const saving = page.waitForResponse('**/follow');
  await page
    .getByRole('switch', { name: 'Notifications from Clean Water Now' })
    .click();
  await saving;
  await publishAndSend(server, publisher);

  expect(await listInbox(follower)).toEqual([]);
});

test('field case: a link opened on a fresh install opens after sign-in and onboarding', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, await createPublisher(server));
  const page = await openPhone(null, { link: buildActionLink(action.id) });

  await signInByEmail(page, server, 'newcomer@example.test');
  await pressButton(page, /^Skip/);

  await expect(findHeading(page, action.title)).toBeVisible();
});

test('a reminder does not ask for permission before the first follow', async ({
  server,
  openPhone,
}) => {
  await createNewYorkDelegation(server);
  const action = await createAction(server, await createPublisher(server));
  const page = await openPhone(null, { link: buildActionLink(action.id) });
  await page.clock.setSystemTime(FEDERAL_HOLIDAY_TIME);
  await signInByEmail(page, server, (await createUser(server)).email);

  await pressButton(page, 'Remind me');

  await expect(page.getByRole('alert')).toHaveText(
    'Reminders need notifications. Follow Clean Water Now to turn them on.',
  );
  await expect(findButton(page, 'Allow')).toBeHidden();
});

test.describe('after the first follow', () => {
  async function followOnFreshInstall(server, openPhone) {
    await createPublisher(server);
    const page = await openPhone();
    await signInByEmail(page, server, (await createUser(server)).email);
    await findButton(page, 'Discover').last().click();
    await pressButton(page, /^Follow/);
    return page;
  }

  test('allowing notifications offers instant alerts', async ({
    server,
    openPhone,
  }) => {
    const page = await followOnFreshInstall(server, openPhone);

    await pressButton(page, 'Allow');
    await pressDialogButton(page, 'Turn on');

    await pressButton(page, 'Back');
    await openTab(page, 'Me');
    await pressButton(page, 'Notifications');
    await expect(
      page.getByRole('switch', { name: 'Instant alerts' }),
    ).toBeChecked();
  });

  test('a denial shows "Notifications off" until settings allow them', async ({
    server,
    openPhone,
  }) => {
    const page = await followOnFreshInstall(server, openPhone);
    await pressButton(page, "Don't allow");
    await pressButton(page, 'Back');
    await openTab(page, 'Me');

    await pressButton(page, /^Notifications off/);
    await page.getByRole('checkbox', { name: 'Allow notifications' }).check();
    await returnToApp(page);

    await expect(findButton(page, /^Notifications off/)).toBeHidden();
  });
});
