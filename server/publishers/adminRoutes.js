import {
  domainApprovalSchema,
  newEditorSchema,
} from '@townbell/common/schemas/publishers.js';

import { parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { addEditor, removeEditor } from './editorRoster.js';
import { getPublisherForAdmin, listReviewQueue } from './reviewQueue.js';
import { approveDomains, declineDomainRequest } from './verification.js';

export function registerAdminRoutes(router, context) {
  const { database } = context;

  async function sendPublisher({ user, params }, response) {
    response.json(
      await getPublisherForAdmin(database, user.id, parseId(params.id)),
    );
  }

  router.get('/v1/admin/publishers', async ({ user, query }, response) => {
    const page = parsePageQuery(query);
    response.json(await listReviewQueue(database, user.id, page));
  });

  router.get('/v1/admin/publishers/:id', sendPublisher);

  router.put('/v1/admin/publishers/:id/domains', async (request, response) => {
    const { domains } = parseInput(domainApprovalSchema, request.body);
    await approveDomains(database, parseId(request.params.id), domains);
    await sendPublisher(request, response);
  });

  router.delete(
    '/v1/admin/publishers/:id/requested-domains',
    async (request, response) => {
      await declineDomainRequest(database, parseId(request.params.id));
      await sendPublisher(request, response);
    },
  );

  router.post('/v1/admin/publishers/:id/editors', async (request, response) => {
    const { email } = parseInput(newEditorSchema, request.body);
    await addEditor(database, parseId(request.params.id), email);
    await sendPublisher(request, response.status(201));
  });

  router.delete(
    '/v1/admin/publishers/:id/editors/:userId',
    async (request, response) => {
      const { id, userId } = request.params;
      await removeEditor(database, parseId(id), parseId(userId));
      await sendPublisher(request, response);
    },
  );
}
