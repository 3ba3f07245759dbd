const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** The prefixes of the packages that are published as ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@gorhom',
  '@shopify/flash-list',
  '@sentry',
  'immer',
  'react-redux',
  '@reduxjs',
  '@wuba',
  'echarts',
  'zrender',
  'supercluster',
  'kdbush',
];

function buildProject({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: '<rootDir>/test/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(buildProject),
  // With an empty cache, the first test of a run includes the Babel transform of the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
