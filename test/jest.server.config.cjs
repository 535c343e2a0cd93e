module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: [
    '<rootDir>/test/{api,units/common,units/scripts,units/server}/**/*.spec.js',
  ],
  transform: {},
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  setupFiles: ['<rootDir>/test/support/seedProperties.js'],
  // Keeps the test servers within PostgreSQL's default 100 connections.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
};
