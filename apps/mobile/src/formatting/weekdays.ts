import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import type { LocaleSettings } from '../platform/locale-settings';
import { addCalendarDays } from './date-formatter';
import { getDateTimeFormat } from './date-time-formats';

/** Any date whose weekday is 0. */
const SUNDAY_DATE = '2023-01-01';

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const NAMED_DAY_SETS = [
  { name: 'Every day', weekdays: ALL_WEEKDAYS },
  { name: 'Weekdays', weekdays: MONDAY_TO_FRIDAY },
  { name: 'Weekends', weekdays: [0, 6] },
];

/** The seven weekdays, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map((offset) => (firstWeekday + offset) % ALL_WEEKDAYS.length);
}

export function formatWeekday(weekday: number, languageTag: string, width: 'long' | 'short' | 'narrow'): string {
  const date = new Date(addCalendarDays(SUNDAY_DATE, weekday));
  return getDateTimeFormat(languageTag, { weekday: width, timeZone: 'UTC' }).format(date);
}

/** "Every day", "Weekdays", "Weekends", or a list in the locale's order such as "Tue, Thu". */
export function formatWeekdays(
  days: readonly number[],
  { languageTag, firstWeekday }: Pick<LocaleSettings, 'languageTag' | 'firstWeekday'>,
): string {
  const namedSet = NAMED_DAY_SETS.find(
    ({ weekdays }) => weekdays.length === days.length && weekdays.every((weekday) => days.includes(weekday)),
  );
  if (namedSet) return namedSet.name;
  return listWeekdays(firstWeekday)
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, languageTag, 'short'))
    .join(', ');
}
