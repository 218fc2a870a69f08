const { projects } = require('../../jest.config');

const { moduleNameMapper, transform } = projects.find(({ displayName }) => displayName === 'rules');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/native'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 180_000,
  moduleNameMapper,
  transform,
};
