module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  testTimeout: 120_000,
};
