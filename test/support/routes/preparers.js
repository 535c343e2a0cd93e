import { createAction } from '../fixtures/actions.js';
import { createEvent } from '../fixtures/events.js';
import { createFriendship } from '../fixtures/friendships.js';
import { createUser } from '../fixtures/users.js';

export const APPLICATION = {
  type: 'organization',
  name: 'Fair Vote League',
  bio: 'Every eligible voter, every election.',
  website: 'https://fairvote.test/',
};

export function preparePublisher(body) {
  return ({ publisher }) => ({ params: { id: publisher.id }, body });
}

export function prepareApplication(body) {
  return async ({ user }) => {
    const response = await user.post('/v1/publishers', APPLICATION).expect(201);
    return { params: { id: response.body.id }, body };
  };
}

export function prepareAction(state, body) {
  return async ({ server, publisher }) => {
    const publishedAt = state === 'draft' ? null : server.clock.now();
    const { id } = await createAction(server, publisher, {
      state,
      publishedAt,
    });
    return { params: { id }, body };
  };
}

export function prepareEvent(status, body) {
  return async ({ server, publisher }) => {
    const { id } = await createEvent(server, publisher, { status });
    return { params: { id }, body };
  };
}

export async function prepareIncomingRequest({ server, user }) {
  const requester = await createUser(server);
  await createFriendship(server, requester, user, { status: 'pending' });
  return { params: { userId: requester.id } };
}
