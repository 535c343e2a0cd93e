import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { fetchLists, friendsApi, searchPeople } from './friendsApi.js';

const USER_INDEXES = [0, 1, 2];

const server = setUpTestServer();

// The model holds one view per ordered pair of users: what the first sees of
// the second. Each transition takes the actor's view and the reverse view.
function setRelationships(view, reverseView, relationship) {
  view.relationship = relationship;
  reverseView.relationship = relationship;
}

const TRANSITIONS = {
  send(view, reverseView) {
    if (view.isBlocked || reverseView.isBlocked) {
      return;
    }
    if (reverseView.relationship === 'outgoing') {
      setRelationships(view, reverseView, 'friend');
    } else if (view.relationship === 'none') {
      view.relationship = 'outgoing';
      reverseView.relationship = 'incoming';
    }
  },
  accept(view, reverseView) {
    if (reverseView.relationship === 'outgoing') {
      setRelationships(view, reverseView, 'friend');
    }
  },
  decline(view) {
    if (view.relationship === 'incoming') {
      view.relationship = 'none';
    }
  },
  cancel(view, reverseView) {
    if (view.relationship === 'outgoing') {
      setRelationships(view, reverseView, 'none');
    }
  },
  unfriend(view, reverseView) {
    if (view.relationship === 'friend') {
      setRelationships(view, reverseView, 'none');
    }
  },
  block(view, reverseView) {
    view.isBlocked = true;
    setRelationships(view, reverseView, 'none');
  },
  unblock(view) {
    view.isBlocked = false;
  },
};

const stepArbitrary = fc.record({
  // Requests are weighted up, since most other operations need one first.
  operation: fc.oneof(
    { arbitrary: fc.constant('send'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(TRANSITIONS)), weight: 3 },
  ),
  pair: fc.shuffledSubarray(USER_INDEXES, { minLength: 2, maxLength: 2 }),
});

function createModel(users) {
  return users.map(() =>
    users.map(({ id, displayName }) => ({
      id,
      displayName,
      relationship: 'none',
      isBlocked: false,
    })),
  );
}

function getExpectedLists(views) {
  const listIds = relationship =>
    views
      .filter(view => view.relationship === relationship)
      .map(view => view.id);
  return {
    friend: listIds('friend'),
    incoming: listIds('incoming'),
    outgoing: listIds('outgoing'),
    blocked: views.filter(view => view.isBlocked).map(view => view.id),
  };
}

function getExpectedResults(model, viewerIndex) {
  return model[viewerIndex]
    .filter(
      (view, index) =>
        index !== viewerIndex &&
        !view.isBlocked &&
        !model[index][viewerIndex].isBlocked,
    )
    .map(({ isBlocked, ...person }) => person);
}

async function compareWithModel(steps) {
  const namePrefix = randomUUID().slice(0, 8);
  const users = await Promise.all(
    USER_INDEXES.map(index =>
      createUser(server, { displayName: `${namePrefix} ${index}` }),
    ),
  );
  const model = createModel(users);

  for (const { operation, pair } of steps) {
    const [actorIndex, otherIndex] = pair;
    const { status } = await friendsApi[operation](
      users[actorIndex],
      users[otherIndex],
    );
    expect(status).toBeLessThan(500);
    TRANSITIONS[operation](
      model[actorIndex][otherIndex],
      model[otherIndex][actorIndex],
    );
  }

  for (const [index, user] of users.entries()) {
    expect(await fetchLists(user)).toEqual(getExpectedLists(model[index]));
    expect(await searchPeople(user, namePrefix)).toEqual(
      getExpectedResults(model, index),
    );
  }
}

test('after any operations, lists and search results equal the model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 25, size: 'max' }),
      compareWithModel,
    ),
    { numRuns: 40 },
  );
});
