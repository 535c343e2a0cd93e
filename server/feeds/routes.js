import { buildSinglePage, parsePageQuery } from '../platform/paging.js';
import { listCommunityFeed, listFriendsFeed } from './activityPages.js';
import { listForYouFeed } from './forYou.js';
import { createMostActiveLister } from './mostActive.js';

export function registerFeedRoutes(router, context) {
  const listMostActive = createMostActiveLister(context);

  const createPageHandler = listFeed => async (request, response) => {
    const pageQuery = parsePageQuery(request.query);
    response.json(await listFeed(context, request.user.id, pageQuery));
  };

  router.get('/v1/feeds/for-you', createPageHandler(listForYouFeed));
  router.get('/v1/feeds/friends', createPageHandler(listFriendsFeed));
  router.get('/v1/feeds/community', createPageHandler(listCommunityFeed));

  router.get('/v1/feeds/most-active', async (request, response) => {
    response.json(buildSinglePage(await listMostActive()));
  });
}
