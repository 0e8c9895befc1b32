const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/bench/peers/node_modules/'],
  testPathIgnorePatterns: ['/node_modules/', '\\.integration\\.test\\.ts$'],
};

/** Tests without React or Expo. Dependencies are transformed too, because many are ESM only. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/timer-scheduler.ts'],
  testMatch: ['<rootDir>/{core,locales,constants,map-builder,dev,test}/**/*.test.ts'],
  transform: { '\\.(m?js|ts)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(node-sqlite3-wasm|esbuild|typescript|fontnik|piscina)/'],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/{app,components,hooks,platform}/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/native-mocks/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        '(?!(',
        '(?!(@gorhom|@maplibre|@notifee|cheap-ruler|flatbush|flatqueue|kdbush|suncalc|polylabel|tinyqueue|internmap|d3-|p-|',
      ),
    ),
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  globalSetup: '<rootDir>/test/support/jest-global-setup.js',
  testTimeout: 120_000,
};
