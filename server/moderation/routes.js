import { HOUR_MS } from '@townbell/common/constants.js';
import { reportSchema } from '@townbell/common/schemas/reports.js';

import { parsePageQuery } from '../platform/paging.js';
import { createRateLimiter } from '../platform/rateLimits.js';
import { parseId, parseInput } from '../platform/validation.js';
import { listOpenReports } from './queue.js';
import { createReport } from './reports.js';
import { dismissReport, removeReportedContent } from './resolution.js';

const REPORTS_PER_USER = { name: 'reports', limit: 20, windowMs: HOUR_MS };

export function registerModerationRoutes(router, context) {
  const reportLimiter = createRateLimiter(context.database, REPORTS_PER_USER);

  router.post('/v1/reports', async ({ user, body }, response) => {
    const fields = parseInput(reportSchema, body);
    await reportLimiter.consume(user.id);
    response.status(201).json(await createReport(context, user.id, fields));
  });

  router.get('/v1/admin/reports', async ({ query }, response) => {
    response.json(await listOpenReports(context, parsePageQuery(query)));
  });

  router.post('/v1/admin/reports/:id/dismiss', async ({ params }, response) => {
    response.json(await dismissReport(context, parseId(params.id)));
  });

  router.post('/v1/admin/reports/:id/remove', async ({ params }, response) => {
    response.json(await removeReportedContent(context, parseId(params.id)));
  });
}
