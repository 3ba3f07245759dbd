import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,dev,bench}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, '**/ffmpeg-transcoder.test.ts', '**/s3-file-storage.test.ts'],
    globalSetup: 'apps/server/test/prepare-template-database.ts',
    setupFiles: 'vitest.setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 20 } },
  },
});
