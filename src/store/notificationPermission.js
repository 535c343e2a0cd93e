import { atom, useAtomValue } from 'jotai';

import { ignoreRequestError } from '../api/client';
import { fetchFollowedPublishers } from '../api/publishers';
import { requestConfirmationAtom } from './confirmation';
import { subscribeToActivation } from './deviceState';
import { useRuntime } from './runtimeContext';
import { createDeviceAtom } from './storage';

const INSTANT_ALERTS_OFFER = {
  title: 'Turn on instant alerts?',
  message:
    'Townbell stays connected so that calls to action arrive the moment they are posted. It uses more battery and shows a silent notification. Without it, alerts can take 15 minutes or more.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Not now',
};

/** Null until the system has been asked for the current setting. */
export const hasPermissionAtom = atom(null);

export const isInstantAlertsEnabledAtom = createDeviceAtom(
  'isInstantAlertsEnabled',
  false,
);

// Android reports "never asked" as denied, so the app keeps its own record.
const hasRequestedPermissionAtom = createDeviceAtom(
  'hasRequestedNotificationPermission',
  false,
);

/** Asks for permission once per installation, then offers instant alerts. */
async function promptForNotifications(runtime) {
  const { store, device } = runtime;
  if (store.get(hasRequestedPermissionAtom)) {
    return;
  }
  store.set(hasRequestedPermissionAtom, true);
  const isGranted = await device.notifications.requestPermission();
  store.set(hasPermissionAtom, isGranted);
  if (isGranted && device.notifications.supportsInstantAlerts()) {
    const isAccepted = await store.set(
      requestConfirmationAtom,
      INSTANT_ALERTS_OFFER,
    );
    store.set(isInstantAlertsEnabledAtom, isAccepted);
  }
}

/** Reads the permission on each return, since the user may have changed it in settings. */
export function startPermissionTracking({ store, device }) {
  return [
    subscribeToActivation(store, async () =>
      store.set(hasPermissionAtom, await device.notifications.hasPermission()),
    ),
  ];
}

/** Someone who signs in on a new phone made their first follow on another one. */
export function startFollowerPrompt(runtime) {
  async function promptIfFollowing() {
    if (runtime.store.get(hasRequestedPermissionAtom)) {
      return;
    }
    const { items: publishers } = await fetchFollowedPublishers();
    if (publishers.length > 0) {
      await promptForNotifications(runtime);
    }
  }

  return [
    subscribeToActivation(runtime.store, () =>
      promptIfFollowing().catch(ignoreRequestError),
    ),
  ];
}

/** Returns the function to call after each follow. */
export function useNotificationPrompt() {
  const runtime = useRuntime();
  return () => promptForNotifications(runtime);
}

/** `hasRequested` stays false until the first follow, the only step that asks. */
export function useNotificationPermission() {
  const hasPermission = useAtomValue(hasPermissionAtom);
  const hasRequested = useAtomValue(hasRequestedPermissionAtom);
  return { isOff: hasPermission === false, hasRequested };
}
