import { defineConfig } from 'vitest/config';

/** The tests that need SeaweedFS. */
export default defineConfig({
  test: {
    include: ['apps/server/src/adapters/s3-file-storage.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true },
  },
});
