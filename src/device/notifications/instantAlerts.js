import notifee from '@notifee/react-native';
import { Platform } from 'react-native';

import { CHANNELS } from './channels';
import { displayNotification } from './display';

let finishServiceTask = null;

export function supportsInstantAlerts() {
  return Platform.OS === 'android';
}

/**
 * Call from the entry point. The task has no work of its own: while it is
 * pending, Android keeps the process and its timers alive, and so the socket.
 */
export function registerInstantAlertsService() {
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );
}

/** Android starts a foreground service only while the app is visible. */
export function startInstantAlerts() {
  return displayNotification(CHANNELS.instantAlerts, {
    id: 'instant-alerts',
    title: 'Instant alerts are on',
    body: 'Townbell is listening for calls to action.',
    android: {
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

export async function stopInstantAlerts() {
  await notifee.stopForegroundService();
  finishServiceTask?.();
}
