import {
  applicationSchema,
  followSchema,
  publisherSearchSchema,
  publisherUpdateSchema,
} from '@townbell/common/schemas/publishers.js';

import { buildSinglePage } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { createApplication, deleteApplication } from './applications.js';
import {
  listFollowedPublishers,
  listSuggestedPublishers,
  parseNamePageQuery,
  searchPublishers,
} from './discovery.js';
import { followPublisher, unfollowPublisher } from './follows.js';
import { updatePublisher } from './profile.js';
import { getPublisher, listOwnPublishers } from './publisherViews.js';

export function registerDiscoveryRoutes(router, { database }) {
  router.get('/v1/publishers', async ({ user, query }, response) => {
    const { q: searchText } = parseInput(publisherSearchSchema, query);
    const page = parseNamePageQuery(query);
    response.json(await searchPublishers(database, user.id, searchText, page));
  });

  router.get('/v1/me/suggested-publishers', async ({ user }, response) => {
    const publishers = await listSuggestedPublishers(database, user);
    response.json(buildSinglePage(publishers));
  });

  router.get('/v1/publishers/:id', async ({ user, params }, response) => {
    response.json(await getPublisher(database, user.id, parseId(params.id)));
  });
}

export function registerFollowRoutes(router, context) {
  const { database } = context;

  router.get('/v1/me/follows', async ({ user, query }, response) => {
    const page = parseNamePageQuery(query);
    response.json(await listFollowedPublishers(database, user.id, page));
  });

  router.put('/v1/publishers/:id/follow', async (request, response) => {
    const publisherId = parseId(request.params.id);
    const { notify } = parseInput(followSchema, request.body);
    await followPublisher(context, request.user.id, publisherId, notify);
    response.json(await getPublisher(database, request.user.id, publisherId));
  });

  router.delete('/v1/publishers/:id/follow', async (request, response) => {
    const publisherId = parseId(request.params.id);
    await unfollowPublisher(context, request.user.id, publisherId);
    response.status(204).end();
  });
}

export function registerOwnPublisherRoutes(router, context) {
  const { database } = context;

  router.get('/v1/me/publishers', async ({ user }, response) => {
    response.json(buildSinglePage(await listOwnPublishers(database, user.id)));
  });

  router.post('/v1/publishers', async ({ user, body }, response) => {
    const application = parseInput(applicationSchema, body);
    const publisher = await createApplication(context, user.id, application);
    response.status(201).json(publisher);
  });

  router.patch('/v1/publishers/:id', async (request, response) => {
    const publisherId = parseId(request.params.id);
    const changes = parseInput(publisherUpdateSchema, request.body);
    response.json(
      await updatePublisher(database, request.user.id, publisherId, changes),
    );
  });

  router.delete('/v1/publishers/:id', async ({ user, params }, response) => {
    await deleteApplication(database, user.id, parseId(params.id));
    response.status(204).end();
  });
}
