import { LocationPointSchema, MAX_POINTS_PER_HOUR, type LocationPoint } from '@family-safety/contract/locations';
import * as v from 'valibot';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import type { FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { insertDenseHour } from '../../../test/stored-points';
import { getDayRange } from '../../local-time';
import { listSampledPoints } from './history.queries';
import { getHistoryRange } from './locations.service';
import { locationPoints, type LocationPointRow } from './locations.tables';
import { serializeLocationPoint } from './serialize-location-point';

function listDayPoints({ admin, devicePath }: FamilyWithWatch) {
  return admin.list<LocationPoint>(`${devicePath}/locations?date=2027-01-11`);
}

test("a day's history follows the watch's time zone", async ({ family }) => {
  const times = [
    '2027-01-10T16:59:59.999Z',
    '2027-01-10T17:00:00.000Z',
    '2027-01-11T16:59:59.999Z',
    '2027-01-11T17:00:00.000Z',
  ];
  await Promise.all(times.map((t) => family.watch.reportLocation({ t })));

  const points = await listDayPoints(family);

  expect(points.map((point) => point.recordedAt)).toEqual(times.slice(1, 3));
});

test('points that arrive out of order are listed oldest first', async ({ family }) => {
  const times = [
    '2027-01-11T09:00:00.000Z',
    '2027-01-11T03:59:59.999Z',
    '2027-01-11T05:00:00.000Z',
    '2027-01-11T03:00:00.000Z',
  ];
  for (const t of times) await family.watch.reportLocation({ t });

  const points = await listDayPoints(family);

  expect(points.map((point) => point.recordedAt)).toEqual(times.toSorted());
});

test('a day with a 45-minute offset has the points of its first and last partial UTC hour', async ({ family }) => {
  await family.admin.patch(family.devicePath, { timeZone: 'Asia/Kathmandu' });
  const times = [
    '2027-01-10T18:14:59.999Z',
    '2027-01-10T18:15:00.000Z',
    '2027-01-11T18:14:59.999Z',
    '2027-01-11T18:15:00.000Z',
  ];
  await Promise.all(times.map((t) => family.watch.reportLocation({ t })));

  const points = await listDayPoints(family);

  expect(points.map((point) => point.recordedAt)).toEqual(times.slice(1, 3));
});

test('a day without points is an empty list', async ({ family }) => {
  expect(await listDayPoints(family)).toEqual([]);
});

test('coordinates that PostgreSQL writes with an exponent are unchanged', async ({ family }) => {
  const position = { lat: -0.0000001, lng: 0.000012345678901234 };
  await family.watch.reportLocation({ t: '2027-01-11T03:00:00Z', ...position });

  expect(await listDayPoints(family)).toMatchObject([position]);
});

test.for([false, true])(
  'a point with isAccuracyAssumed=%s has exactly the fields of its schema',
  async (isAccuracyAssumed, { server, family }) => {
    const row: LocationPointRow = {
      deviceId: family.deviceId,
      recordedAt: new Date('2027-01-11T03:04:05.060Z'),
      ...buildPosition(100),
      accuracyM: 20,
      batteryPct: 62,
      source: 'wifi',
      isAccuracyAssumed,
    };
    await server.database.insert(locationPoints).values(row);

    expect(await listDayPoints(family)).toStrictEqual([v.parse(LocationPointSchema, serializeLocationPoint(row))]);
  },
);

test("a day's history has at most 3,600 points of an hour", async ({ server, family }) => {
  await insertDenseHour(server, family.deviceId, '2027-01-11T01:00:00Z', MAX_POINTS_PER_HOUR + 10);
  await family.watch.reportLocation({ t: '2027-01-11T02:00:00Z' });

  expect(await listDayPoints(family)).toHaveLength(MAX_POINTS_PER_HOUR + 1);
});

test('sampling keeps the most accurate point of each 20 seconds', async ({ server, family }) => {
  await family.watch.reportLocation({ t: '2027-01-11T03:00:00Z', acc: 900 });
  await family.watch.reportLocation({ t: '2027-01-11T03:00:19Z', acc: 10 });
  await family.watch.reportLocation({ t: '2027-01-11T03:00:20Z', acc: 30 });

  const points = await listSampledPoints(server.database, family.deviceId, getDayRange('2027-01-11', 'UTC'));

  expect(points.map((point) => point.accuracyM)).toEqual([10, 30]);
});

test('sampling continues beyond 3,600 points of an hour', async ({ server, family }) => {
  await insertDenseHour(server, family.deviceId, '2027-01-11T01:00:00Z', MAX_POINTS_PER_HOUR);
  await family.watch.reportLocation({ t: '2027-01-11T01:59:00Z' });

  const points = await listSampledPoints(server.database, family.deviceId, getDayRange('2027-01-11', 'UTC'));

  expect(points.at(-1)?.recordedAt).toEqual(new Date('2027-01-11T01:59:00Z'));
});

test("the oldest day's history starts at the retention cutoff", () => {
  const { start } = getHistoryRange('2026-12-13', 'UTC', new Date('2027-01-12T10:00:00Z'));

  expect(start).toEqual(new Date('2026-12-13T10:00:00Z'));
});

test.for(['2027-02-30', '11/01/2027', '2099-01-01'])('the history date %s is refused', async (date, { family }) => {
  const response = await family.admin.request('GET', `${family.devicePath}/locations?date=${date}`);

  expect(response.errorCode).toBe('invalid_input');
});
