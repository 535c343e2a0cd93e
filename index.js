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
import { openEncryptedStorage } from './src/device/storage';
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

const LoadedApp = () => <App runtime={use(runtimePromise)} />;

// The splash screen covers the wait for the keychain.
const Root = () => (
  <Suspense>
    <LoadedApp />
  </Suspense>
);

AppRegistry.registerComponent(appConfig.name, () => Root);
