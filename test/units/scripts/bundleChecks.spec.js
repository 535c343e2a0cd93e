import {
  checkAutolinking,
  checkBytecodeSize,
  checkProductionSources,
} from '../../../scripts/bundle/checks.mjs';
import { listNativeLibraries } from '../../../scripts/bundle/nativeLibraries.mjs';

test.each(['bench', 'dev', 'server', 'test'])(
  'a bundled module from %s/ fails the check',
  directory => {
    const sourcePaths = ['index.js', `${directory}/main.js`];

    expect(() => checkProductionSources(sourcePaths)).toThrow(
      `contains ${directory}/main.js`,
    );
  },
);

test("a library's own dev/ directory passes the check", () => {
  const sourcePaths = ['index.js', 'node_modules/library/dev/index.js'];

  expect(() => checkProductionSources(sourcePaths)).not.toThrow();
});

test('paths relative to another directory fail the check', () => {
  expect(() => checkProductionSources(['../townbell/index.js'])).toThrow(
    'does not list index.js',
  );
});

test('a library that is linked only on the other platform fails the check', () => {
  const autolinked = { camera: { platforms: { ios: {}, android: null } } };

  expect(() => checkAutolinking('android', ['camera'], autolinked)).toThrow(
    'Autolinking for android omits camera',
  );
});

test('bytecode of 7 MB fails the check', () => {
  expect(() => checkBytecodeSize(7_000_000)).toThrow('must be under');
});

test('only packages with native code need autolinking', () => {
  const libraryNames = listNativeLibraries(process.cwd(), [
    'index.js',
    'node_modules/@notifee/react-native/dist/index.js',
    'node_modules/@notifee/react-native/dist/version.js',
    'node_modules/react-native/index.js',
    'node_modules/zod/index.js',
  ]);

  expect(libraryNames).toEqual(['@notifee/react-native']);
});
