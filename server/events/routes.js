import {
  eventChangesSchema,
  eventFilterSchema,
  newEventSchema,
  rsvpSchema,
} from '@townbell/common/schemas/events.js';

import { parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import {
  createEvent,
  deleteDraft,
  duplicateEvent,
  updateEvent,
} from './editing.js';
import {
  getEventView,
  listPublisherEvents,
  listUpcomingEvents,
} from './eventViews.js';
import { cancelEvent, publishEvent } from './lifecycle.js';
import { setRsvp } from './rsvps.js';

function registerCitizenRoutes(router, context) {
  router.get('/v1/events', async ({ user, query }, response) => {
    const filter = parseInput(eventFilterSchema, query);
    const page = parsePageQuery(query);
    response.json(await listUpcomingEvents(context, user, filter, page));
  });

  router.get('/v1/events/:id', async ({ user, params }, response) => {
    const eventId = parseId(params.id);
    response.json(await getEventView(context.database, user.id, eventId));
  });

  router.put('/v1/events/:id/rsvp', async (request, response) => {
    const eventId = parseId(request.params.id);
    const { status } = parseInput(rsvpSchema, request.body);
    response.json(await setRsvp(context, request.user.id, eventId, status));
  });
}

function registerEditorRoutes(router, context) {
  router.get('/v1/publishers/:id/events', async (request, response) => {
    const publisherId = parseId(request.params.id);
    const page = parsePageQuery(request.query);
    response.json(
      await listPublisherEvents(context, request.user.id, publisherId, page),
    );
  });

  router.post('/v1/events', async ({ user, body }, response) => {
    const fields = parseInput(newEventSchema, body);
    response.status(201).json(await createEvent(context, user.id, fields));
  });

  router.patch('/v1/events/:id', async ({ user, params, body }, response) => {
    const eventId = parseId(params.id);
    const changes = parseInput(eventChangesSchema, body);
    response.json(await updateEvent(context, user.id, eventId, changes));
  });

  router.delete('/v1/events/:id', async ({ user, params }, response) => {
    await deleteDraft(context, user.id, parseId(params.id));
    response.status(204).end();
  });

  router.post('/v1/events/:id/publish', async ({ user, params }, response) => {
    response.json(await publishEvent(context, user.id, parseId(params.id)));
  });

  router.post('/v1/events/:id/cancel', async ({ user, params }, response) => {
    response.json(await cancelEvent(context, user.id, parseId(params.id)));
  });

  router.post('/v1/events/:id/duplicate', async (request, response) => {
    const eventId = parseId(request.params.id);
    const draft = await duplicateEvent(context, request.user.id, eventId);
    response.status(201).json(draft);
  });
}

export function registerEventRoutes(router, context) {
  registerCitizenRoutes(router, context);
  registerEditorRoutes(router, context);
}
