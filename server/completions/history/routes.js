import { parsePageQuery } from '../../platform/paging.js';
import { countHistory, listHistory } from './queries.js';

export function registerHistoryRoutes(router, { database }) {
  router.get('/v1/me/history', async (request, response) => {
    const [page, counts] = await Promise.all([
      listHistory(database, request.user.id, parsePageQuery(request.query)),
      countHistory(database, request.user.id),
    ]);
    response.json({ ...page, counts });
  });
}
