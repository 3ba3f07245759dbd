import { addMilliseconds, DAY_MS, MINUTE_MS } from './time';
import { findSupportedTimeZone } from './time-zone-names';
import type { WeekTime } from './weekly-window';

/** What a clock in some time zone shows, as `YYYY-MM-DDTHH:mm`. These strings sort chronologically. */
type WallClockTime = string;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: findSupportedTimeZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

function parseAsUtc(wallClockTime: WallClockTime): Date {
  return new Date(`${wallClockTime}:00Z`);
}

export function getWallClockTime(instant: Date, timeZone: string): WallClockTime {
  // On Android, Hermes implements `h23` with ICU's symbol `k`, which can format the hour after midnight as 24.
  return getFormat(timeZone)
    .format(instant)
    .replace(/^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)$/, '$3-$1-$2T$4:$5')
    .replace('T24', 'T00');
}

export function convertToWeekTime(wallClockTime: WallClockTime): WeekTime {
  return { weekday: parseAsUtc(wallClockTime).getUTCDay(), timeOfDay: wallClockTime.slice(-5) };
}

/** Each `timeOfDay` on one of `days` that is later than `start`, up to the same weekday of the next week. */
export function listOccurrences(timeOfDay: string, days: readonly number[], start: WallClockTime): WallClockTime[] {
  return Array.from({ length: 8 }, (_, dayCount) => addMilliseconds(parseAsUtc(start), dayCount * DAY_MS))
    .map((date) => `${date.toISOString().slice(0, 10)}T${timeOfDay}`)
    .filter((occurrence) => occurrence > start && days.includes(convertToWeekTime(occurrence).weekday));
}

function getUtcOffsetMs(instant: Date, timeZone: string): number {
  return parseAsUtc(getWallClockTime(instant, timeZone)).getTime() - instant.getTime();
}

/**
 * The first instant at which a clock in `timeZone` shows `wallClockTime` or a later time. At a daylight-saving change,
 * a skipped time resolves to the change itself, and a repeated time to its first occurrence.
 */
export function resolveWallClockTime(wallClockTime: WallClockTime, timeZone: string): Date {
  const utcInstant = parseAsUtc(wallClockTime);
  const maxOffsetMs = Math.max(
    getUtcOffsetMs(addMilliseconds(utcInstant, -DAY_MS), timeZone),
    getUtcOffsetMs(addMilliseconds(utcInstant, DAY_MS), timeZone),
  );
  let instant = addMilliseconds(utcInstant, -maxOffsetMs);
  while (getWallClockTime(instant, timeZone) < wallClockTime) instant = addMilliseconds(instant, MINUTE_MS);
  return instant;
}
