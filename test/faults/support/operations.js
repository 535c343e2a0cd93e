// An operation has `send(api)`, which is safe to repeat, and `record(writes, body)`,
// which notes what a successful response acknowledged.
import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { postCompletion } from '../../support/fixtures/completions.js';
import { postLetter } from '../../support/fixtures/letters.js';

function buildCompletion(action, overrides) {
  const input = { id: randomUUID(), ...overrides };
  return {
    send: api => postCompletion(api, action, input),
    record: (writes, { id }) => writes.completionIds.push(id),
  };
}

function buildLetter(action, official, method) {
  const input = { id: randomUUID(), method };
  return {
    send: api => postLetter(api, action, [official], input),
    record: (writes, { items }) => writes.letterIds.push(items[0].id),
  };
}

function buildRsvp(user, event, status) {
  return {
    send: api => api.put(`/v1/events/${event.id}/rsvp`, { status }),
    record: writes => writes.hasRsvpByUserId.set(user.id, status === 'going'),
  };
}

function buildFollowChange(user, publisher, method) {
  return {
    send: api => api[method](`/v1/publishers/${publisher.id}/follow`),
    record: writes => writes.isFollowingByUserId.set(user.id, method === 'put'),
  };
}

const OPERATION_BUILDERS = {
  sign: ({ action }) => buildCompletion(action),
  call: ({ action, official }) =>
    buildCompletion(action, { method: 'call', officialId: official.id }),
  email: ({ action, official }) => buildLetter(action, official, 'email'),
  fax: ({ action, official }) => buildLetter(action, official, 'fax'),
  rsvp: ({ user, event }) => buildRsvp(user, event, 'going'),
  cancelRsvp: ({ user, event }) => buildRsvp(user, event, 'cancelled'),
  follow: ({ user, publisher }) => buildFollowChange(user, publisher, 'put'),
  unfollow: ({ user, publisher }) =>
    buildFollowChange(user, publisher, 'delete'),
  readCommunity: () => ({ send: api => api.get('/v1/feeds/community') }),
  readForYou: () => ({ send: api => api.get('/v1/feeds/for-you') }),
};

/** Returns a seeded sequence of `operationCount` operations, each with its `user`. */
export function generateOperations(
  { users, actions, officials, event, publisher },
  { operationCount, seedOffset },
) {
  const parameterArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATION_BUILDERS)),
    user: fc.constantFrom(...users),
    action: fc.constantFrom(...actions),
    official: fc.constantFrom(...officials),
  });
  return fc
    .sample(parameterArbitrary, {
      numRuns: operationCount,
      seed: fc.readConfigureGlobal().seed + seedOffset,
      unbiased: true,
    })
    .map(parameters => ({
      user: parameters.user,
      ...OPERATION_BUILDERS[parameters.name]({
        ...parameters,
        event,
        publisher,
      }),
    }));
}

/** Returns one email from `user` for each of `actions`. */
export function buildEmailOperations(user, actions, official) {
  return actions.map(action => ({
    user,
    ...buildLetter(action, official, 'email'),
  }));
}

export function buildPublishOperation({ editor }, draft) {
  return {
    user: editor,
    send: api => api.post(`/v1/actions/${draft.id}/publish`),
    record: (writes, action) => writes.publishedActions.push(action),
  };
}
