import type { Command } from '@family-safety/contract/commands';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { listAlertTypes } from '../../../test/list-alerts';
import { addFamilyMember, createFamilyAdmin, createZone, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

const INSIDE = buildPosition(0);
const OUTSIDE = buildPosition(1000);

test("an entry reaches a member's socket as an alert", async ({ server, family }) => {
  await createZone(family, { name: 'School' });
  const member = await addFamilyMember(server, family.admin);
  const socket = await member.openSocket();

  await family.watch.reportLocation(OUTSIDE);
  await family.watch.reportLocation(INSIDE);

  const { alert } = await socket.takeEvent('alert_created');
  expect(alert).toMatchObject({ type: 'zone_enter', deviceId: family.deviceId, payload: { zoneName: 'School' } });
});

test("an alert does not reach another family's socket", async ({ server, family }) => {
  await createZone(family);
  const otherAdmin = await createFamilyAdmin(server);
  const otherSocket = await otherAdmin.openSocket();

  await family.watch.reportLocation(OUTSIDE);
  await family.watch.reportLocation(INSIDE);
  // Events arrive in commit order, so this one follows any event of the reports.
  await otherAdmin.post('/v1/alerts/read');
  await otherSocket.takeEvent('alerts_read');

  expect(JSON.stringify(otherSocket.received.frames)).not.toContain(family.deviceId);
});

test('a second report inside the zone raises no new alert', async ({ family }) => {
  await createZone(family);

  for (const position of [OUTSIDE, INSIDE, INSIDE]) await family.watch.reportLocation(position);

  expect(await listAlertTypes(family)).toEqual(['zone_enter']);
});

test('the first report after a zone is created raises no alert', async ({ family }) => {
  await createZone(family);

  await family.watch.reportLocation(INSIDE);

  expect(await listAlertTypes(family)).toEqual([]);
});

test('a new zone takes its state from the current location, so the next report can alert', async ({ family }) => {
  await family.watch.reportLocation(INSIDE);
  await createZone(family);

  await family.watch.reportLocation(OUTSIDE);

  expect(await listAlertTypes(family)).toEqual(['zone_exit']);
});

test('a new zone ignores a location that is no longer current', async ({ server, family }) => {
  await family.watch.reportLocation({ ...INSIDE, t: addMilliseconds(server.clock.now(), -HOUR_MS).toISOString() });

  const zone = await createZone(family);

  expect(zone.lastInside).toBeNull();
});

test('moving a zone away from the child raises no exit alert', async ({ family }) => {
  const zone = await createZone(family);
  await family.watch.reportLocation(INSIDE);

  await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, OUTSIDE);
  await family.watch.reportLocation(INSIDE);

  expect(await listAlertTypes(family)).toEqual([]);
});

test('shrinking a zone past the child raises no exit alert', async ({ family }) => {
  const zone = await createZone(family, { radiusM: 2000 });
  await family.watch.reportLocation(OUTSIDE);

  await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { radiusM: 100 });
  await family.watch.reportLocation(OUTSIDE);

  expect(await listAlertTypes(family)).toEqual([]);
});

test('a deleted zone raises no alert although the pipeline had cached it', async ({ family }) => {
  const zone = await createZone(family);
  for (const position of [OUTSIDE, OUTSIDE]) await family.watch.reportLocation(position);

  await family.admin.delete(`${family.devicePath}/zones/${zone.id}`);
  await family.watch.reportLocation(INSIDE);

  expect(await listAlertTypes(family)).toEqual([]);
});

test('a late point changes no zone', async ({ server, family }) => {
  await createZone(family);
  await family.watch.reportLocation(OUTSIDE);

  await family.watch.reportLocation({ ...INSIDE, t: addMilliseconds(server.clock.now(), -MINUTE_MS).toISOString() });

  expect(await listAlertTypes(family)).toEqual([]);
});

test('each crossing in a backlog raises an alert at its recorded time', async ({ server, family }) => {
  await createZone(family);
  const times = [-3, -2, -1].map((hours) => addMilliseconds(server.clock.now(), hours * HOUR_MS).toISOString());

  await Promise.all(
    [OUTSIDE, INSIDE, OUTSIDE].map((position, index) => family.watch.reportLocation({ ...position, t: times[index] })),
  );

  expect(await family.admin.list('/v1/alerts')).toMatchObject([
    { type: 'zone_exit', occurredAt: times[2] },
    { type: 'zone_enter', occurredAt: times[1] },
  ]);
});

test('the device names the smallest of overlapping zones', async ({ family }) => {
  await createZone(family, { name: 'District', radiusM: 2000 });
  await createZone(family, { name: 'School', radiusM: 150 });

  await family.watch.reportLocation(INSIDE);

  expect(await getDevice(family)).toMatchObject({ currentZone: { name: 'School' } });
});

test('a coarse report wholly outside the zone stops the device naming it', async ({ family }) => {
  await createZone(family, { radiusM: 150 });
  await family.watch.reportLocation(INSIDE);

  await family.watch.reportLocation({ ...OUTSIDE, acc: 500 });

  expect(await getDevice(family)).toMatchObject({ currentZone: null });
});

test('coarse reports wholly outside the zone cause one locate command in 5 minutes', async ({ server, family }) => {
  await createZone(family, { radiusM: 150 });
  await family.watch.reportLocation(INSIDE);
  const commandCounts = [];

  for (const delayMs of [0, 5 * MINUTE_MS - 1, 1]) {
    await server.clock.advance(delayMs);
    await family.watch.reportLocation({ ...OUTSIDE, acc: 500 });
    const commands = await family.admin.list<Command>(`${family.devicePath}/commands`);
    commandCounts.push(commands.filter((command) => command.type === 'locate').length);
  }

  expect(commandCounts).toEqual([1, 1, 2]);
});
