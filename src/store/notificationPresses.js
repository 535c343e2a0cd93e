import { markNotificationOpened } from '../api/notifications';
import { subscribeToActivation } from './deviceState';
import { openLink } from './links';
import { invalidateNotifications } from './notifications';
import { subscribeToResync } from './resync';
import { useRuntime } from './runtimeContext';
import { createUserAtom } from './session';
import { createDeviceAtom } from './storage';

const MAX_HANDLED_PRESS_IDS = 20;

// Stored, because Android reports the launching press again after a restart from Recents.
const handledPressIdsAtom = createDeviceAtom('handledPressIds', []);

const unreportedIdsAtom = createUserAtom('unreportedOpenedIds', []);

async function reportOpened({ store, queryClient }, notificationId) {
  try {
    await markNotificationOpened(notificationId);
  } catch (error) {
    if (!error.isFinal) {
      return;
    }
  }
  store.set(unreportedIdsAtom, ids => ids.filter(id => id !== notificationId));
  invalidateNotifications(queryClient);
}

/** A summary or a reminder has a `url` but no `notificationId`. */
function openNotification(runtime, { url, notificationId }) {
  openLink(runtime.store, url);
  if (notificationId) {
    runtime.store.set(unreportedIdsAtom, ids => [...ids, notificationId]);
    reportOpened(runtime, notificationId);
  }
}

/** Handles a tap on a system notification, once however often it is reported. */
export function handleNotificationPress(runtime, data) {
  const handledPressIds = runtime.store.get(handledPressIdsAtom);
  if (!data.url || handledPressIds.includes(data.pressId)) {
    return;
  }
  runtime.store.set(
    handledPressIdsAtom,
    [...handledPressIds, data.pressId].slice(-MAX_HANDLED_PRESS_IDS),
  );
  openNotification(runtime, data);
}

/** The launching press can be read only once the app is on screen. */
export function startLaunchPressListener(runtime) {
  return [
    subscribeToActivation(runtime.store, async () => {
      const data = await runtime.device.notifications.getLaunchPress();
      if (data) {
        handleNotificationPress(runtime, data);
      }
    }),
  ];
}

/** Reports the notifications that were opened while offline. */
export function startOpenedReporter(runtime) {
  return [
    subscribeToResync(runtime, () =>
      runtime.store
        .get(unreportedIdsAtom)
        .forEach(id => reportOpened(runtime, id)),
    ),
  ];
}

/** Returns `openNotification(data)`, for the inbox. */
export function useOpenNotification() {
  const runtime = useRuntime();
  return data => openNotification(runtime, data);
}
