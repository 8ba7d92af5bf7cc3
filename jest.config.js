const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '**/src/services/device/**/*.test.ts'],
  // A list's batch timer would otherwise update it between two steps of a test, outside act().
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which doubles the run time on a machine with two.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      preset: 'jest-expo/node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
