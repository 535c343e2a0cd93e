// Polyfills come first: uuid needs crypto, and donation checks need a WHATWG URL.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import appConfig from './app.json';
import { createHttpClient } from './src/api/client';
import { createSocketClient } from './src/api/socket';
import { createDevice } from './src/device';
import { registerBackgroundFetch } from './src/device/backgroundFetch';
import { registerInstantAlertsService } from './src/device/notifications';
import { openEncryptedStorage } from './src/device/storage';
import Launcher from './src/Launcher';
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

// The system can start the app for any of these without a screen, and drops
// the event unless its handler is registered while this file loads.
registerInstantAlertsService();
registerBackgroundFetch(async () => receivePendingPushes(await loadRuntime()));
device.notifications.subscribeToPresses(async data =>
  handleNotificationPress(await loadRuntime(), data),
);

const Root = () => (
  <Launcher loadRuntime={loadRuntime} hideSplash={device.hideSplash} />
);

AppRegistry.registerComponent(appConfig.name, () => Root);
