import { afterAll, beforeAll, expect, test } from 'vitest';
import { holdDeviceLock, holdLock } from '../../test/faults/database-faults';
import { findFreePort } from '../../test/find-free-port';
import { registerPushToken } from '../../test/push';
import { createFamilyAdmin, createFamilyWithWatch } from '../../test/scenarios';
import { pressSos } from '../../test/sos';
import { startTestServer, type TestServer } from '../../test/test-server';

let server: TestServer;
let metricsPort: number;

beforeAll(async () => {
  metricsPort = await findFreePort();
  server = await startTestServer({ environment: { METRICS_PORT: String(metricsPort) } });
});
afterAll(() => server.stop());

/** Returns 0 for a series that has no sample yet. */
async function readMetric(seriesName: string): Promise<number> {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const sample = (await response.text()).split('\n').find((line) => line.startsWith(`family_safety_${seriesName} `));
  return Number(sample?.split(' ')[1] ?? 0);
}

async function measureIncrease(seriesName: string): Promise<() => Promise<number>> {
  const initialValue = await readMetric(seriesName);
  return async () => (await readMetric(seriesName)) - initialValue;
}

async function sendFailingPush() {
  const admin = await createFamilyAdmin(server);
  server.pushSender.setFault(await registerPushToken(admin), 'unavailable');
  await admin.post('/v1/me/test-push');
}

test('the public port serves no metrics', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('a connected watch is counted', async () => {
  const readIncrease = await measureIncrease('connections{client="watch"}');

  await createFamilyWithWatch(server);

  expect(await readIncrease()).toBe(1);
});

test('a connected app is counted', async () => {
  const admin = await createFamilyAdmin(server);
  const readIncrease = await measureIncrease('connections{client="app"}');

  await admin.openSocket();

  expect(await readIncrease()).toBe(1);
});

test('a report that waits for its batch counts towards the location queue', async () => {
  const { watch, deviceId } = await createFamilyWithWatch(server);
  const lock = await holdDeviceLock(server, deviceId);

  void watch.reportLocation();
  await lock.waitForBlockedConnections();

  expect(await readMetric('queue_depth{queue="locations"}')).toBe(1);
});

test('an unfinished job counts towards the job queue', async () => {
  const family = await createFamilyWithWatch(server);
  await holdLock(server, 'LOCK TABLE push_tokens', []);

  await family.watch.client.send({ type: 'chat', body: 'Hello' });

  expect(await readMetric('queue_depth{queue="jobs"}')).toBeGreaterThan(0);
});

test("an SOS adds a sample to its type's latency", async () => {
  const family = await createFamilyWithWatch(server);
  const readIncrease = await measureIncrease('alert_latency_seconds_count{type="sos"}');

  await pressSos(family);

  await expect.poll(readIncrease).toBe(1);
});

test('a failed push is counted', async () => {
  const readIncrease = await measureIncrease('push_results_total{status="retryable"}');

  await sendFailingPush();

  expect(await readIncrease()).toBe(1);
});

test('a push that awaits its retry counts towards the push queue', async () => {
  const readIncrease = await measureIncrease('queue_depth{queue="pushes"}');

  await sendFailingPush();

  expect(await readIncrease()).toBe(1);
});
