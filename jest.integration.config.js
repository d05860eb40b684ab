const appConfig = require('./jest.config');

// These tests need PostgreSQL and the debug build of the server.
module.exports = {
  ...appConfig,
  testMatch: ['<rootDir>/__tests__/integration/*.test.ts'],
  testPathIgnorePatterns: [],
};
