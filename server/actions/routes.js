import {
  actionUpdateSchema,
  DEFAULT_ACTION_CONTENT,
  newActionSchema,
  reachRequestSchema,
} from '@townbell/common/schemas/actions.js';

import { parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { requireEditor } from '../publishers/editors.js';
import { createDraft, deleteDraft, duplicateAction } from './drafts.js';
import { updateAction } from './editing.js';
import { checkAction, closeAction, publishAction } from './lifecycle.js';
import { getAction, listAllActions, listOpenActions } from './queries.js';
import { getReach } from './reach.js';

export function registerReaderRoutes(router, context) {
  router.get('/v1/actions/:id', async ({ user, params }, response) => {
    response.json(await getAction(context, user, parseId(params.id)));
  });

  router.get('/v1/publishers/:id/actions', async (request, response) => {
    const publisherId = parseId(request.params.id);
    const page = parsePageQuery(request.query);
    response.json(
      await listOpenActions(context, request.user.id, publisherId, page),
    );
  });
}

export function registerEditorRoutes(router, context) {
  router.get('/v1/publishers/:id/all-actions', async (request, response) => {
    const publisherId = parseId(request.params.id);
    const page = parsePageQuery(request.query);
    response.json(
      await listAllActions(context, request.user.id, publisherId, page),
    );
  });

  router.post('/v1/publishers/:id/reach', async (request, response) => {
    const { user, params, body } = request;
    await requireEditor(context.database, user.id, parseId(params.id));
    const content = parseInput(reachRequestSchema, body);
    response.json(
      await getReach(context, { ...DEFAULT_ACTION_CONTENT, ...content }),
    );
  });

  router.post('/v1/actions', async ({ user, body }, response) => {
    const content = parseInput(newActionSchema, body);
    const actionId = await createDraft(context, user.id, content);
    response.status(201).json(await getAction(context, user, actionId));
  });

  router.patch('/v1/actions/:id', async ({ user, params, body }, response) => {
    const actionId = parseId(params.id);
    const changes = parseInput(actionUpdateSchema, body);
    await updateAction(context, user.id, actionId, changes);
    response.json(await getAction(context, user, actionId));
  });

  router.delete('/v1/actions/:id', async ({ user, params }, response) => {
    await deleteDraft(context, user.id, parseId(params.id));
    response.status(204).end();
  });

  router.post('/v1/actions/:id/check', async ({ user, params }, response) => {
    await checkAction(context, user.id, parseId(params.id));
    response.status(204).end();
  });

  router.post('/v1/actions/:id/publish', async ({ user, params }, response) => {
    const actionId = parseId(params.id);
    await publishAction(context, user.id, actionId);
    response.json(await getAction(context, user, actionId));
  });

  router.post('/v1/actions/:id/close', async ({ user, params }, response) => {
    const actionId = parseId(params.id);
    await closeAction(context, user.id, actionId);
    response.json(await getAction(context, user, actionId));
  });

  router.post('/v1/actions/:id/duplicate', async (request, response) => {
    const { user, params } = request;
    const draftId = await duplicateAction(context, user.id, parseId(params.id));
    response.status(201).json(await getAction(context, user, draftId));
  });
}
