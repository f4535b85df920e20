const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  // The fake server runs in the test's process, and hangs if one of these callbacks is dropped.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
});

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { preset: 'jest-expo/node', roots: ['<rootDir>/contract', '<rootDir>/test/config'] },
  ],
  // A file's first test waits for Babel, which takes a while with a cold cache on two cores.
  testTimeout: 60_000,
};
