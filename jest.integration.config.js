const { projects, ...globalOptions } = require('./jest.config');

const nodeProject = projects.find((project) => project.displayName === 'node');

module.exports = {
  ...globalOptions,
  ...nodeProject,
  displayName: 'integration',
  testMatch: ['<rootDir>/**/*.integration.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 600_000,
};
