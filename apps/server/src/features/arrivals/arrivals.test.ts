import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished } from 'vitest';
import { advanceUptime } from '../../../test/advance-uptime';
import { buildPosition, type ZoneRequestBody } from '../../../test/factories';
import { listAlerts, listAlertTypes } from '../../../test/list-alerts';
import { createFamilyWithWatch, createZone, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { openDatabase, runTransaction } from '../../database/database';
import { createLogger } from '../../logger';
import { createTownIndex } from '../addresses/town-index';
import { RECONNECT_GRACE_PERIOD_MS } from '../device-status/server-availability';
import { lockDeviceRow } from '../devices/devices.queries';
import { safeZones } from '../zones/zones.tables';
import { checkDeadlines } from './arrivals.service';

const SCHOOL = buildPosition(0);
const HOME = buildPosition(1000);
const ALERTS_OFF = { alertEnter: false, alertExit: false };

/** `timeOfDay` is in the watch's time zone, UTC+7. From 07:00, its date is also the UTC date. */
function buildTimestamp({ clock }: TestServer, timeOfDay: string, dayOffset = 0) {
  const date = addMilliseconds(clock.now(), dayOffset * DAY_MS)
    .toISOString()
    .slice(0, 10);
  return new Date(`${date}T${timeOfDay}+07:00`).toISOString();
}

function advanceToLocalTime(server: TestServer, timeOfDay: string, dayOffset = 0) {
  return server.clock.advance(Date.parse(buildTimestamp(server, timeOfDay, dayOffset)) - server.clock.now().getTime());
}

/** Advances to 07:44 on the next day, and creates School with a deadline of 07:45. */
async function createSchool(server: TestServer, family: FamilyWithWatch, input: Partial<ZoneRequestBody> = {}) {
  await advanceToLocalTime(server, '07:44', 1);
  return createZone(family, { arrivalDeadline: '07:45', ...input });
}

/** Bypasses the limit of zones, so that one watch fills a batch. The copies last until the end of the test. */
async function copyZone({ database }: TestServer, zoneId: string, copyCount: number) {
  const [zone] = await database.select().from(safeZones).where(eq(safeZones.id, zoneId));
  await database.insert(safeZones).values(Array(copyCount).fill({ ...zone, id: undefined, sequence: undefined }));
  onTestFinished(async () => void (await database.delete(safeZones).where(eq(safeZones.deviceId, zone.deviceId))));
}

/** Runs the check once, without advancing the clock. */
async function checkDeadlinesAt(server: TestServer, timeOfDay: string) {
  const now = new Date(buildTimestamp(server, timeOfDay));
  const townIndex = await createTownIndex([{ ...HOME, name: 'Fern Town', regionName: null }]);
  await checkDeadlines({ ...server, townIndex }, { availableSince: now, isInGracePeriod: false }, now);
}

describe('at the deadline', () => {
  test('the alert says where the child is instead', async ({ server, family }) => {
    await createSchool(server, family);
    await createZone(family, { name: 'Home', ...HOME });
    await family.watch.reportLocation(HOME);

    await advanceToLocalTime(server, '07:45');

    expect(await listAlerts(family)).toMatchObject([
      {
        type: 'arrival_missed',
        occurredAt: buildTimestamp(server, '07:45'),
        payload: { zoneName: 'School', isReporting: true, currentZoneName: 'Home', placeName: 'Lotus Town' },
      },
    ]);
  });

  test('the check needs only one database connection', async ({ server, family }) => {
    await createSchool(server, family);
    await family.watch.reportLocation(HOME);
    const database = openDatabase(server.databaseUrl, 1, createLogger('silent'));
    onTestFinished(() => database.$client.end());

    await checkDeadlinesAt({ ...server, database }, '07:45');

    expect(await listAlerts(family)).toMatchObject([{ payload: { placeName: 'Fern Town' } }]);
  });

  test("a locked device does not delay another device's alert", async ({ server, family }) => {
    const otherFamily = await createFamilyWithWatch(server);
    await createSchool(server, family);
    await createZone(otherFamily, { arrivalDeadline: '07:45' });

    await runTransaction(server.database, async (transaction) => {
      await lockDeviceRow(transaction, otherFamily.deviceId);
      await checkDeadlinesAt(server, '07:45');
    });

    expect([await listAlertTypes(family), await listAlertTypes(otherFamily)]).toEqual([['arrival_missed'], []]);
  });

  test.for([
    { result: 'continues after 200 kept deadlines', position: SCHOOL, expectedTypes: ['arrival_missed'] },
    { result: 'ends after 200 alerts', position: HOME, expectedTypes: [] },
  ])('a run $result', async ({ position, expectedTypes }, { server, family }) => {
    const earlierFamily = await createFamilyWithWatch(server);
    await createSchool(server, family, { arrivalDeadline: '07:46' });
    const zone = await createZone(earlierFamily, { arrivalDeadline: '07:45' });
    await earlierFamily.watch.reportLocation(position);
    await copyZone(server, zone.id, 199);

    await checkDeadlinesAt(server, '07:46');

    expect(await listAlertTypes(family)).toEqual(expectedTypes);
  });

  test('a child inside raises no alert', async ({ server, family }) => {
    await createSchool(server, family);
    await family.watch.reportLocation(SCHOOL);

    await advanceToLocalTime(server, '07:45');

    expect(await listAlerts(family)).toEqual([]);
  });

  test('a watch that stopped reporting after it arrived raises no alert', async ({ server, family }) => {
    await createSchool(server, family);
    await family.watch.reportLocation({ ...SCHOOL, t: buildTimestamp(server, '07:20') });

    await advanceToLocalTime(server, '07:45');

    expect(await listAlerts(family)).toEqual([]);
  });

  test("yesterday's location inside counts as not reporting", async ({ server, family }) => {
    await createSchool(server, family);
    await family.watch.reportLocation({ ...SCHOOL, t: buildTimestamp(server, '14:00', -1) });

    await advanceToLocalTime(server, '07:45');

    expect(await listAlerts(family)).toMatchObject([{ type: 'arrival_missed', payload: { isReporting: false } }]);
  });

  test('a missed deadline requests a new location', async ({ server, family }) => {
    await createSchool(server, family);

    await advanceToLocalTime(server, '07:45');

    expect(await family.watch.takeCommand('locate')).toMatchObject({ cmd: 'locate' });
  });

  test('two missed deadlines of one watch request one location', async ({ server, family }) => {
    await createSchool(server, family);
    await createZone(family, { name: 'Club', arrivalDeadline: '07:45' });

    await advanceToLocalTime(server, '07:45');

    expect(await family.admin.list(`${family.devicePath}/commands`)).toMatchObject([{ type: 'locate' }]);
  });

  test('each watch of a batch is asked for a location', async ({ server, family }) => {
    const otherFamily = await createFamilyWithWatch(server);
    await createSchool(server, family);
    await createZone(otherFamily, { arrivalDeadline: '07:45' });

    await advanceToLocalTime(server, '07:45');

    const commands = await Promise.all([family, otherFamily].map(({ watch }) => watch.takeCommand('locate')));
    expect(new Set(commands.map(({ id }) => id)).size).toBe(2);
  });

  test('a deadline alerts once a day', async ({ server, family }) => {
    await createSchool(server, family);

    await advanceUptime(server, 5 * MINUTE_MS);
    await advanceToLocalTime(server, '07:45', 1);

    expect(await listAlertTypes(family)).toEqual(['arrival_missed', 'arrival_missed']);
  });
});

describe('an arrival', () => {
  test('before the deadline is on time', async ({ server, family }) => {
    await createSchool(server, family);

    for (const position of [HOME, SCHOOL]) await family.watch.reportLocation(position);

    expect(await listAlerts(family)).toMatchObject([{ type: 'zone_enter', payload: { arrival: 'on_time' } }]);
  });

  test("adds its deadline to the device's currentZone", async ({ server, family }) => {
    await createSchool(server, family);

    for (const position of [HOME, SCHOOL]) await family.watch.reportLocation(position);

    expect(await getDevice(family)).toMatchObject({ currentZone: { expectedAt: buildTimestamp(server, '07:45') } });
  });

  test("after the deadline alerts whatever the zone's toggles and hours", async ({ server, family }) => {
    await createSchool(server, family, { ...ALERTS_OFF, startTime: '06:00', endTime: '07:00' });
    await family.watch.reportLocation(HOME);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.watch.reportLocation(SCHOOL);

    expect(await listAlerts(family)).toMatchObject([{ payload: { arrival: 'late' } }, { type: 'arrival_missed' }]);
  });

  test("after the deadline alerts even if it is the watch's first report", async ({ server, family }) => {
    await createSchool(server, family);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.watch.reportLocation(SCHOOL);

    expect(await listAlertTypes(family)).toEqual(['zone_enter', 'arrival_missed']);
  });

  test('is late only once', async ({ server, family }) => {
    await createSchool(server, family, ALERTS_OFF);
    await advanceUptime(server, 2 * MINUTE_MS);

    for (const position of [SCHOOL, HOME, SCHOOL]) await family.watch.reportLocation(position);

    expect(await listAlertTypes(family)).toEqual(['zone_enter', 'arrival_missed']);
  });

  test('on time that is uploaded after the alert notifies as on time', async ({ server, family }) => {
    await createSchool(server, family, ALERTS_OFF);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.watch.reportLocation({ ...SCHOOL, t: buildTimestamp(server, '07:32') });

    expect(await listAlerts(family)).toMatchObject([{ type: 'arrival_missed' }, { payload: { arrival: 'on_time' } }]);
  });
});

describe('a change', () => {
  test('a paused deadline alerts again on the date of arrivalPausedUntil', async ({ server, family }) => {
    const zone = await createSchool(server, family);
    const expectedDeadline = buildTimestamp(server, '07:45', 1);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, {
      arrivalPausedUntil: expectedDeadline.slice(0, 10),
    });
    await advanceToLocalTime(server, '07:45');
    await advanceToLocalTime(server, '07:45', 1);

    expect(await listAlerts(family)).toMatchObject([{ occurredAt: expectedDeadline }]);
  });

  test('a pause of more than a year is refused', async ({ server, family }) => {
    await expect(createSchool(server, family, { arrivalPausedUntil: '9999-12-31' })).rejects.toThrow('within 365 days');
  });

  test.for([
    { change: 'moved', update: buildPosition(400) },
    { change: 'enlarged', update: { radiusM: 500 } },
  ])('a zone $change over the child after the deadline raises no arrival', async ({ update }, { server, family }) => {
    const position = buildPosition(400);
    const zone = await createSchool(server, family);
    await family.watch.reportLocation(position);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, update);
    await family.watch.reportLocation(position);

    expect(await listAlertTypes(family)).toEqual(['arrival_missed']);
  });

  test('a zone resized without a current location alerts on the late arrival', async ({ server, family }) => {
    const zone = await createSchool(server, family, ALERTS_OFF);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { radiusM: 200 });
    await family.watch.reportLocation(SCHOOL);

    expect(await listAlertTypes(family)).toEqual(['zone_enter', 'arrival_missed']);
  });

  test('a resized zone that the child is still outside alerts on the late arrival', async ({ server, family }) => {
    const zone = await createSchool(server, family, ALERTS_OFF);
    await family.watch.reportLocation(HOME);
    await advanceUptime(server, 2 * MINUTE_MS);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { radiusM: 200 });
    await family.watch.reportLocation(SCHOOL);

    expect(await listAlerts(family)).toMatchObject([{ payload: { arrival: 'late' } }, { type: 'arrival_missed' }]);
  });

  test('a resized zone loses the deadline of the previous entry', async ({ server, family }) => {
    const zone = await createSchool(server, family);
    for (const position of [HOME, SCHOOL]) await family.watch.reportLocation(position);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { radiusM: 200 });

    expect(await getDevice(family)).toMatchObject({ currentZone: { enteredAt: null, expectedAt: null } });
  });

  test('a removed deadline raises no alert', async ({ server, family }) => {
    const zone = await createSchool(server, family);

    await family.admin.patch(`${family.devicePath}/zones/${zone.id}`, { arrivalDeadline: null });
    await advanceToLocalTime(server, '07:45');

    expect(await listAlerts(family)).toEqual([]);
  });

  test("the deadline follows the watch's new time zone", async ({ server, family }) => {
    await createSchool(server, family);

    await family.admin.patch(family.devicePath, { timeZone: 'Asia/Dhaka' });
    await advanceToLocalTime(server, '07:45');
    await server.clock.advance(HOUR_MS);

    expect(await listAlerts(family)).toMatchObject([{ occurredAt: buildTimestamp(server, '08:45') }]);
  });
});

describe('after server downtime', () => {
  test('a deadline that passed is checked', async ({ server, family }) => {
    await createSchool(server, family);
    await advanceToLocalTime(server, '08:30');

    await advanceUptime(server, RECONNECT_GRACE_PERIOD_MS);

    expect(await listAlerts(family)).toMatchObject([{ occurredAt: buildTimestamp(server, '07:45') }]);
  });

  test('a backlog that shows the child inside at the deadline prevents the alert', async ({ server, family }) => {
    await createSchool(server, family, ALERTS_OFF);
    await advanceToLocalTime(server, '08:30');

    await family.watch.reportLocation({ ...SCHOOL, t: buildTimestamp(server, '07:44') });
    await family.watch.reportLocation({ ...HOME, t: buildTimestamp(server, '08:20') });
    await advanceUptime(server, RECONNECT_GRACE_PERIOD_MS);

    expect(await listAlerts(family)).toEqual([]);
  });

  test('the deadlines of earlier days raise no alert', async ({ server, family }) => {
    await createSchool(server, family);
    await advanceToLocalTime(server, '08:30', 2);

    await advanceUptime(server, RECONNECT_GRACE_PERIOD_MS + MINUTE_MS);

    expect(await listAlerts(family)).toMatchObject([{ occurredAt: buildTimestamp(server, '07:45') }]);
  });
});
