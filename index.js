// Polyfills come first: uuid needs crypto, and donation checks need a WHATWG URL.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import appConfig from './app.json';
import { createHttpClient } from './src/api/client';
import { createSocketClient } from './src/api/socket';
import App from './src/App';
import { createDevice } from './src/device';
import { registerBackgroundFetch } from './src/device/backgroundFetch';
import { registerInstantAlertsService } from './src/device/notifications';
import { openEncryptedStorage } from './src/device/storage';
import { handleNotificationPress } from './src/store/notificationPresses';
import { receivePendingPushes } from './src/store/pushReceiver';
import { createRuntime } from './src/store/runtime';

const device = createDevice(Config.API_URL);

const runtimePromise = openEncryptedStorage().then(storage =>
  createRuntime({
    httpClient: createHttpClient(Config.API_URL),
    realtime: createSocketClient(Config.API_URL),
    storage,
    device,
  }),
);

// The system can start the app for any of these without a screen, and drops
// the event unless its handler is registered while this file loads.
registerInstantAlertsService();
registerBackgroundFetch(async () => receivePendingPushes(await runtimePromise));
device.notifications.subscribeToPresses(async data =>
  handleNotificationPress(await runtimePromise, data),
);

const LoadedApp = () => <App runtime={use(runtimePromise)} />;

// The splash screen covers the wait for the keychain.
const Root = () => (
  <Suspense>
    <LoadedApp />
  </Suspense>
);

AppRegistry.registerComponent(appConfig.name, () => Root);
