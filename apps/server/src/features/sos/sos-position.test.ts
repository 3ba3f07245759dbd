import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { holdLock } from '../../../test/faults/database-faults';
import { listAlerts, listAlertTypes } from '../../../test/list-alerts';
import { createZone, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { pressSos } from '../../../test/sos';
import { listStoredPoints } from '../../../test/stored-points';
import type { TestServer } from '../../../test/test-server';
import { archiveDevicePoints } from '../locations/archive.queries';
import { deleteDevicePoints } from '../locations/locations.queries';

const INSIDE = buildPosition(0);
const OUTSIDE = buildPosition(1000);
const SOS_POSITION = buildPosition(2000);

function buildTimestamp({ clock }: TestServer, offsetMs: number) {
  return addMilliseconds(clock.now(), offsetMs).toISOString();
}

test('a backlog that follows an SOS raises its zone alert with its own time', async ({ server, family }) => {
  const exitTime = buildTimestamp(server, -2 * HOUR_MS);
  await createZone(family);
  await family.watch.reportLocation({ ...INSIDE, t: buildTimestamp(server, -3 * HOUR_MS) });
  await pressSos(family, { ...SOS_POSITION, acc: 12 });

  await family.watch.reportLocation({ ...OUTSIDE, t: exitTime });

  expect(await listAlerts(family)).toMatchObject([{ type: 'sos' }, { type: 'zone_exit', occurredAt: exitTime }]);
});

test('a backlog that follows an SOS leaves the last location at the SOS', async ({ server, family }) => {
  await pressSos(family, SOS_POSITION);

  await family.watch.reportLocation({ ...OUTSIDE, t: buildTimestamp(server, -HOUR_MS) });

  expect(await getDevice(family)).toMatchObject({ lastLocation: SOS_POSITION });
});

test('a report with the time of an SOS raises its zone alert', async ({ server, family }) => {
  const position = { ...OUTSIDE, t: buildTimestamp(server, 0) };
  await createZone(family);
  await family.watch.reportLocation({ ...INSIDE, t: buildTimestamp(server, -MINUTE_MS) });
  await pressSos(family, position);

  await family.watch.reportLocation(position);

  expect(await listAlertTypes(family)).toContain('zone_exit');
});

test("an SOS position reaches a member's socket as the last location", async ({ family }) => {
  const socket = await family.admin.openSocket();

  await pressSos(family, SOS_POSITION);

  await expect
    .poll(() => socket.received.frames)
    .toContainEqual({
      type: 'device_updated',
      device: expect.objectContaining({ lastLocation: expect.objectContaining(SOS_POSITION) }),
    });
});

test('an SOS position that is newer than the last report has no current zone', async ({ server, family }) => {
  await createZone(family);
  await family.watch.reportLocation({ ...INSIDE, t: buildTimestamp(server, -HOUR_MS) });

  await pressSos(family, SOS_POSITION);

  expect(await getDevice(family)).toMatchObject({ lastLocation: SOS_POSITION, currentZone: null });
});

test('a zone created between an SOS and a backlog takes its state from the backlog', async ({ server, family }) => {
  await pressSos(family, { ...SOS_POSITION, acc: 12 });
  await createZone(family);

  await family.watch.reportLocation({ ...INSIDE, t: buildTimestamp(server, -2 * HOUR_MS) });
  await family.watch.reportLocation({ ...OUTSIDE, t: buildTimestamp(server, -HOUR_MS) });

  expect(await listAlertTypes(family)).toEqual(['sos', 'zone_exit']);
});

test('an SOS position stays the last location after archiving', async ({ server, family }) => {
  await family.watch.reportLocation({ t: buildTimestamp(server, -5 * HOUR_MS) });
  await family.watch.reportLocation({ t: buildTimestamp(server, -3 * HOUR_MS) });
  await pressSos(family, SOS_POSITION);

  await archiveDevicePoints(server.database, family.deviceId);

  expect(await getDevice(family)).toMatchObject({ lastLocation: SOS_POSITION });
});

test('a resent SOS stores its missing point with the time of the press', async ({ server, family }) => {
  const uplink = { id: 'press', ...SOS_POSITION };
  const { pressedAt } = (await pressSos(family, uplink)).payload;
  await deleteDevicePoints(server.database, family.deviceId);
  await server.clock.advance(MINUTE_MS);

  await pressSos(family, uplink);

  expect(await listStoredPoints(server, family.deviceId)).toMatchObject([
    { ...SOS_POSITION, recordedAt: new Date(pressedAt) },
  ]);
});

test('an SOS with a future t has one point, although it is resent after that time', async ({ server, family }) => {
  const uplink = { id: 'press', ...SOS_POSITION, t: buildTimestamp(server, MINUTE_MS / 2) };
  await pressSos(family, uplink);
  await server.clock.advance(MINUTE_MS);

  await pressSos(family, uplink);

  expect(await listStoredPoints(server, family.deviceId)).toHaveLength(1);
});

test('a blocked position does not block the next press', async ({ server, family }) => {
  const lock = await holdLock(server, 'LOCK TABLE location_points IN SHARE MODE', []);
  await pressSos(family, SOS_POSITION);

  const alert = await pressSos(family, SOS_POSITION);
  await lock.release();

  expect(alert.payload.pressCount).toBe(2);
});
