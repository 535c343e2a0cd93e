import { parseId } from '../../platform/validation.js';
import { formatResultsCsv } from './csv.js';
import { getResults } from './results.js';

export function registerResultRoutes(router, context) {
  const getRequestedResults = request =>
    getResults(context, request.user.id, parseId(request.params.id));

  router.get('/v1/actions/:id/results', async (request, response) => {
    response.json(await getRequestedResults(request));
  });

  router.get('/v1/actions/:id/results.csv', async (request, response) => {
    const csv = formatResultsCsv(await getRequestedResults(request));
    response.attachment('townbell-results.csv').send(csv);
  });
}
