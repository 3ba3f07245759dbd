import { configDefaults, defineConfig } from 'vitest/config';

/** Each of these configures an SDK's global state, so it needs a process of its own. */
const ISOLATED_TESTS = ['apps/server/src/**/{expo-push-sender,sentry-error-reporter,log-privacy}.test.ts'];

/** These need a program that `npm test` does not require, and have configurations of their own. */
const SEPARATE_TESTS = ['**/ffmpeg-transcoder.test.ts', '**/s3-file-storage.test.ts', '**/deploy-files.test.ts'];

const COMMON_OPTIONS = {
  setupFiles: 'vitest.setup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    globalSetup: 'apps/server/test/prepare-template-database.ts',
    // Each worker imports and compiles the server again. More than 3 would exceed PostgreSQL's `max_connections`.
    maxWorkers: 2,
    projects: [
      {
        test: {
          ...COMMON_OPTIONS,
          name: 'shared',
          include: ['{apps/server,packages,dev,bench}/**/*.test.ts'],
          exclude: [...configDefaults.exclude, ...ISOLATED_TESTS, ...SEPARATE_TESTS],
          // Importing the server takes longer than most test files, so each worker does it once.
          isolate: false,
        },
      },
      { test: { ...COMMON_OPTIONS, name: 'isolated', include: ISOLATED_TESTS } },
    ],
  },
});
