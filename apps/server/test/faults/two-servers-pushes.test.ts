import { SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { expect } from 'vitest';
import { buildPosition } from '../factories';
import { listPushes, registerPushToken, waitForPushJobs } from '../push';
import { bindWatch, createFamilyAdmin, createZone, type FamilyWithWatch } from '../scenarios';
import { test as serverTest } from '../server-test';
import { pressSos } from '../sos';
import { startTestServer, type TestServer } from '../test-server';

// The watch connects to `server`, and the admin to `phoneServer`. Both run in this process, because the tests advance
// both clocks and read both push senders. They therefore share module-level state as well as their database.
const test = serverTest.extend<{ phoneServer: TestServer; family: FamilyWithWatch }>({
  phoneServer: [
    async ({ server }, provide) => {
      const phoneServer = await startTestServer({ environment: { DATABASE_URL: server.databaseUrl } });
      await provide(phoneServer);
      await phoneServer.stop();
    },
    { scope: 'file' },
  ],
  family: async ({ server, phoneServer }, provide) => {
    const family = await bindWatch(server, await createFamilyAdmin(phoneServer));
    await provide(family);
    family.watch.client.disconnect();
  },
});

test('a zone alert is pushed by one server', async ({ server, phoneServer, family }) => {
  const token = await registerPushToken(family.admin);
  await createZone(family);
  await family.watch.reportLocation(buildPosition(1000));

  await family.watch.reportLocation(buildPosition(0));
  await waitForPushJobs(server);
  await Promise.all([server.clock.advance(0), phoneServer.clock.advance(0)]);

  expect([...listPushes(server, token), ...listPushes(phoneServer, token)]).toHaveLength(1);
});

test('an SOS and its repeat are each pushed by one server', async ({ server, phoneServer, family }) => {
  const token = await registerPushToken(family.admin);
  await pressSos(family);
  await waitForPushJobs(server);

  await Promise.all([server, phoneServer].map(({ clock }) => clock.advance(SOS_REPEAT_INTERVAL_MS)));
  await waitForPushJobs(server);

  expect([...listPushes(server, token), ...listPushes(phoneServer, token)]).toHaveLength(2);
});
