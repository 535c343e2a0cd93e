// Only native libraries are mocked, each with the mock that it publishes.
import 'react-native-gesture-handler/jestSetup';

// MMKV switches to its own in-memory mock under Jest, but imports this first.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
