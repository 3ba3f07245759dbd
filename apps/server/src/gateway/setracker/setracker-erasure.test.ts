import type { Device } from '@family-safety/contract/devices';
import { addMilliseconds } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { createFamilyWithWatch } from '../../../test/scenarios';
import { requestBinding, test, type SetrackerFamily } from '../../../test/setracker-test';
import { SetrackerWatch } from '../../../test/setracker-watch';
import { runTransaction } from '../../database/database';
import {
  deleteOldPendingErasures,
  PENDING_ERASURE_RETENTION_MS,
  scheduleErasure,
} from '../../features/watch-settings/pending-erasures';
import { ECHO_TIMEOUT_MS } from './command-queue';

const ERASED_NUMBERS = expect.arrayContaining(['PHB,,,,,,,,,,', 'SOS,,,']);

function listReceivedContents(watch: SetrackerWatch) {
  return watch.received.frames.map(({ content }) => content);
}

async function disconnectWatch(watch: SetrackerWatch) {
  watch.disconnect();
  await watch.closed;
}

async function unbindOfflineWatch({ admin, watch, devicePath }: SetrackerFamily) {
  await disconnectWatch(watch);
  await admin.delete(devicePath);
}

/** Sends a heartbeat on a new connection, and returns what the server has sent by the time that it closes it. */
async function runConnection(watch: SetrackerWatch) {
  await watch.connect();
  watch.send('LK');
  await watch.closed;
  return listReceivedContents(watch);
}

test.for(['device', 'family'])('deleting the %s erases a connected watch at once', async (resource, { family }) => {
  await family.admin.delete(resource === 'device' ? family.devicePath : '/v1/family');
  await family.watch.closed;

  expect(listReceivedContents(family.watch)).toEqual(ERASED_NUMBERS);
});

test.for(['device', 'family'])('deleting the %s erases an offline watch later', async (resource, { family }) => {
  await disconnectWatch(family.watch);

  await family.admin.delete(resource === 'device' ? family.devicePath : '/v1/family');

  expect(await runConnection(family.watch)).toEqual(ERASED_NUMBERS);
});

test('a watch that was replaced while offline is erased at its next connection', async ({ server, family }) => {
  const { admin, watch: oldWatch, devicePath } = family;
  await disconnectWatch(oldWatch);
  const newWatch = new SetrackerWatch(server);
  const { id } = await admin.post<Device>(`${devicePath}/replacements`, { imei: newWatch.imei, protocol: 'setracker' });
  await newWatch.connect();
  await newWatch.sendHeartbeat();

  await admin.post(`/v1/devices/${id}/bind-code`, { code: await newWatch.takeBindCode() });

  expect(await runConnection(oldWatch)).toEqual(ERASED_NUMBERS);
});

test('a watch that sends its whole IMEI is erased too', async ({ server, family }) => {
  await unbindOfflineWatch(family);

  const contents = await runConnection(new SetrackerWatch({ port: server.port, wireId: family.watch.imei }));

  expect(contents).toEqual(ERASED_NUMBERS);
});

test('a watch that has confirmed its erasure is refused like an unknown one', async ({ family }) => {
  await unbindOfflineWatch(family);
  await runConnection(family.watch);

  expect(await runConnection(family.watch)).toEqual([]);
});

test('an erasure without an echo is repeated at the next connection', async ({ server, family }) => {
  const { watch } = family;
  await unbindOfflineWatch(family);
  watch.ignoredKeywords.add('SOS');
  await watch.connect();
  await watch.sendHeartbeat();

  await server.clock.advance(ECHO_TIMEOUT_MS);
  await watch.closed;
  watch.ignoredKeywords.clear();

  expect(await runConnection(watch)).toEqual(ERASED_NUMBERS);
});

test('a new bind request takes precedence over a pending erasure', async ({ server, family }) => {
  await unbindOfflineWatch(family);

  await requestBinding(server, {}, family.watch);

  expect(await family.watch.takeBindCode()).toMatch(/^\d{6}$/);
});

test('a watch that next connects for another family is erased before it is bound', async ({ server, family }) => {
  await unbindOfflineWatch(family);

  await requestBinding(server, {}, family.watch);

  expect(await family.watch.takeFrame('FLOWER')).toBe('FLOWER,0');
});

test("an earlier binding's pending erasure does not erase a bound watch", async ({ server, family }) => {
  const { admin, watch, devicePath } = family;
  const identity = { imei: watch.imei, protocol: 'setracker' } as const;
  await runTransaction(server.database, (transaction) => scheduleErasure(transaction, identity, server.clock.now()));

  await admin.post(`${devicePath}/replacements`, identity);
  await watch.takeBindCode();
  await watch.sendHeartbeat();

  expect(listReceivedContents(watch)).not.toContain('SOS,,,');
});

test('a pending erasure is deleted after 30 days', async ({ server, family }) => {
  await unbindOfflineWatch(family);

  await deleteOldPendingErasures(server.database, addMilliseconds(server.clock.now(), PENDING_ERASURE_RETENTION_MS));

  expect(await runConnection(family.watch)).toEqual([]);
});

test('a watch that erases itself gets no pending erasure', async ({ server }) => {
  const { admin, watch, devicePath } = await createFamilyWithWatch(server);

  await admin.delete(devicePath);

  expect(await runConnection(new SetrackerWatch({ port: server.port, imei: watch.imei }))).toEqual([]);
});
