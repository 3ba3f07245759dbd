import { test as baseTest } from 'vitest';
import { createFamilyWithWatch, type FamilyWithWatch } from './scenarios';
import { startTestServer, type TestServer } from './test-server';

/**
 * Vitest's `test` with two fixtures. `server` is shared by the tests of a file, so its clock only moves forward.
 * `family` is new for each test: an admin and a bound, connected watch.
 */
export const test = baseTest.extend<{ server: TestServer; family: FamilyWithWatch }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  family: async ({ server }, provide) => {
    const family = await createFamilyWithWatch(server);
    await provide(family);
    family.watch.client.disconnect();
  },
});
