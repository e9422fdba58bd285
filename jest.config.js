// Keeps Node's fetch, so that tests reach the local API; Expo's own is a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/(server|ios|android|dist)/'],
    testEnvironment: '<rootDir>/test/support/jest/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest/set-up-libraries.ts',
      '<rootDir>/test/support/jest/fail-on-console.ts',
    ],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // On two cores Jest would default to one process, which mostly waits for the API.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // The first test of a file also compiles the screens, which is slow with an empty cache.
  testTimeout: 120_000,
};
