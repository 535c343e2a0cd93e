import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { findButton, findText, pressButton } from './support/phone.js';
import { expect, test } from './support/test.js';

let publisher;
let user;

test.beforeEach(async ({ server }) => {
  publisher = await createPublisher(server);
  user = await createUser(server);
});

async function listFollows() {
  return (await user.get('/v1/me/follows')).body.items;
}

test('a user searches Discover and follows a publisher', async ({
  server,
  openPhone,
}) => {
  await createPublisher(server, { name: 'Fair Vote League' });
  const page = await openPhone(user, { link: 'townbell://discover' });
  await expect(findText(page, 'Fair Vote League')).toBeVisible();

  await page.getByRole('searchbox').fill('water');
  await expect(findText(page, 'Fair Vote League')).toBeHidden();
  await pressButton(page, 'Follow Clean Water Now');

  await expect(findText(page, '1 follower')).toBeVisible();
  await expect.poll(listFollows).toMatchObject([{ id: publisher.id }]);
});

test('the profile’s switch mutes a followed publisher', async ({
  openPhone,
}) => {
  await user.put(`/v1/publishers/${publisher.id}/follow`);
  const page = await openPhone(user, {
    link: `townbell://publishers/${publisher.id}`,
  });

  await page.getByRole('switch', { name: 'Notifications' }).click();

  await expect.poll(listFollows).toMatchObject([{ notify: false }]);
});

test('a failed follow is reverted with a message', async ({ openPhone }) => {
  const page = await openPhone(user, { link: 'townbell://discover' });
  await page.route('**/follow', route => route.abort());

  await pressButton(page, 'Follow Clean Water Now');

  await expect(findText(page, "We can't reach Townbell")).toBeVisible();
  await expect(findButton(page, 'Follow Clean Water Now')).toBeVisible();
});
