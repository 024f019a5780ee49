const PUBLISHED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'react-redux',
  '@reduxjs',
  'immer',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

// The phone is in New York, so that a pickup anywhere else shows whose zone a time is in.
process.env.TZ = 'America/New_York';

module.exports = {
  // With a cold cache, the first test waits for the app to be compiled.
  testTimeout: 240_000,
  // Jest's default leaves one core free, which on two cores is half of them.
  maxWorkers: '100%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    transform: { '\\.[jt]sx?$': ['<rootDir>/test/app/support/transform.cjs', { platform }] },
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
  })),
};
