// Packages that ship ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@legendapp',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  rootDir: '..',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/units/app'],
  testMatch: ['**/*.spec.js'],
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
  maxWorkers: 2,
  testTimeout: 120_000,
};
