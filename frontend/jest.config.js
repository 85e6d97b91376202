const SHIPPED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'cheap-ruler',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The first test of a cold run also compiles React Native.
  testTimeout: 120_000,
};
