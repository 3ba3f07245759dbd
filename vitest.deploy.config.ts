import { defineConfig } from 'vitest/config';

/** The tests that need `docker-compose` and `caddy`. */
export default defineConfig({
  test: {
    include: ['apps/server/test/deploy-files.test.ts'],
    testTimeout: 60_000,
    expect: { requireAssertions: true },
  },
});
