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
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
  })),
};
