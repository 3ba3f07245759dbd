import { getCalendarDate as getCalendarDateInZone } from '@family-safety/contract/calendar-date';
import { addMilliseconds, DAY_MS } from '@family-safety/contract/time';
import type { LocaleSettings } from '../platform/locale-settings';
import { getDateTimeFormat } from './date-time-formats';

/** A `Date`, an ISO 8601 timestamp or Unix milliseconds. */
export type Instant = Date | string | number;

/** Formats in one locale and time zone. A calendar date is `YYYY-MM-DD`, and a time of day is `HH:mm`. */
export interface DateFormatter {
  getCalendarDate: (instant: Instant) => string;
  /** "7:32" or "7:32 AM" */
  formatTime: (instant: Instant) => string;
  /** Like `formatTime`, for a wall-clock time that belongs to no date or time zone. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** By default "Tuesday 12 January". */
  formatCalendarDate: (calendarDate: string, options?: Intl.DateTimeFormatOptions) => string;
  /** "Today", "Yesterday" or "Sunday 10 January" */
  formatRelativeDay: (calendarDate: string, now: Date) => string;
  /** For use in a sentence: "at 7:32", "yesterday at 7:32" or "on 10 Jan at 7:32". */
  formatMoment: (instant: Instant, now: Date) => string;
}

const DEFAULT_DATE_OPTIONS: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' };

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return addMilliseconds(new Date(calendarDate), dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function createDateFormatter({
  languageTag,
  timeZone,
  uses24HourClock,
}: Pick<LocaleSettings, 'languageTag' | 'timeZone' | 'uses24HourClock'>): DateFormatter {
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  function formatTimeInZone(instant: Instant, formatTimeZone: string): string {
    const text = getDateTimeFormat(languageTag, { ...timeOptions, timeZone: formatTimeZone }).format(new Date(instant));
    // On Android, Hermes implements `h23` with ICU's symbol `k`, which can format the hour after midnight as 24.
    return text.replace(/^24/, '00');
  }

  function getCalendarDate(instant: Instant): string {
    return getCalendarDateInZone(new Date(instant), timeZone);
  }

  function formatTime(instant: Instant): string {
    return formatTimeInZone(instant, timeZone);
  }

  function formatCalendarDate(calendarDate: string, options = DEFAULT_DATE_OPTIONS): string {
    return getDateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }).format(new Date(calendarDate));
  }

  function countDaysSince(calendarDate: string, now: Date): number {
    return (Date.parse(getCalendarDate(now)) - Date.parse(calendarDate)) / DAY_MS;
  }

  return {
    getCalendarDate,
    formatTime,
    formatCalendarDate,
    formatTimeOfDay: (timeOfDay) => formatTimeInZone(`2000-01-01T${timeOfDay}:00Z`, 'UTC'),

    formatRelativeDay(calendarDate, now) {
      const dayCount = countDaysSince(calendarDate, now);
      if (dayCount === 0) return 'Today';
      return dayCount === 1 ? 'Yesterday' : formatCalendarDate(calendarDate);
    },

    formatMoment(instant, now) {
      const calendarDate = getCalendarDate(instant);
      const dayCount = countDaysSince(calendarDate, now);
      if (dayCount === 0) return `at ${formatTime(instant)}`;
      if (dayCount === 1) return `yesterday at ${formatTime(instant)}`;
      return `on ${formatCalendarDate(calendarDate, { day: 'numeric', month: 'short' })} at ${formatTime(instant)}`;
    },
  };
}
