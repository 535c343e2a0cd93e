// Calls that start in the same tick always share a read; HTTP requests only sometimes do.
import { DEFAULT_PAGE_SIZE } from '@townbell/common/constants.js';
import { getSortKey } from '@townbell/common/feeds/ordering.js';

import { createCommunityPageLoader } from '../../../server/feeds/community.js';
import { createForYouPageLoader } from '../../../server/feeds/forYou.js';
import { createFriendsPageLoader } from '../../../server/feeds/friends.js';
import { createBlock } from '../../support/fixtures/friendships.js';
import { setUpTestServer } from '../../support/testServer.js';
import { changeVisibility, setUpFeedScenario } from './scenario.js';

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

function buildPageRequest(viewer, overrides) {
  return {
    viewerId: viewer.id,
    limit: DEFAULT_PAGE_SIZE,
    after: null,
    ...overrides,
  };
}

function loadFirstPages(loadPage, viewers) {
  return Promise.all(viewers.map(viewer => loadPage(buildPageRequest(viewer))));
}

function listAuthorIds(page) {
  return page.items.map(item => item.userId);
}

test('For You gives each simultaneous viewer only their own completions', async () => {
  const { author, stranger, publisher } = scenario;
  for (const viewer of [author, stranger]) {
    await viewer.put(`/v1/publishers/${publisher.id}/follow`, {}).expect(200);
  }
  const { id } = await scenario.signPetition('private');

  const [authorPage, strangerPage] = await loadFirstPages(
    createForYouPageLoader(server.context),
    [author, stranger],
  );

  expect(authorPage.items[0].myCompletions).toMatchObject([{ id }]);
  expect(strangerPage.items[0].myCompletions).toEqual([]);
});

test('Friends gives each simultaneous viewer only their own friends', async () => {
  await scenario.signPetition('friends');

  const pages = await loadFirstPages(createFriendsPageLoader(server.context), [
    scenario.friend,
    scenario.stranger,
  ]);

  expect(pages.map(listAuthorIds)).toEqual([[scenario.author.id], []]);
});

test('Community applies a block to only one of two simultaneous viewers', async () => {
  const { author, friend, stranger } = scenario;
  await createBlock(server, author, stranger);
  await scenario.signPetition('public');

  const [friendPage, strangerPage] = await loadFirstPages(
    createCommunityPageLoader(server.context),
    [friend, stranger],
  );

  expect(listAuthorIds(friendPage)).toContain(author.id);
  expect(listAuthorIds(strangerPage)).not.toContain(author.id);
});

test('Community does not reuse its first page for a later request', async () => {
  const loadPage = createCommunityPageLoader(server.context);
  const completion = await scenario.signPetition('public');
  await loadPage(buildPageRequest(scenario.stranger));
  await changeVisibility(scenario.author, completion, 'private');

  const page = await loadPage(buildPageRequest(scenario.stranger));

  expect(listAuthorIds(page)).not.toContain(scenario.author.id);
});

test('simultaneous requests keep their own cursors and limits', async () => {
  const { author, friend, stranger } = scenario;
  for (const user of [author, friend, stranger]) {
    await scenario.signPetition('public', user);
  }
  const loadPage = createCommunityPageLoader(server.context);
  const { items } = await loadPage(buildPageRequest(stranger));

  const pages = await Promise.all([
    loadPage(buildPageRequest(stranger, { limit: 1 })),
    loadPage(
      buildPageRequest(stranger, { limit: 2, after: getSortKey(items[0]) }),
    ),
  ]);

  expect(pages.map(page => page.items)).toEqual([
    items.slice(0, 1),
    items.slice(1, 3),
  ]);
});
