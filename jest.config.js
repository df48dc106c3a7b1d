const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@rn-primitives',
  'nativewind',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    // A file named `*.android.test.ts` covers behavior that only Android has.
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    setupFiles: ['<rootDir>/test/support/mockNativeLibraries.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@modules/(.*)$': '<rootDir>/modules/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // By default Jest leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // On a cold cache, the first test of a file transforms every route.
  testTimeout: 180_000,
};
