import { AppRegistry } from 'react-native';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// These native libraries publish no mock.
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.test',
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn().mockResolvedValue(false),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// The name that MainActivity.kt and AppDelegate.swift start.
const NATIVE_COMPONENT_NAME = 'Townbell';

/** Runs the real index.js and returns the component that it registers. */
export function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const providersByName = Object.fromEntries(registerComponent.mock.calls);
  return providersByName[NATIVE_COMPONENT_NAME]();
}
