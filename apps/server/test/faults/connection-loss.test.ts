import { EventEmitter, once } from 'node:events';
import * as v from 'valibot';
import { expect } from 'vitest';
import { DatabaseConnectionError, openDatabase, runTransaction } from '../../src/database/database';
import { retryWhileUnavailable } from '../../src/database/retry-while-unavailable';
import { PRESENCE_TIMEOUT_MS } from '../../src/features/devices/presence.service';
import { createLogger } from '../../src/logger';
import { buildPosition } from '../factories';
import { listAlertTypes } from '../list-alerts';
import { createZone, getDevice } from '../scenarios';
import { test } from '../server-test';
import { listStoredPoints } from '../stored-points';
import { createTestDatabase } from '../test-database';
import { holdDeviceLock, holdLock, terminateConnections } from './database-faults';

const INSIDE = buildPosition(0);
const OUTSIDE = buildPosition(1000);

test('a batch that loses its connection raises its zone alert before a later batch', async ({ server, family }) => {
  await createZone(family);
  await family.watch.reportLocation(OUTSIDE);
  const lock = await holdDeviceLock(server, family.deviceId);
  const entryAcknowledged = family.watch.reportLocation(INSIDE);
  const batchProcessIds = await lock.waitForBlockedConnections();
  const exitAcknowledged = family.watch.reportLocation(OUTSIDE);

  await terminateConnections(server, batchProcessIds);
  await lock.release();
  await Promise.all([entryAcknowledged, exitAcknowledged]);

  expect(await listAlertTypes(family)).toEqual(['zone_exit', 'zone_enter']);
});

test('the position of an SOS is stored although its transaction loses its connection', async ({ server, family }) => {
  const lock = await holdLock(server, 'LOCK TABLE location_points IN SHARE MODE', []);
  void family.watch.client.send({ type: 'sos', ...OUTSIDE });

  await terminateConnections(server, await lock.waitForBlockedConnections());
  await lock.release();

  await expect.poll(() => listStoredPoints(server, family.deviceId)).toMatchObject([OUTSIDE]);
});

test('a watch goes offline although the update of its presence loses its connection', async ({ server, family }) => {
  // The first delivery of the settings also locks the device row, and must not be the blocked transaction.
  await family.watch.takeCommand('sync_settings');
  const lock = await holdDeviceLock(server, family.deviceId);
  family.watch.client.disconnect();

  await terminateConnections(server, await lock.waitForBlockedConnections());
  await lock.release();
  await server.clock.advance(PRESENCE_TIMEOUT_MS);

  expect(await getDevice(family)).toMatchObject({ online: false });
});

test('a worker that loses its connection while it completes a job runs the next job', async ({ server }) => {
  const jobType = { name: 'interrupted', dataSchema: v.object({ jobNumber: v.number() }) };
  const handlerEvents = new EventEmitter();
  await server.jobs.addWorker(jobType, async ({ jobNumber }) => {
    handlerEvents.emit('start', jobNumber);
    if (jobNumber === 1) await once(handlerEvents, 'finish');
  });
  async function startJob(jobNumber: number) {
    const started = once(handlerEvents, 'start');
    await runTransaction(server.database, (transaction) => server.jobs.enqueue(transaction, jobType, [{ jobNumber }]));
    return started;
  }
  await startJob(1);
  const lock = await holdLock(server, 'SELECT FROM pgboss.job WHERE name = $1 FOR UPDATE', [jobType.name]);
  handlerEvents.emit('finish');

  await terminateConnections(server, await lock.waitForBlockedConnections());
  await lock.release();

  expect(await startJob(2)).toEqual([2]);
});

test('an aborted signal ends the retries of a transaction that cannot connect', async () => {
  const droppedDatabase = await createTestDatabase();
  await droppedDatabase.drop();
  const database = openDatabase(droppedDatabase.url, 1, createLogger('silent'));

  const result = retryWhileUnavailable(() => runTransaction(database, () => Promise.resolve()), AbortSignal.abort());

  await expect(result).rejects.toThrow(DatabaseConnectionError);
});
