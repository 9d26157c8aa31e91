const PUBLISHED_UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@noble',
  'nanoid',
];
const WITHOUT_REACT_NATIVE = [
  'api',
  'constants',
  'content',
  'database',
  'plugins',
  'scripts',
  'utils',
];

const transformIgnorePatterns = [`node_modules/(?!(${PUBLISHED_UNCOMPILED.join('|')}))`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: WITHOUT_REACT_NATIVE.map((folder) => `<rootDir>/__tests__/${folder}/**/*.test.ts`),
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: WITHOUT_REACT_NATIVE.map((folder) => `/__tests__/${folder}/`),
      transformIgnorePatterns,
    },
  ],
};
