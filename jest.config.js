const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// All workers share one in-memory server.
const MAX_WORKER_COUNT = 4;

/** Packages whose `react-native` export is an ES module. */
const ES_MODULE_PACKAGES = ['@reduxjs/toolkit', '@shopify/flash-list', 'immer', 'react-redux'];

/** Android repeats the tests whose code reaches a native module, an overlay or a gesture. */
const ANDROID_TESTS = [
  'index.test.js',
  '{components,device,navigation}/**/*.test.js',
  'screens/{alerts,shifts,tours}/*.test.js',
  'screens/incidents/incidentForm.test.js',
  'screens/schedule/drag.test.js',
];

function createProject(platform, testPatterns) {
  // The preset's watch plugins are not valid in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/__tests__/${pattern}`),
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The React Native build of axios needs XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      '<rootDir>/__tests__/support/saveNodeGlobals.js',
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios', ['**/*.test.js']), createProject('android', ANDROID_TESTS)],
  // Jest's default leaves one core idle, which halves the speed of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  testTimeout: 60_000,
};
