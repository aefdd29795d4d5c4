import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// These ship ES modules, which jest must compile like the app's own code.
const COMPILED = [
  ...['@?react-native', '@?expo', '@react-navigation', '@shopify/flash-list'],
  ...['@reduxjs/toolkit', 'immer', 'react-redux', 'standard-navigation', 'trading-signals'],
];

/** The app's tests, once as each phone. Each file runs against a stand-in of its own. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['components', 'hooks', 'screens', 'services', 'store'].map(
    (folder) => `<rootDir>/${folder}`,
  ),
  testMatch: ['**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Axios's Node build, since jest has no XMLHttpRequest.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    // Its other build is an .mjs file, which the preset does not compile.
    '^d3-random$': require.resolve('d3-random').replace(/mjs$/, 'js'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/screens/testing/setUp.js'],
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
});

export default {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
