import { DAYS_PER_WEEK, type HealthDay, type HealthRange } from '@family-safety/contract/health';
import { DAY_MS } from '@family-safety/contract/time';
import { addCalendarDays } from '../../formatting/date-formatter';

/** The World Health Organization's guideline for ages 5 to 17. */
export const RECOMMENDED_EXERCISE_MIN = 60;

/** Every total is null on a date without a report. */
export type DayTotals = Omit<HealthDay, 'deviceId' | 'updatedAt'>;

/** The totals that grow until the end of their day. A night's sleep is complete in the morning. */
export type ActivityField = 'steps' | 'exerciseMin';

const UNKNOWN_TOTALS = { steps: null, exerciseMin: null, sleepDeepMin: null, sleepLightMin: null, awakeMin: null };

/** The week that contains `date`. Weeks are counted back from `today`, so that none has a future day. */
export function getWeekRange(date: string, today: string): HealthRange {
  const weekIndex = Math.floor((Date.parse(today) - Date.parse(date)) / (DAYS_PER_WEEK * DAY_MS));
  const to = addCalendarDays(today, -weekIndex * DAYS_PER_WEEK);
  return { from: addCalendarDays(to, 1 - DAYS_PER_WEEK), to };
}

export function getDayTotals(days: HealthDay[], date: string): DayTotals {
  return days.find((day) => day.date === date) ?? { date, ...UNKNOWN_TOTALS };
}

export function listWeekTotals(days: HealthDay[], { from }: HealthRange): DayTotals[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => getDayTotals(days, addCalendarDays(from, dayIndex)));
}

/** Excludes `awakeMin`. Null if neither stage is known. */
export function calculateSleepMin({ sleepDeepMin, sleepLightMin }: DayTotals): number | null {
  if (sleepDeepMin === null && sleepLightMin === null) return null;
  return (sleepDeepMin ?? 0) + (sleepLightMin ?? 0);
}

export function hasKnownTotal(day: DayTotals): boolean {
  return day.steps !== null || day.exerciseMin !== null || calculateSleepMin(day) !== null;
}

/** The rounded mean of the values that are not null, or null if there is none. */
export function calculateAverage(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  if (knownValues.length === 0) return null;
  return Math.round(knownValues.reduce((sum, value) => sum + value, 0) / knownValues.length);
}

/** Excludes `today`, whose total is still growing. Null if no earlier day has data. */
export function calculateDailyAverage(days: DayTotals[], field: ActivityField, today: string): number | null {
  return calculateAverage(days.filter((day) => day.date < today).map((day) => day[field]));
}
