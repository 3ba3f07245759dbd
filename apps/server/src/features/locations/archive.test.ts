import { MAX_POINTS_PER_HOUR, type LocationPoint } from '@family-safety/contract/locations';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { holdLock, listBlockedStatements } from '../../../test/faults/database-faults';
import { createFamilyWithWatch, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { insertDenseHour, listStoredPoints } from '../../../test/stored-points';
import type { TestServer } from '../../../test/test-server';
import { runTransaction } from '../../database/database';
import { getDayRange, type TimeRange } from '../../local-time';
import { createLogger } from '../../logger';
import { devices } from '../devices/devices.tables';
import { ARCHIVE_JOB, archivePoints } from './archive-job';
import { archiveDevicePoints, MIN_POINTS_FOR_STORED_SAMPLES } from './archive.queries';
import { findPointUntil, listPointJsonChunks, listPointsAfter, listSampledPoints } from './history.queries';
import { locationArchives, locationPoints, type LocationPointRow } from './locations.tables';
import { serializeLocationPoint } from './serialize-location-point';

const logger = createLogger('silent');

async function reportLocations({ watch }: FamilyWithWatch, times: string[]) {
  for (const time of times) await watch.reportLocation({ t: `2027-01-11T${time}:00Z` });
}

async function countRows({ database }: TestServer, { deviceId }: FamilyWithWatch) {
  return {
    archivedHourCount: await database.$count(locationArchives, eq(locationArchives.deviceId, deviceId)),
    unarchivedPointCount: await database.$count(locationPoints, eq(locationPoints.deviceId, deviceId)),
  };
}

test('archiving is scheduled every hour', async ({ server }) => {
  const { rows } = await server.database.$client.query('SELECT name, cron, options FROM pgboss.schedule');

  expect(rows).toContainEqual({
    name: ARCHIVE_JOB.name,
    cron: '20 * * * *',
    options: { expireInSeconds: 3000, retryLimit: 0 },
  });
});

test("the job turns each hour before the newest point's hour into one row", async ({ server, family }) => {
  await reportLocations(family, ['01:00', '01:59', '02:30', '03:00', '03:01']);

  await runTransaction(server.database, (transaction) => server.jobs.enqueue(transaction, ARCHIVE_JOB, [{}]));

  await expect.poll(() => countRows(server, family)).toEqual({ archivedHourCount: 2, unarchivedPointCount: 2 });
});

test('a run archives no device after the shutdown has begun', async ({ server, family }) => {
  await reportLocations(family, ['01:00', '02:00']);

  const shutdown = new AbortController();
  const run = archivePoints({ ...server, logger }, shutdown.signal);
  shutdown.abort();
  await run;

  expect(await countRows(server, family)).toMatchObject({ archivedHourCount: 0 });
});

test("one device's failure does not end a run", async ({ server, family }) => {
  const families = [family, await createFamilyWithWatch(server)];
  const [firstFamily, secondFamily] = families.sort((first, second) => (first.deviceId < second.deviceId ? -1 : 1));
  for (const testFamily of families) await reportLocations(testFamily, ['01:00', '02:00']);
  await server.database.execute(`ALTER TABLE location_archives ADD CHECK (device_id <> '${firstFamily.deviceId}')`);

  await archivePoints({ ...server, logger }, new AbortController().signal);

  expect(await countRows(server, secondFamily)).toMatchObject({ archivedHourCount: 1 });
});

test('an old newest point remains the live location', async ({ server, family }) => {
  await reportLocations(family, ['01:00', '02:00']);

  await archiveDevicePoints(server.database, family.deviceId);

  expect((await getDevice(family)).lastLocation).toMatchObject({ recordedAt: '2027-01-11T02:00:00.000Z' });
});

test.for(['locations', 'timeline'])("archiving does not change a day's %s", async (resource, { server, family }) => {
  await reportLocations(family, ['01:50', '01:55', '02:00', '02:05', '03:00']);
  const listPath = `${family.devicePath}/${resource}?date=2027-01-11`;
  const expectedItems = await family.admin.list(listPath);

  await archiveDevicePoints(server.database, family.deviceId);

  expect(expectedItems).not.toEqual([]);
  expect(await family.admin.list(listPath)).toEqual(expectedItems);
});

test('concurrent runs archive each point once', async ({ server, family }) => {
  await reportLocations(family, ['01:00', '02:00', '03:00']);
  const lock = await holdLock(server, 'SELECT FROM location_points WHERE device_id = $1 FOR UPDATE', [family.deviceId]);
  const runs = [1, 2].map(() => archiveDevicePoints(server.database, family.deviceId));
  await expect.poll(() => listBlockedStatements(server)).toHaveLength(2);

  await lock.release();
  await Promise.all(runs);

  expect(await countRows(server, family)).toEqual({ archivedHourCount: 2, unarchivedPointCount: 1 });
});

test('an hour with more than 3,600 points is not archived', async ({ server, family }) => {
  await insertDenseHour(server, family.deviceId, '2027-01-11T01:00:00Z', MAX_POINTS_PER_HOUR + 1);
  await reportLocations(family, ['02:00']);

  await archiveDevicePoints(server.database, family.deviceId);

  expect(await countRows(server, family)).toEqual({ archivedHourCount: 0, unarchivedPointCount: 3602 });
});

test("archiving does not change a dense hour's samples", async ({ server, family }) => {
  await insertDenseHour(server, family.deviceId, '2027-01-11T01:00:00Z', 3 * MIN_POINTS_FOR_STORED_SAMPLES);
  await family.watch.reportLocation({ t: '2027-01-11T01:00:39Z', acc: 5 });
  await reportLocations(family, ['02:00']);

  await archiveDevicePoints(server.database, family.deviceId);

  const samples = await listSampledPoints(server.database, family.deviceId, getDayRange('2027-01-11', 'UTC'));
  expect(samples.map(({ accuracyM }) => accuracyM)).toEqual([20, 5, 20]);
});

test.for([
  [119, false],
  [120, true],
] as const)('with %i points, an hour has stored samples: %s', async ([pointCount, hasSamples], { server, family }) => {
  await insertDenseHour(server, family.deviceId, '2027-01-11T01:00:00Z', pointCount);
  await reportLocations(family, ['02:00']);

  await archiveDevicePoints(server.database, family.deviceId);

  const [row] = await server.database
    .select()
    .from(locationArchives)
    .where(eq(locationArchives.deviceId, family.deviceId));
  expect(row.samplesJson !== null).toBe(hasSamples);
});

test('a page ends after 8 archived hours, and skips no later point', async ({ server, family }) => {
  await reportLocations(
    family,
    Array.from({ length: 10 }, (_, hour) => `0${hour}:00`),
  );
  await archiveDevicePoints(server.database, family.deviceId);

  const page = await listPointsAfter(server.database, family.deviceId, new Date(0), 500);

  expect(page.map(({ recordedAt }) => recordedAt.getUTCHours())).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('an archived hour without pointsJson is still listed', async ({ server, family }) => {
  await reportLocations(family, ['01:00', '02:00']);
  await archiveDevicePoints(server.database, family.deviceId);

  await server.database.update(locationArchives).set({ pointsJson: null });

  expect(await family.admin.list<LocationPoint>(`${family.devicePath}/locations?date=2027-01-11`)).toHaveLength(2);
});

describe('after any sequence of reports and archive runs', () => {
  const FIRST_HOUR = new Date('2027-01-11T00:00:00Z');
  // Few distinct instants, at and beside the boundaries of hours, so that late and resent points are frequent.
  const instant = fc
    .tuple(fc.nat(8), fc.constantFrom(-1, 0))
    .map(([halfHourCount, offsetMs]) => addMilliseconds(FIRST_HOUR, halfHourCount * 30 * MINUTE_MS + offsetMs));
  const report = fc.record({
    recordedAt: instant,
    lat: fc.double({ min: 1e-9, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: -1e-9, noNaN: true }),
    accuracyM: fc.nat(5000),
    batteryPct: fc.option(fc.nat(100)),
    source: fc.constantFrom('gps', 'wifi', 'cell'),
    isAccuracyAssumed: fc.boolean(),
  });
  const reportBatches = fc.array(fc.array(report, { minLength: 1 }), { minLength: 2, maxLength: 3 });
  const timeRange = fc
    .tuple(instant, fc.integer({ min: 1, max: 8 }))
    .map(([start, halfHourCount]) => ({ start, end: addMilliseconds(start, halfHourCount * 30 * MINUTE_MS) }));

  /** Archives before each batch. `points` has the first report of each instant, oldest first. */
  async function checkProperty(
    { database }: TestServer,
    deviceId: string,
    assertResult: (points: LocationPointRow[], range: TimeRange) => Promise<void>,
  ) {
    const lastRecordedAt = new Date('2027-01-12');
    await database.update(devices).set({ lastRecordedAt }).where(eq(devices.id, deviceId));
    const property = fc.asyncProperty(reportBatches, timeRange, async (batches, range) => {
      await database.delete(locationArchives);
      await database.delete(locationPoints);
      const rowBatches = batches.map((reports) => reports.map((values) => ({ deviceId, ...values })));
      for (const rows of rowBatches) {
        await archiveDevicePoints(database, deviceId);
        await database.insert(locationPoints).values(rows).onConflictDoNothing();
      }
      const newestFirstRows = rowBatches.flat().toReversed();
      const points = [...new Map(newestFirstRows.map((row) => [row.recordedAt.getTime(), row])).values()];
      await assertResult(
        points.sort((first, second) => first.recordedAt.getTime() - second.recordedAt.getTime()),
        range,
      );
    });
    await fc.assert(property, { numRuns: 25 });
  }

  function filterByRange(points: LocationPointRow[], { start, end }: TimeRange) {
    return points.filter(({ recordedAt }) => recordedAt >= start && recordedAt < end);
  }

  test('every point is stored once, with its values', ({ server, family: { deviceId } }) =>
    checkProperty(server, deviceId, async (points) => {
      expect(await listStoredPoints(server, deviceId)).toEqual(points);
    }));

  test("a range's JSON has its points", ({ server, family: { deviceId } }) =>
    checkProperty(server, deviceId, async (points, range) => {
      const chunks = await listPointJsonChunks(server.database, deviceId, range);

      expect(JSON.parse(`[${chunks.join()}]`)).toEqual(filterByRange(points, range).map(serializeLocationPoint));
    }));

  test("a range's samples are its points", ({ server, family: { deviceId } }) =>
    checkProperty(server, deviceId, async (points, range) => {
      const samples = await listSampledPoints(server.database, deviceId, range);

      expect(samples).toEqual(filterByRange(points, range));
    }));

  test('a page has the points that follow its cursor', ({ server, family: { deviceId } }) =>
    checkProperty(server, deviceId, async (points, { start: cursor }) => {
      const page = await listPointsAfter(server.database, deviceId, cursor, 3);

      expect(page).toEqual(points.filter(({ recordedAt }) => recordedAt > cursor).slice(0, 3));
    }));

  test('the point until an instant is the newest that is not later', ({ server, family: { deviceId } }) =>
    checkProperty(server, deviceId, async (points, { start: until }) => {
      const point = await findPointUntil(server.database, deviceId, until);

      expect(point).toEqual(points.findLast(({ recordedAt }) => recordedAt <= until));
    }));
});
