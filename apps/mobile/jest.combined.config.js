// The configuration of `npm test`. It runs every test once, and repeats on Android those that depend on the platform.
const config = require('./jest.config');

const [iosProject, androidProject] = config.projects;

const IOS_TESTS = [
  '<rootDir>/{src,test}/**/*.test.ts',
  '<rootDir>/src/adapters/*.test.tsx',
  '<rootDir>/test/combined/shard-*.tsx',
];
const ANDROID_TESTS = [
  '<rootDir>/src/adapters/*.test.{ts,tsx}',
  '<rootDir>/test/*.test.tsx',
  '<rootDir>/src/**/*.android.test.tsx',
];

module.exports = {
  ...config,
  projects: [
    { ...iosProject, testMatch: IOS_TESTS },
    { ...androidProject, testMatch: ANDROID_TESTS },
  ],
};
