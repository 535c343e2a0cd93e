import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { CHANNELS } from './channels';

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function isAppAuthorized() {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Also false when Android blocks only the channel for calls to action. */
export async function hasPermission() {
  return (
    (await isAppAuthorized()) &&
    !(await notifee.isChannelBlocked(CHANNELS.callsToAction.id))
  );
}

export async function requestPermission() {
  return isAuthorized(await notifee.requestPermission());
}

export function openSettings() {
  // notifee's call does nothing on iOS.
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}
