import { MAX_PAGE_SIZE } from '@townbell/common/constants.js';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@townbell/common/socketEvents.js';
import { v4 as createUuid } from 'uuid';

import { ignoreRequestError } from '../api/client';
import {
  acknowledgePushes,
  fetchPendingPushes,
  registerDevice,
} from '../api/notifications';
import { summarizeBacklog } from '../utils/backlog';
import { invalidateNotifications } from './notifications';
import { subscribeToResync } from './resync';
import { createUserAtom, tokenAtom } from './session';
import { createDeviceAtom } from './storage';

const MAX_SHOWN_IDS = 3 * MAX_PAGE_SIZE;

const deviceTokenAtom = createDeviceAtom('deviceToken', null);

// The server repeats a push until it is acknowledged; this keeps it from showing twice.
const shownIdsAtom = createUserAtom('shownNotificationIds', []);

let displayQueue = Promise.resolve();

function getNotificationId(push) {
  return push.data.notificationId;
}

/** `earlierPushes` are the previous pages of the same backlog, which its summary includes. */
async function displayNewPushes(runtime, pushes, earlierPushes) {
  const { store, device, queryClient } = runtime;
  const shownIds = store.get(shownIdsAtom);
  const newPushes = pushes.filter(
    push => !shownIds.includes(getNotificationId(push)),
  );
  if (newPushes.length === 0) {
    return;
  }
  invalidateNotifications(queryClient);
  const backlog = [...earlierPushes, ...newPushes];
  if (backlog.length === 1) {
    await device.notifications.showPush(backlog[0]);
  } else {
    await device.notifications.showBacklog(summarizeBacklog(backlog));
  }
  store.set(shownIdsAtom, ids =>
    [...ids, ...newPushes.map(getNotificationId)].slice(-MAX_SHOWN_IDS),
  );
}

/** Runs one task at a time, since the socket and a fetch can bring the same push. */
function enqueueTask(task) {
  displayQueue = displayQueue.then(task, task);
  return displayQueue;
}

function enqueueDisplay(runtime, pushes, earlierPushes = []) {
  return enqueueTask(() => displayNewPushes(runtime, pushes, earlierPushes));
}

async function replayPendingPushes(runtime, sessionToken, earlierPushes = []) {
  const { items: pushes } = await fetchPendingPushes();
  if (pushes.length === 0 || runtime.store.get(tokenAtom) !== sessionToken) {
    return;
  }
  await enqueueDisplay(runtime, pushes, earlierPushes);
  await acknowledgePushes(pushes.map(getNotificationId));
  if (pushes.length === MAX_PAGE_SIZE) {
    await replayPendingPushes(runtime, sessionToken, [
      ...earlierPushes,
      ...pushes,
    ]);
  }
}

/** Shows what this device has missed. After a failed request it stays pending on the server. */
export async function receivePendingPushes(runtime) {
  const sessionToken = runtime.store.get(tokenAtom);
  if (sessionToken) {
    await replayPendingPushes(runtime, sessionToken).catch(ignoreRequestError);
  }
}

function getDeviceToken(store) {
  if (!store.get(deviceTokenAtom)) {
    store.set(deviceTokenAtom, createUuid());
  }
  return store.get(deviceTokenAtom);
}

export function startPushReceiver(runtime) {
  const { store, realtime, device } = runtime;
  let isRegistered = false;

  async function ensureRegistered() {
    if (!isRegistered) {
      await registerDevice(getDeviceToken(store));
      isRegistered = true;
    }
  }

  async function receivePush(push) {
    await enqueueDisplay(runtime, [push]);
    realtime.emit(CLIENT_EVENTS.pushAcknowledge, {
      ids: [getNotificationId(push)],
    });
  }

  return [
    realtime.on(SERVER_EVENTS.pushNew, receivePush),
    subscribeToResync(runtime, () => {
      ensureRegistered().catch(ignoreRequestError);
      receivePendingPushes(runtime);
    }),
    // The next person to use this phone must not see what its last user followed.
    () => enqueueTask(() => device.notifications.clearNotifications()),
  ];
}
