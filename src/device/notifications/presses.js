import notifee, { EventType } from '@notifee/react-native';

/**
 * Calls `listener(data)` for each tap on a notification. notifee keeps a single
 * background handler, so call this once, from the entry point.
 */
export function subscribeToPresses(listener) {
  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      await listener(detail.notification.data);
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  return notifee.onForegroundEvent(handleEvent);
}

/** Resolves to the `data` of the notification that launched the app, or null. */
export async function getLaunchPress() {
  const initialNotification = await notifee.getInitialNotification();
  return initialNotification?.notification?.data ?? null;
}
