import { getCalendarDate } from '@family-safety/contract/calendar-date';
import type { HealthReport } from '@family-safety/contract/health';
import type { Database } from '@family-safety/server/database/database';
import { listHealthDayRows } from '@family-safety/server/features/health/health.queries';
import { recordHealthReport } from '@family-safety/server/features/health/health.service';
import { DateTime } from 'luxon';
import type { SeedContext, SeededChild } from '../seed-context';
import { createSeededRandom } from '../seeded-random';

const HISTORY_DAY_COUNT = 35;

/** The watch was not worn this many days before the first start. That date precedes the location history. */
const UNWORN_DAY_AGE = 9;

const WAKING_HOURS = { start: 6.5, end: 20.5 };

/** The fraction of the waking hours that has passed at `time`, from 0 to 1. */
function calculateDayProgress(time: DateTime): number {
  const progress = (time.hour + time.minute / 60 - WAKING_HOURS.start) / (WAKING_HOURS.end - WAKING_HOURS.start);
  return Math.min(1, Math.max(0, progress));
}

function generateReport(imei: string, date: string, dayProgress: number): HealthReport & { steps: number } {
  const random = createSeededRandom('health', imei, date);
  const generateInteger = (min: number, max: number): number => Math.round(min + random() * (max - min));
  const steps = Math.round(generateInteger(4600, 10_400) * dayProgress);
  const exerciseMin = Math.round(steps / generateInteger(115, 165));
  const sleep = {
    sleepDeepMin: generateInteger(125, 185),
    sleepLightMin: generateInteger(365, 445),
    awakeMin: generateInteger(10, 40),
  };
  return { date, steps, exerciseMin, ...(dayProgress > 0 && sleep) };
}

async function seedChildHealth(
  database: Database,
  { deviceId, profile, timeZone }: SeededChild,
  now: Date,
): Promise<void> {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const getDate = (dayAge: number): string => getCalendarDate(localNow.minus({ days: dayAge }).toJSDate(), timeZone);
  const storedDays = await listHealthDayRows(database, deviceId, { from: getDate(HISTORY_DAY_COUNT), to: getDate(0) });
  const newestDay = storedDays.at(-1);

  for (let dayAge = HISTORY_DAY_COUNT - 1; dayAge >= 0; dayAge -= 1) {
    const report = generateReport(profile.imei, getDate(dayAge), dayAge === 0 ? calculateDayProgress(localNow) : 1);
    const isNewDate = !newestDay || report.date > newestDay.date;
    const addsSteps = report.date === newestDay?.date && report.steps > (newestDay.steps ?? 0);
    if (dayAge !== UNWORN_DAY_AGE && (isNewDate || addsSteps))
      await recordHealthReport(database, deviceId, report, now);
  }
}

/** Continues each watch's totals from its newest stored date, and never lowers a step count. */
export async function seedHealth({ server, children, now }: SeedContext): Promise<void> {
  await Promise.all(children.map((child) => seedChildHealth(server.database, child, now)));
}
