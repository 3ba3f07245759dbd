import { defineConfig } from 'vitest/config';

/** The tests that need ffmpeg with an AMR encoder. */
export default defineConfig({
  test: {
    include: ['apps/server/src/adapters/ffmpeg-transcoder.test.ts'],
    testTimeout: 60_000,
    unstubEnvs: true,
    expect: { requireAssertions: true },
  },
});
