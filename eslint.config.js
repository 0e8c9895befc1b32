const { builtinModules } = require('node:module');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING = ['dev', 'test', 'bench', 'map-builder'];

const nodeModules = {
  regex: `^(node:|(${builtinModules.join('|')})$)`,
  message: 'Node modules do not exist on the phone.',
};
const parentImports = { regex: '^\\.\\./', message: 'Use an @/ import outside the current directory.' };
const uiModules = {
  regex: '^(react|expo|@expo/|@react-|zustand$)',
  message: 'core/ imports no React or Expo module.',
};
const nativeModules = {
  regex: '^(expo-(?!font|status-bar)|@notifee/|@react-native-async-storage/|@maplibre/maplibre-react-native)',
  message: 'Native modules are called through the adapters in platform/.',
};

function forbidDirectories(directories) {
  return {
    regex: `^@/(${directories.join('|')})(/|$)`,
    message: 'Imports run app → components → hooks → core.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [parentImports, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['build/', 'dev/dist/', 'android/', 'ios/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    // tsc checks the same things without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports('app', [nodeModules, nativeModules, forbidDirectories(['platform', ...TOOLING])]),
  restrictImports('components', [
    nodeModules,
    nativeModules,
    forbidDirectories(['app', 'platform', ...TOOLING]),
  ]),
  restrictImports('hooks', [
    nodeModules,
    nativeModules,
    forbidDirectories(['app', 'components', 'platform', ...TOOLING]),
  ]),
  restrictImports('{core,locales,constants}', [
    nodeModules,
    uiModules,
    forbidDirectories(['app', 'components', 'hooks', 'platform', ...TOOLING]),
  ]),
  restrictImports('platform', [
    nodeModules,
    forbidDirectories(['app', 'components(?!/map/gl/)', 'hooks', ...TOOLING]),
  ]),
  restrictImports('map-builder', [
    forbidDirectories(['app', 'components', 'hooks', 'platform', 'dev', 'test', 'bench']),
  ]),
  {
    files: ['{app,components,hooks,platform}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Colours come from the theme tokens or a map palette.',
        },
        {
          selector: 'Identifier[name="__DEV__"]',
          message: 'Development behaviour is injected by the dev entry.',
        },
      ],
    },
  },
  {
    files: ['{app,components,hooks,core,locales,platform}/**/*.{ts,tsx}'],
    ignores: ['components/map/gl/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'fetch',
        'Buffer',
      ],
    },
  },
]);
