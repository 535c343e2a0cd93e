// Polyfills come first: uuid needs crypto, and donation checks need a WHATWG URL.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import appConfig from './app.json';
import { createHttpClient } from './src/api/client';
import { createSocketClient } from './src/api/socket';
import { createDevice } from './src/device';
import { waitForForeground } from './src/device/appState';
import { registerBackgroundFetch } from './src/device/backgroundFetch';
import { getLaunchLink } from './src/device/links';
import { registerInstantAlertsService } from './src/device/notifications';
import { openEncryptedStorage } from './src/device/storage';
import Launcher from './src/Launcher';
import { openLink } from './src/store/links';
import { handleNotificationPress } from './src/store/notificationPresses';
import { receivePendingPushes } from './src/store/pushReceiver';
import { createRuntime } from './src/store/runtime';

const device = createDevice(Config.API_URL);

let runtimePromise = null;

async function startRuntime() {
  const storage = await openEncryptedStorage();
  return createRuntime({
    httpClient: createHttpClient(Config.API_URL),
    realtime: createSocketClient(Config.API_URL),
    storage,
    device,
  });
}

// The keychain refuses until the phone's first unlock, so a failure is not cached.
function loadRuntime() {
  runtimePromise ??= startRuntime().catch(error => {
    runtimePromise = null;
    throw error;
  });
  return runtimePromise;
}

// iOS mounts the screens in a background launch too, when the phone may be locked.
async function loadRuntimeForScreens() {
  try {
    return await loadRuntime();
  } catch {
    await waitForForeground();
    return loadRuntime();
  }
}

async function handleLink(url) {
  const { store } = await loadRuntime();
  openLink(store, url);
}

// The system can start the app for any of these without a screen, and drops
// the event unless its handler is registered while this file loads.
registerInstantAlertsService();
registerBackgroundFetch(async () => receivePendingPushes(await loadRuntime()));
device.subscribeToLinks(handleLink);
device.notifications.subscribeToPresses(async data =>
  handleNotificationPress(await loadRuntime(), data),
);

const Root = () => {
  // On Android, JavaScript outlives its activity. A new activity mounts Root
  // again and emits no event for the link that opened it.
  useEffect(() => {
    getLaunchLink().then(url => url && handleLink(url));
  }, []);

  return (
    <Launcher
      loadRuntime={loadRuntimeForScreens}
      hideSplash={device.hideSplash}
    />
  );
};

AppRegistry.registerComponent(appConfig.name, () => Root);
