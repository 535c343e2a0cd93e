import { randomUUID } from 'node:crypto';

import { buildCompletionInput } from '../fixtures/completions.js';
import { createBlock, createFriendship } from '../fixtures/friendships.js';
import { LETTER_BODY } from '../fixtures/letters.js';
import { createUser } from '../fixtures/users.js';
import {
  APPLICATION,
  prepareAction,
  prepareEvent,
  prepareIncomingRequest,
  preparePublisher,
} from './preparers.js';

function prepareOtherUser(createRelationship, overrides) {
  return async ({ server, user }) => {
    const otherUser = await createUser(server);
    await createRelationship?.(server, user, otherUser, overrides);
    return { params: { userId: otherUser.id } };
  };
}

async function prepareFriendRequest({ server }) {
  return { body: { userId: (await createUser(server)).id } };
}

function prepareCall(scenario) {
  const body = buildCompletionInput({
    method: 'call',
    officialId: scenario.official.id,
    occurredAt: scenario.server.clock.now(),
  });
  return prepareAction('published', body)(scenario);
}

function prepareLetter(scenario) {
  return prepareAction('published', {
    id: randomUUID(),
    method: 'email',
    visibility: 'friends',
    officialIds: [scenario.official.id],
    subject: 'Keep the lead pipe fund',
    body: LETTER_BODY,
  })(scenario);
}

async function prepareReport({ server }) {
  const { id } = await createUser(server);
  return {
    body: { targetType: 'user', targetId: id, reason: 'This is spam.' },
  };
}

const PROFILE = {
  displayName: 'Maya Torres',
  street: '12 Alder Street',
  zip: '10001',
  visibilityDefault: 'public',
};

export const USER_ROUTES = [
  ['DELETE /v1/auth/token', 204],
  ['GET /v1/me', 200],
  ['PATCH /v1/me', 200, () => ({ body: PROFILE })],
  ['DELETE /v1/me', 204],

  ['GET /v1/me/officials', 200],
  ['GET /v1/districts', 200, () => ({ query: { zip: '10001' } })],
  ['GET /v1/officials', 200, () => ({ query: { q: 'Okafor' } })],
  [
    'GET /v1/officials/:id',
    200,
    ({ official }) => ({ params: { id: official.id } }),
  ],

  ['GET /v1/publishers', 200, () => ({ query: { q: 'water' } })],
  ['POST /v1/publishers', 201, () => ({ body: APPLICATION })],
  ['GET /v1/publishers/:id', 200, preparePublisher()],
  ['PUT /v1/publishers/:id/follow', 200, preparePublisher({ notify: true })],
  ['DELETE /v1/publishers/:id/follow', 204, preparePublisher()],
  ['GET /v1/me/follows', 200],
  ['GET /v1/me/publishers', 200],
  ['GET /v1/me/suggested-publishers', 200],

  ['GET /v1/users', 200, () => ({ query: { q: 'Sam' } })],
  ['POST /v1/friend-requests', 201, prepareFriendRequest],
  ['GET /v1/friend-requests/incoming', 200],
  ['GET /v1/friend-requests/outgoing', 200],
  [
    'DELETE /v1/friend-requests/:userId',
    204,
    prepareOtherUser(createFriendship, { status: 'pending' }),
  ],
  ['POST /v1/friend-requests/:userId/decline', 204, prepareIncomingRequest],
  ['GET /v1/friends', 200],
  ['DELETE /v1/friends/:userId', 204, prepareOtherUser(createFriendship)],
  ['GET /v1/blocks', 200],
  ['PUT /v1/blocks/:userId', 204, prepareOtherUser()],
  ['DELETE /v1/blocks/:userId', 204, prepareOtherUser(createBlock)],

  ['PUT /v1/me/device', 204, () => ({ body: { token: randomUUID() } })],
  ['GET /v1/notifications', 200],
  ['GET /v1/notifications/pending', 200],
  ['GET /v1/notifications/unread', 200],
  [
    'POST /v1/notifications/acknowledge',
    204,
    () => ({ body: { ids: [randomUUID()] } }),
  ],
  [
    'POST /v1/notifications/read',
    204,
    ({ server }) => ({ body: { through: server.clock.now() } }),
  ],

  ['GET /v1/publishers/:id/actions', 200, preparePublisher()],
  ['GET /v1/actions/:id', 200, prepareAction('published')],
  ['POST /v1/actions/:id/completions', 201, prepareCall],
  ['POST /v1/actions/:id/letters', 201, prepareLetter],
  ['GET /v1/me/history', 200],

  ['GET /v1/feeds/for-you', 200],
  ['GET /v1/feeds/friends', 200],
  ['GET /v1/feeds/community', 200],
  ['GET /v1/feeds/most-active', 200],

  [
    'GET /v1/events',
    200,
    ({ server }) => ({
      query: { state: 'NY', from: server.clock.now().toISOString() },
    }),
  ],
  ['GET /v1/events/:id', 200, prepareEvent('published')],
  [
    'PUT /v1/events/:id/rsvp',
    200,
    prepareEvent('published', { status: 'going' }),
  ],
  ['POST /v1/reports', 201, prepareReport],
];
