import { declineSchema } from '@townbell/common/schemas/publishers.js';

import { parseId, parseInput } from '../platform/validation.js';
import { getPublisherForAdmin } from '../publishers/reviewQueue.js';
import { deleteAccount } from './accountDeletion.js';
import {
  declineApplication,
  verifyApplication,
} from './applicationDecisions.js';
import { suspendReportedUser } from './suspension.js';

export function registerWorkflowRoutes(router, context) {
  const { database } = context;

  router.delete('/v1/me', async ({ user }, response) => {
    await deleteAccount(context, user.id);
    response.status(204).end();
  });

  router.post('/v1/admin/publishers/:id/verify', async (request, response) => {
    const { user, params } = request;
    const publisherId = parseId(params.id);
    await verifyApplication(context, publisherId);
    response.json(await getPublisherForAdmin(database, user.id, publisherId));
  });

  router.post('/v1/admin/publishers/:id/decline', async (request, response) => {
    const { user, params, body } = request;
    const publisherId = parseId(params.id);
    const { reason } = parseInput(declineSchema, body);
    await declineApplication(context, publisherId, reason);
    response.json(await getPublisherForAdmin(database, user.id, publisherId));
  });

  router.post('/v1/admin/reports/:id/suspend', async ({ params }, response) => {
    response.json(await suspendReportedUser(context, parseId(params.id)));
  });
}
