const path = require('node:path');

// Packages that ship ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@legendapp',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'color',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  rootDir: path.join(__dirname, '..'),
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/units/app'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: [
    '<rootDir>/test/units/app/support/mockNativeLibraries.js',
    '<rootDir>/test/support/seedProperties.js',
  ],
  transform: {
    '\\.m?js$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

/** `platform` selects React Native's .ios.js or .android.js modules. */
function createProject(platform, testPattern) {
  return {
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [testPattern],
  };
}

module.exports = {
  rootDir: '..',
  projects: [
    createProject('ios', '**/*.spec.js'),
    createProject('android', '**/entryPoint.spec.js'),
  ],
  maxWorkers: 2,
  testTimeout: 120_000,
};
