import {
  acknowledgementSchema,
  deviceSchema,
  readMarkerSchema,
} from '@townbell/common/schemas/notifications.js';

import { createBatcher } from '../platform/batching.js';
import { buildSinglePage, parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { requireEditor } from '../publishers/editors.js';
import { getAudience } from './audience.js';
import { getFunnel } from './funnel.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationOpened,
  markNotificationsRead,
} from './inbox.js';
import { ensureInboxRows } from './inboxRows.js';
import { buildReceipts, insertReceipts } from './receipts.js';
import { listPendingPushes } from './replay.js';

function getSession(request) {
  return { sessionId: request.sessionId, userId: request.user.id };
}

/** Register it first: every notification route relies on the user's inbox rows. */
export function registerInboxRowMiddleware(router, { database }) {
  const ensureUserInboxRows = createBatcher(async userIds => {
    await ensureInboxRows(database, userIds);
    return userIds;
  });
  router.use('/v1/notifications', async (request, response, next) => {
    await ensureUserInboxRows(request.user.id);
    next();
  });
}

export function registerDeliveryRoutes(router, context) {
  router.put('/v1/me/device', async (request, response) => {
    const { token } = parseInput(deviceSchema, request.body);
    await context.pushGateway.register(token, getSession(request));
    response.status(204).end();
  });

  router.get('/v1/notifications/pending', async (request, response) => {
    response.json(
      buildSinglePage(await listPendingPushes(context, request.sessionId)),
    );
  });

  router.post('/v1/notifications/acknowledge', async (request, response) => {
    const { ids } = parseInput(acknowledgementSchema, request.body);
    const receipts = buildReceipts(ids, getSession(request));
    await insertReceipts(context.database, receipts);
    response.status(204).end();
  });
}

export function registerInboxRoutes(router, context) {
  router.get('/v1/notifications', async (request, response) => {
    const page = parsePageQuery(request.query);
    response.json(await listNotifications(context, request.user.id, page));
  });

  router.get('/v1/notifications/unread', async (request, response) => {
    response.json(await countUnreadNotifications(context, request.user.id));
  });

  router.post('/v1/notifications/read', async (request, response) => {
    const { through } = parseInput(readMarkerSchema, request.body);
    await markNotificationsRead(context.database, request.user.id, through);
    response.status(204).end();
  });

  router.post('/v1/notifications/:id/open', async (request, response) => {
    const messageId = parseId(request.params.id);
    await markNotificationOpened(
      context.database,
      getSession(request),
      messageId,
    );
    response.status(204).end();
  });
}

export function registerEditorRoutes(router, context) {
  router.get('/v1/publishers/:id/audience', async (request, response) => {
    const publisherId = parseId(request.params.id);
    await requireEditor(context.database, request.user.id, publisherId);
    response.json(await getAudience(context, publisherId));
  });

  router.get('/v1/actions/:id/funnel', async (request, response) => {
    const actionId = parseId(request.params.id);
    response.json(await getFunnel(context.database, request.user.id, actionId));
  });
}
