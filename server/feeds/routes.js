import { buildSinglePage, parsePageQuery } from '../platform/paging.js';
import { createCommunityPageLoader } from './community.js';
import { createForYouPageLoader } from './forYou.js';
import { createFriendsPageLoader } from './friends.js';
import { createMostActiveLister } from './mostActive.js';

function createPageHandler(loadPage) {
  return async (request, response) => {
    const { limit, after } = parsePageQuery(request.query);
    response.json(await loadPage({ viewerId: request.user.id, limit, after }));
  };
}

export function registerFeedRoutes(router, context) {
  const listMostActive = createMostActiveLister(context);

  router.get(
    '/v1/feeds/for-you',
    createPageHandler(createForYouPageLoader(context)),
  );
  router.get(
    '/v1/feeds/friends',
    createPageHandler(createFriendsPageLoader(context)),
  );
  router.get(
    '/v1/feeds/community',
    createPageHandler(createCommunityPageLoader(context)),
  );

  router.get('/v1/feeds/most-active', async (request, response) => {
    response.json(buildSinglePage(await listMostActive()));
  });
}
