const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages whose `react-native` export is an ES module. */
const ES_MODULE_PACKAGES = ['@reduxjs/toolkit', '@shopify/flash-list', 'immer', 'react-redux'];

function createProject(platform) {
  // The preset's watch plugins are not valid in a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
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
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/startServer.js',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.js',
  testTimeout: 60_000,
};
