import { MINUTE_MS } from '@townbell/common/constants.js';

import { sql } from '../../../server/platform/database.js';
import { loadWholeFeed } from '../../support/feedClient.js';
import { createAction } from '../../support/fixtures/actions.js';
import { createCompletion } from '../../support/fixtures/completions.js';
import { createEvent, sendRsvp } from '../../support/fixtures/events.js';
import {
  createBlock,
  createFriendship,
} from '../../support/fixtures/friendships.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { changeVisibility, setUpFeedScenario } from './scenario.js';

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

async function listAuthorRows(viewer, feed) {
  const rows = await loadWholeFeed(viewer, feed);
  return rows.filter(row => row.userId === scenario.author.id);
}

test('several contacts on one action are one row that names no official', async () => {
  const firstCall = await scenario.contactOfficial(0);
  await scenario.contactOfficial(1);
  await scenario.signPetition('public');

  expect(await listAuthorRows(scenario.stranger, 'community')).toEqual([
    {
      id: expect.any(String),
      type: 'completion',
      shownAt: firstCall.createdAt.toISOString(),
      userId: scenario.author.id,
      displayName: 'Maya Torres',
      actionId: scenario.action.id,
      title: scenario.action.title,
      methodCounts: { call: 2, petition: 1 },
    },
  ]);
});

test.each([
  ['community', 1],
  ['friends', 2],
])('%s counts only the calls that it may show', async (feed, callCount) => {
  await scenario.contactOfficial(0, { visibility: 'private' });
  await scenario.contactOfficial(1, { visibility: 'friends' });
  await scenario.contactOfficial(2, { visibility: 'public' });

  const [row] = await listAuthorRows(scenario.friend, feed);

  expect(row.methodCounts).toEqual({ call: callCount });
});

test('a widened completion is dated from when it was widened', async () => {
  const completion = await scenario.signPetition('private');
  server.clock.advance(MINUTE_MS);
  await changeVisibility(scenario.author, completion, 'public');

  const [row] = await listAuthorRows(scenario.stranger, 'community');

  expect(new Date(row.shownAt) - completion.createdAt).toBeGreaterThanOrEqual(
    MINUTE_MS,
  );
});

test.each(['pending', 'declined'])(
  'a %s request shares nothing',
  async status => {
    await createFriendship(server, scenario.stranger, scenario.author, {
      status,
    });
    await scenario.signPetition('friends');

    expect(await listAuthorRows(scenario.stranger, 'friends')).toEqual([]);
  },
);

test.each([
  ['author', 'stranger'],
  ['stranger', 'author'],
])(
  'Community hides the row when the %s blocks the %s',
  async (blocker, blocked) => {
    await createBlock(server, scenario[blocker], scenario[blocked]);
    await scenario.signPetition('public');

    expect(await listAuthorRows(scenario.stranger, 'community')).toEqual([]);
  },
);

test.each(['queued', 'failed'])('a %s letter is not listed', async outcome => {
  await scenario.contactOfficial(0, { method: 'fax', outcome });

  expect(await listAuthorRows(scenario.friend, 'community')).toEqual([]);
  expect(await listAuthorRows(scenario.friend, 'friends')).toEqual([]);
});

test.each([
  ['public', 'community', 0],
  ['public', 'friends', 1],
  ['friends', 'friends', 1],
  ['private', 'friends', 0],
])(
  'with default visibility %s, %s lists %i RSVP',
  async (visibilityDefault, feed, rowCount) => {
    await scenario.author.patch('/v1/me', { visibilityDefault }).expect(200);
    await sendRsvp(
      scenario.author,
      await createEvent(server, scenario.publisher),
    );

    expect(await listAuthorRows(scenario.friend, feed)).toHaveLength(rowCount);
  },
);

describe('with 45 friends who each have two rows', () => {
  let friendIds;

  beforeEach(async () => {
    const actions = [
      scenario.action,
      await createAction(server, scenario.publisher),
    ];
    const friends = await Promise.all(
      Array.from({ length: 45 }, () => createUser(server)),
    );
    await Promise.all(
      friends.map(friend =>
        createFriendship(server, friend, scenario.stranger),
      ),
    );
    for (const action of actions) {
      await Promise.all(
        friends.map(friend => createCompletion(server, friend, action)),
      );
    }
    friendIds = friends.map(friend => friend.id);
  });

  test('Friends pages through the same rows as Community', async () => {
    const publicRows = await loadWholeFeed(scenario.stranger, 'community', {
      limit: 100,
    });

    const rows = await loadWholeFeed(scenario.stranger, 'friends');

    expect(rows).toEqual(publicRows.slice(0, 90));
  });

  test('an RSVP older than every completion is the last row', async () => {
    const event = await createEvent(server, scenario.publisher);
    await createFriendship(server, scenario.author, scenario.stranger);
    await sendRsvp(scenario.author, event);
    await server.database.query(sql`
      UPDATE rsvps SET created_at = '2020-01-01' WHERE event_id = ${event.id}`);

    const rows = await loadWholeFeed(scenario.stranger, 'friends');

    expect(rows.findIndex(row => row.eventId === event.id)).toBe(90);
  });

  test('rows with equal times are neither skipped nor repeated', async () => {
    await server.database.query(sql`
      UPDATE completions SET friends_shown_at = ${server.clock.now()}
      WHERE user_id = ANY(${friendIds})`);

    const rows = await loadWholeFeed(scenario.stranger, 'friends');

    expect(rows).toHaveLength(90);
    expect(new Set(rows.map(row => row.id)).size).toBe(90);
  });
});
