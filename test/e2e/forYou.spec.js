import { createAction, publishAction } from '../support/fixtures/actions.js';
import { createCompletion } from '../support/fixtures/completions.js';
import { createNewYorkDelegation } from '../support/fixtures/officials.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { waitForSubscription } from './support/feeds.js';
import { findButton, findText } from './support/phone.js';
import { expect, test } from './support/test.js';

async function openFollowedFeed(server, openPhone) {
  await createNewYorkDelegation(server);
  const publisher = await createPublisher(server);
  const action = await createAction(server, publisher);
  const follower = await createUser(server);
  await follower.put(`/v1/publishers/${publisher.id}/follow`, {
    notify: false,
  });
  const page = await openPhone(follower);
  await waitForSubscription(server, follower, 'for-you');
  return { action, page, publisher };
}

test('acceptance 2: For You without follows shows the empty state and Discover', async ({
  server,
  openPhone,
}) => {
  await createAction(server, await createPublisher(server));

  const page = await openPhone(await createUser(server));

  await expect(
    findText(page, 'Follow organizations to see their calls to action'),
  ).toBeVisible();
  await expect(findButton(page, 'Discover')).toBeVisible();
});

test('a newly published card tops an open For You', async ({
  server,
  openPhone,
}) => {
  const { action, page, publisher } = await openFollowedFeed(server, openPhone);

  await publishAction(publisher, { title: 'Fund late-night bus service' });

  await expect(async () => {
    const newCard = await findText(
      page,
      'Fund late-night bus service',
    ).boundingBox();
    const oldCard = await findText(page, action.title).boundingBox();
    expect(newCard.y).toBeGreaterThan(0);
    expect(newCard.y).toBeLessThan(oldCard.y);
  }).toPass();
});

test("a card's count follows another person's private signature", async ({
  server,
  openPhone,
}) => {
  const { action, page } = await openFollowedFeed(server, openPhone);

  await createCompletion(server, await createUser(server), action, {
    visibility: 'private',
  });

  await expect(findText(page, '1 person took action')).toBeVisible();
});
