const serverConfig = require('./jest.server.config.cjs');

module.exports = {
  ...serverConfig,
  testMatch: ['<rootDir>/test/faults/**/*.spec.js'],
  // Two clusters at once come close to PostgreSQL's default 100 connections.
  maxWorkers: 1,
};
