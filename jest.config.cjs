const PUBLISHED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@lucide',
  '@react-navigation',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];

function projectFor(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Its phone build needs XMLHttpRequest, which jest doesn't have.
      '^axios$': require.resolve('axios'),
    },
    // StatusBar clears its last immediate in a later test, and clearing a fake one stalls Node's own.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  maxWorkers: 2,
  testTimeout: 120_000,
};
