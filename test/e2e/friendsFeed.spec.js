import { buildActionLink } from '@townbell/common/links.js';

import { createAction } from '../support/fixtures/actions.js';
import { createCompletion } from '../support/fixtures/completions.js';
import { createEvent, sendRsvp } from '../support/fixtures/events.js';
import { createFriendship } from '../support/fixtures/friendships.js';
import { createPublisher } from '../support/fixtures/publishers.js';
import { createUser } from '../support/fixtures/users.js';
import { waitForSubscription } from './support/feeds.js';
import { findButton, findText, openTab, pressButton } from './support/phone.js';
import { expect, test } from './support/test.js';

async function openFriendsFeed(server, openPhone) {
  const author = await createUser(server, { displayName: 'Maya Torres' });
  const friend = await createUser(server);
  await createFriendship(server, author, friend);
  const friendPage = await openPhone(friend);
  await openTab(friendPage, 'Friends');
  await expect(findButton(friendPage, 'Find Friends')).toBeVisible();
  return { author, friend, friendPage };
}

/** Opens Community and returns the raw frames that its browser receives from then on. */
async function recordCommunityFrames(server, page, user) {
  await openTab(page, 'Community');
  const socket = await waitForSubscription(server, user, 'community');
  const frames = [];
  page.on('websocket', webSocket =>
    webSocket.on('framereceived', frame => frames.push(frame.payload)),
  );
  // Playwright reports only sockets that open after the listener is added.
  socket.disconnect(true);
  await waitForSubscription(server, user, 'community');
  return frames;
}

test('acceptance 9: a Friends completion reaches a friend, and nothing of it reaches a non-friend', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, await createPublisher(server), {
    methods: ['petition'],
  });
  const { author, friend, friendPage } = await openFriendsFeed(
    server,
    openPhone,
  );
  const stranger = await createUser(server);
  const strangerPage = await openPhone(stranger);
  const frames = await recordCommunityFrames(server, strangerPage, stranger);
  const authorPage = await openPhone(author, {
    link: buildActionLink(action.id),
  });

  await pressButton(authorPage, /^Sign/);
  await expect(
    authorPage.getByRole('textbox', { name: 'Your name' }),
  ).toBeVisible();
  await expect(findText(authorPage, 'Visible to Friends')).toBeVisible();
  await pressButton(authorPage, 'Sign');
  await expect(findText(friendPage, 'Maya Torres signed')).toBeVisible();

  // A later public row proves that the non-friend's stream is live and has caught up.
  await createCompletion(
    server,
    await createUser(server, { displayName: 'Jonah Ortiz' }),
    action,
  );
  await expect(findText(strangerPage, 'Jonah Ortiz signed')).toBeVisible();
  await expect(findText(strangerPage, 'Maya Torres')).toBeHidden();
  const { body: feedPage } = await friend.get('/v1/feeds/friends');
  const receivedText = frames.join('\n');
  expect(receivedText).toContain('Jonah Ortiz');
  for (const secret of [author.id, author.displayName, feedPage.items[0].id]) {
    expect(receivedText).not.toContain(secret);
  }
});

test("a friend's RSVP arrives live and opens its event", async ({
  server,
  openPhone,
}) => {
  const event = await createEvent(server, await createPublisher(server));
  const { author, friendPage } = await openFriendsFeed(server, openPhone);

  await sendRsvp(author, event);
  await pressButton(friendPage, /Maya Torres is going to/);

  await expect(findText(friendPage, event.description)).toBeVisible();
});

test('being unfriended takes the rows off an open Friends feed', async ({
  server,
  openPhone,
}) => {
  const action = await createAction(server, await createPublisher(server));
  const { author, friend, friendPage } = await openFriendsFeed(
    server,
    openPhone,
  );
  await createCompletion(server, author, action, { visibility: 'friends' });
  await expect(findText(friendPage, 'Maya Torres signed')).toBeVisible();

  await author.delete(`/v1/friends/${friend.id}`);

  await expect(findText(friendPage, 'Maya Torres signed')).toBeHidden();
});
