const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const NO_DEV = {
  group: ['**/dev/**', '**/tests/**', '**/server/**'],
  message: 'The release must work without it.',
};
const NO_DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    'expo-file-system',
    'expo-network',
    'expo-sharing',
    'expo-video',
  ],
  message: 'Only src/services/ talks to the device.',
};
const NO_SCREENS = { group: ['**/screens/**'], message: 'Imports go from screens downwards.' };
const NO_USER_INTERFACE = {
  group: ['react', 'react-native*', 'expo*', '**/components/**', '**/hooks/**', '**/theme/**'],
  message: 'Features are plain JavaScript.',
};
const NO_FEATURES = {
  group: ['**/features/**', '**/components/**'],
  message: 'Services depend on no feature.',
};
const NO_RAW_TEXT = ['react-native', 'react-native-paper'].map((name) => ({
  name,
  importNames: ['Text'],
  message: 'Use src/components/Text.js.',
}));

// Node has these, so no test would notice that Hermes does not.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

function restrictImports(files, patterns, paths = NO_RAW_TEXT) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns], paths }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      'server/**',
      'plugins/**',
      'e2e/**',
      'benchmarks/**',
      'tests/**',
      '**/*.mjs',
      '**/*.config.js',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/**', 'benchmarks/**'],
    ignores: ['server/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  restrictImports(['index.js', 'src/**'], [NO_DEVICE_MODULES]),
  restrictImports(['src/components/**', 'src/hooks/**'], [NO_DEVICE_MODULES, NO_SCREENS]),
  restrictImports(['src/components/Text.js'], [NO_DEVICE_MODULES, NO_SCREENS], []),
  restrictImports(
    ['src/features/**', 'src/utils/**'],
    [NO_DEVICE_MODULES, NO_SCREENS, NO_USER_INTERFACE],
  ),
  restrictImports(['src/services/**'], [NO_SCREENS, NO_FEATURES]),
]);
