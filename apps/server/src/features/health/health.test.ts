import type { HealthDay, HealthReport } from '@family-safety/contract/health';
import { expect } from 'vitest';
import { createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

/** In Asia/Ho_Chi_Minh. In America/New_York the date is still 2027-01-11. */
const TODAY = '2027-01-12';

function reportHealth({ watch }: FamilyWithWatch, report: Partial<HealthReport>) {
  return watch.client.send({ type: 'health', date: TODAY, ...report });
}

function listDays({ admin, devicePath }: FamilyWithWatch, query = '') {
  return admin.list<HealthDay>(`${devicePath}/health${query}`);
}

async function reportDates(family: FamilyWithWatch, dates: string[]) {
  for (const date of dates) await reportHealth(family, { date, steps: 100 });
}

test("a report becomes the day's totals", async ({ server, family }) => {
  const totals = { steps: 4210, exerciseMin: 35, sleepDeepMin: 150, sleepLightMin: 410, awakeMin: 20 };

  await reportHealth(family, totals);

  expect(await listDays(family)).toEqual([
    { deviceId: family.deviceId, date: TODAY, ...totals, updatedAt: server.clock.now().toISOString() },
  ]);
});

test('a total that was never reported is null, not 0', async ({ family }) => {
  await reportHealth(family, { steps: 0 });

  expect(await listDays(family)).toMatchObject([{ steps: 0, exerciseMin: null, sleepDeepMin: null }]);
});

test('a second report of a date replaces its total', async ({ family }) => {
  await reportHealth(family, { steps: 4000 });

  await reportHealth(family, { steps: 4210 });

  expect(await listDays(family)).toMatchObject([{ steps: 4210 }]);
});

test('a total that a report omits keeps its value', async ({ family }) => {
  await reportHealth(family, { sleepDeepMin: 150 });

  await reportHealth(family, { steps: 4210 });

  expect(await listDays(family)).toMatchObject([{ steps: 4210, sleepDeepMin: 150 }]);
});

test('a total that a report sets to null becomes unknown', async ({ family }) => {
  await reportHealth(family, { sleepDeepMin: 150 });

  await reportHealth(family, { sleepDeepMin: null });

  expect(await listDays(family)).toMatchObject([{ sleepDeepMin: null }]);
});

test.for([
  { steps: -1 },
  { steps: 10.5 },
  { steps: 150_001 },
  { exerciseMin: 1501 },
  { sleepDeepMin: 800, sleepLightMin: 800 },
  { date: '2027-01-13' },
  { date: '2026-02-30' },
  { date: '1970-01-01' },
])('the impossible report %j is refused', async (report, { family }) => {
  const result = await reportHealth(family, { steps: 100, ...report });

  expect(result.error).toBe('invalid_input');
  expect(await listDays(family, '?to=2027-01-13')).toEqual([]);
});

test('durations that exceed a day only together with an earlier report are refused', async ({ family }) => {
  await reportHealth(family, { sleepLightMin: 800 });

  await reportHealth(family, { exerciseMin: 800 });

  expect(await listDays(family)).toMatchObject([{ sleepLightMin: 800, exerciseMin: null }]);
});

test("the default range is the last 7 days in the watch's time zone, oldest first", async ({ server }) => {
  const family = await createFamilyWithWatch(server, { timeZone: 'America/New_York' });
  await reportDates(family, ['2027-01-11', '2027-01-05', '2027-01-04']);

  const days = await listDays(family);

  expect(days.map((day) => day.date)).toEqual(['2027-01-05', '2027-01-11']);
});

test('from and to are inclusive', async ({ family }) => {
  await reportDates(family, ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02']);

  const days = await listDays(family, '?from=2026-12-31&to=2027-01-01');

  expect(days.map((day) => day.date)).toEqual(['2026-12-31', '2027-01-01']);
});

test.for(['from=2027-01-10&to=2027-01-09', 'from=2020-01-01', 'to=yesterday'])(
  'the range %s is refused',
  async (query, { family }) => {
    const response = await family.admin.request('GET', `${family.devicePath}/health?${query}`);

    expect(response.errorCode).toBe('invalid_input');
  },
);

test("a report is announced to the family's apps", async ({ family }) => {
  const socket = await family.admin.openSocket();

  await reportHealth(family, { steps: 4210 });

  expect(await socket.takeEvent('health_updated')).toMatchObject({ deviceId: family.deviceId });
});
