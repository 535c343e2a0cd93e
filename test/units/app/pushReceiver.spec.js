import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { receivePendingPushes } from '../../../src/store/pushReceiver';
import { signOut } from '../../../src/store/session';
import { summarizeBacklog } from '../../../src/utils/backlog';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();
let pendingPushes;
let notifications;

function createPush(title = 'Clean Water Now', data = { publisherId: title }) {
  return {
    title,
    body: 'Keep the lead pipe fund',
    data: { notificationId: randomUUID(), url: 'townbell://history', ...data },
  };
}

function listRequests(route) {
  return phone.api.requests.filter(request => request.route === route);
}

function listSocketAcknowledgements() {
  return phone.realtime.sentEvents
    .filter(event => event.name === 'push:acknowledge')
    .flatMap(event => event.payload.ids);
}

async function receiveLivePush(push) {
  phone.realtime.receive('push:new', push);
  await flushPromises();
}

beforeEach(async () => {
  pendingPushes = [];
  notifications = phone.device.notifications;
  Object.assign(phone.api.handlers, {
    'GET /v1/notifications/pending': () => ({
      items: pendingPushes.slice(0, 100),
    }),
    'POST /v1/notifications/acknowledge': ({ body }) => {
      pendingPushes = pendingPushes.filter(
        push => !body.ids.includes(push.data.notificationId),
      );
    },
  });
  await phone.signIn();
  await flushPromises();
});

test('the installation registers the same token after a restart', async () => {
  phone.restart();
  await flushPromises();

  const [firstRequest, secondRequest] = listRequests('PUT /v1/me/device');
  expect(secondRequest.body.token).toBe(firstRequest.body.token);
});

test('a live push is shown and acknowledged', async () => {
  const push = createPush();

  await receiveLivePush(push);

  expect(notifications.showPush.mock.calls).toEqual([[push]]);
  expect(listSocketAcknowledgements()).toEqual([push.data.notificationId]);
});

test('a push repeated after a restart is acknowledged but not shown again', async () => {
  const push = createPush();
  await receiveLivePush(push);

  phone.restart();
  await receiveLivePush(push);

  expect(notifications.showPush).toHaveBeenCalledTimes(1);
  expect(listSocketAcknowledgements()).toHaveLength(2);
});

test('a push is shown once, however the socket and fetches overlap', async () => {
  const sources = fc.array(fc.constantFrom('socket', 'fetch'), {
    minLength: 1,
  });

  await fc.assert(
    fc.asyncProperty(sources, async arrivalOrder => {
      const push = createPush();
      pendingPushes = [push];
      notifications.showPush.mockReset().mockImplementation(flushPromises);

      await Promise.all(
        arrivalOrder.map(source =>
          source === 'socket'
            ? receiveLivePush(push)
            : receivePendingPushes(phone.runtime),
        ),
      );
      await flushPromises();

      expect(notifications.showPush.mock.calls).toEqual([[push]]);
    }),
  );
});

test.each([
  ['the network returns', 'simulateNetwork', [false, true]],
  ['the app is opened', 'simulateAppState', ['background', 'active']],
])('a missed push is shown when %s', async (_, simulation, values) => {
  const push = createPush();
  pendingPushes = [push];

  values.forEach(value => phone.device[simulation](value));
  await flushPromises();

  expect(notifications.showPush.mock.calls).toEqual([[push]]);
});

test('a backlog is shown as one summary', async () => {
  pendingPushes = [createPush(), createPush(), createPush()];

  await receivePendingPushes(phone.runtime);

  expect(notifications.showPush).not.toHaveBeenCalled();
  expect(notifications.showBacklog.mock.calls).toEqual([
    [
      {
        title: '3 new notifications',
        body: '3 calls to action from Clean Water Now',
      },
    ],
  ]);
});

test('a backlog longer than one page is counted and acknowledged in full', async () => {
  pendingPushes = Array.from({ length: 130 }, () => createPush());

  await receivePendingPushes(phone.runtime);

  expect(notifications.showBacklog.mock.lastCall[0].title).toBe(
    '130 new notifications',
  );
  expect(pendingPushes).toEqual([]);
});

test('a push that fails to display is shown by the next fetch', async () => {
  pendingPushes = [createPush()];
  notifications.showPush.mockRejectedValueOnce(new Error('Display failed'));
  await expect(receivePendingPushes(phone.runtime)).rejects.toThrow(
    'Display failed',
  );

  await receivePendingPushes(phone.runtime);

  expect(notifications.showPush).toHaveBeenCalledTimes(2);
});

test('a fetch that returns after sign-out shows nothing', async () => {
  phone.api.handlers['GET /v1/notifications/pending'] = () => {
    signOut(phone.runtime.store);
    return { items: [createPush()] };
  };

  await receivePendingPushes(phone.runtime);

  expect(notifications.showPush).not.toHaveBeenCalled();
});

test('a push that is being displayed during sign-out is cleared too', async () => {
  const displayedPushes = [];
  notifications.clearNotifications.mockImplementation(async () => {
    displayedPushes.length = 0;
  });
  notifications.showPush.mockImplementation(async push => {
    signOut(phone.runtime.store);
    displayedPushes.push(push);
  });

  await receiveLivePush(createPush());

  expect(displayedPushes).toEqual([]);
});

test('sign-out clears the displayed notifications', async () => {
  signOut(phone.runtime.store);
  await flushPromises();

  expect(notifications.clearNotifications).toHaveBeenCalledTimes(1);
});

test.each([
  [['A', 'B'], 0, '2 calls to action from A and B'],
  [['A', 'B', 'A', 'C', 'D'], 0, '5 calls to action from A, B and 2 others'],
  [['A'], 1, '1 call to action from A, plus 1 personal update'],
  [[], 2, '2 personal updates'],
])(
  'pushes from %j and %i notices read "%s"',
  (publisherNames, noticeCount, expected) => {
    const pushes = [
      ...publisherNames.map(name => createPush(name)),
      ...Array.from({ length: noticeCount }, () => createPush('Your fax', {})),
    ];

    expect(summarizeBacklog(pushes).body).toBe(expected);
  },
);
