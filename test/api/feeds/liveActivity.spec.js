import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  changeVisibility,
  moderateTarget,
  setUpFeedScenario,
  waitForActivity,
  waitForRemoval,
} from './scenario.js';

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

const HIDING_STEPS = {
  narrowing: ({ author }, completion) =>
    changeVisibility(author, completion, 'private'),
  blocking: ({ author, friend }) => author.put(`/v1/blocks/${friend.id}`),
  unfriending: ({ author, friend }) =>
    author.delete(`/v1/friends/${friend.id}`),
  'deleting the account': ({ author }) => author.delete('/v1/me'),
  'suspending the author': ({ author }) =>
    moderateTarget(
      server,
      { targetType: 'user', targetId: author.id },
      'suspend',
    ),
  'removing the action': ({ action }) =>
    moderateTarget(
      server,
      { targetType: 'action', targetId: action.id },
      'remove',
    ),
};

test.each([
  ...Object.keys(HIDING_STEPS).map(stepName => [stepName, 'friends']),
  ...Object.keys(HIDING_STEPS)
    .filter(stepName => stepName !== 'unfriending')
    .map(stepName => [stepName, 'community']),
])('%s takes the row off an open %s feed', async (stepName, feed) => {
  const viewer = await scenario.openViewer(scenario.friend);
  const completion = await scenario.signPetition('public');
  const row = await waitForActivity(
    viewer,
    feed,
    item => item.userId === scenario.author.id,
  );
  expect(await viewer.listItems(feed)).toContainEqual(row);

  await HIDING_STEPS[stepName](scenario, completion);

  const isRowRemoved = async () =>
    (await viewer.listItems(feed)).every(item => item.id !== row.id);
  expect(await waitUntil(isRowRemoved)).toBe(true);
});

test('narrowing one of two calls leaves a row with one call', async () => {
  const firstCall = await scenario.contactOfficial(0);
  await scenario.contactOfficial(1);
  const viewer = await scenario.openViewer(scenario.stranger);

  await changeVisibility(scenario.author, firstCall, 'friends');
  const { items } = await waitForRemoval(viewer);

  expect(items[0].replacement.methodCounts).toEqual({ call: 1 });
});

test("a new row brings its action's counters", async () => {
  await scenario.signPetition('private', scenario.friend);
  const { socket } = await scenario.openViewer(scenario.stranger);
  const actionId = scenario.action.id;

  await scenario.signPetition('public');
  const { community } = await socket.waitForPayload(
    SERVER_EVENTS.activityNew,
    batches => batches.community.items.some(item => item.actionId === actionId),
  );

  expect(community.counters).toContainEqual({
    actionId,
    completionCount: 2,
    signerCount: 2,
    counterVersion: 4,
  });
});

test('a burst is sent as bounded frames that account for every row', async () => {
  const users = await Promise.all(
    Array.from({ length: 60 }, () => createUser(server)),
  );
  const viewer = await scenario.openViewer(scenario.stranger);
  const batches = [];
  viewer.socket.on(SERVER_EVENTS.activityNew, ({ community }) => {
    if (community) {
      batches.push(community);
    }
  });

  await Promise.all(users.map(user => scenario.signPetition('public', user)));
  await scenario.takeFrames(viewer);

  expect(
    Math.max(...batches.map(batch => batch.items.length)),
  ).toBeLessThanOrEqual(12);
  expect(
    batches.reduce(
      (total, batch) => total + batch.items.length + batch.skippedCount,
      0,
    ),
  ).toBe(60);
});
