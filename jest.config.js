const PLATFORMS = ['ios', 'android'];

// Dependencies that ship only untransformed or ES module code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'p-limit',
  'yocto-queue',
  'quick-lru',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: PLATFORMS.map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.js'],
    transform: { '\\.mp3$': '<rootDir>/tests/support/audioAssetTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  })),
};
