import { randomUUID } from 'node:crypto';

import { SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { sendSubscriptions } from '../../support/feedClient.js';
import { publishAction } from '../../support/fixtures/actions.js';
import { setUpTestServer } from '../../support/testServer.js';
import { setUpFeedScenario } from './scenario.js';

const { actionChanged, countersUpdate } = SERVER_EVENTS;

const server = setUpTestServer();
const scenario = setUpFeedScenario(server);

async function openSocket(user, subscriptions) {
  const { socket } = await scenario.openViewer(user);
  await sendSubscriptions(socket, subscriptions);
  return socket;
}

function watchAction() {
  return openSocket(scenario.stranger, { actionIds: [scenario.action.id] });
}

test('a watcher gets absolute totals that include a private signature', async () => {
  const socket = await watchAction();

  await scenario.signPetition('private');

  expect(await socket.waitForPayload(countersUpdate)).toEqual({
    items: [
      {
        actionId: scenario.action.id,
        completionCount: 1,
        signerCount: 1,
        counterVersion: 2,
      },
    ],
  });
});

test('a new watcher gets the totals that it missed', async () => {
  await scenario.contactOfficial(0);
  server.context.announcer.flushAnnouncements();

  const socket = await watchAction();

  const { items } = await socket.waitForPayload(countersUpdate);
  expect(items).toMatchObject([{ completionCount: 1 }]);
});

test('totals go only to watchers', async () => {
  const watcher = await watchAction();
  const viewer = await scenario.openViewer(scenario.friend);
  const payloads = [];
  viewer.socket.on(countersUpdate, payload => payloads.push(payload));

  await scenario.signPetition('private');
  await watcher.waitForPayload(countersUpdate);
  await scenario.takeFrames(viewer);

  expect(payloads).toEqual([]);
});

test('a watcher is told when the action closes', async () => {
  const socket = await watchAction();

  await scenario.publisher.editor.post(
    `/v1/actions/${scenario.action.id}/close`,
  );

  expect(await socket.waitForPayload(actionChanged)).toEqual({
    actionId: scenario.action.id,
    publisherId: scenario.publisher.id,
    state: 'closed',
  });
});

test('a publish reaches For You for a muted follower but not for others', async () => {
  await scenario.friend.put(`/v1/publishers/${scenario.publisher.id}/follow`, {
    notify: false,
  });
  const follower = await openSocket(scenario.friend, { feeds: ['for-you'] });
  const stranger = await openSocket(scenario.stranger, { feeds: ['for-you'] });

  const actions = await Promise.all([
    publishAction(scenario.publisher),
    publishAction(scenario.publisher),
  ]);
  for (const { id } of actions) {
    await follower.waitForPayload(
      actionChanged,
      ({ actionId }) => actionId === id,
    );
  }

  expect(follower.listPayloads(actionChanged)).toHaveLength(2);
  expect(stranger.listPayloads(actionChanged)).toEqual([]);
});

test.each([
  ['an unknown feed', { feeds: ['user:1'] }],
  ['a malformed id', { actionIds: ['1; DROP'] }],
  [
    'more than 100 actions',
    { actionIds: Array.from({ length: 101 }, () => randomUUID()) },
  ],
])('a subscription to %s is refused', async (_, subscriptions) => {
  const { socket } = await scenario.openViewer(scenario.stranger);

  const { error } = await sendSubscriptions(socket, subscriptions);

  expect(error.code).toBe('invalid_input');
});
