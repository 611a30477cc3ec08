const presets = [require('jest-expo/ios/jest-preset'), require('jest-expo/android/jest-preset')];

// Packages that are published as ES modules, JSX or Flow, which Babel has to read first.
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@noble',
];

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: presets.map(({ watchPlugins, ...preset }) => ({
    ...preset,
    testMatch: ['<rootDir>/test/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  })),
};
