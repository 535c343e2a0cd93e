import { parseId } from '../platform/validation.js';
import { deleteAccount } from './accountDeletion.js';
import { suspendReportedUser } from './suspension.js';

export function registerWorkflowRoutes(router, context) {
  router.delete('/v1/me', async ({ user }, response) => {
    await deleteAccount(context, user.id);
    response.status(204).end();
  });

  router.post('/v1/admin/reports/:id/suspend', async ({ params }, response) => {
    response.json(await suspendReportedUser(context, parseId(params.id)));
  });
}
