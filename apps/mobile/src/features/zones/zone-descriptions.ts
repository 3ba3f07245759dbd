import type { SafeZone } from '@family-safety/contract/zones';
import type { DateFormatter } from '../../formatting/date-formatter';
import { formatWeekdays } from '../../formatting/weekdays';
import type { LocaleSettings } from '../../platform/locale-settings';
import { isDeadlinePaused } from './is-deadline-paused';

const LISTED_NAME_COUNT = 2;

/** "None yet", "Home and School" or "Home, School and 2 more" */
export function summarizeZoneNames(names: string[]): string {
  if (names.length === 0) return 'None yet';
  if (names.length <= LISTED_NAME_COUNT) return names.join(' and ');
  return `${names.slice(0, LISTED_NAME_COUNT).join(', ')} and ${names.length - LISTED_NAME_COUNT} more`;
}

/** "150 m · Weekdays, 6:30–17:30", "1,500 m · Every day · Arrivals only" or "150 m · Alerts off" */
export function describeZone(
  zone: SafeZone,
  localeSettings: LocaleSettings,
  { formatTimeOfDay }: DateFormatter,
): string {
  const { radiusM, alertEnter, alertExit, days, startTime, endTime, arrivalDeadline } = zone;
  const radiusText = `${radiusM.toLocaleString(localeSettings.languageTag)} m`;
  const daysText = formatWeekdays(days, localeSettings);
  if (!alertEnter && !alertExit) return `${radiusText} · ${arrivalDeadline === null ? 'Alerts off' : daysText}`;

  const hoursText = startTime && endTime ? `, ${formatTimeOfDay(startTime)}–${formatTimeOfDay(endTime)}` : '';
  const description = `${radiusText} · ${daysText}${hoursText}`;
  if (alertEnter && alertExit) return description;
  return `${description} · ${alertEnter ? 'Arrivals' : 'Departures'} only`;
}

/** "Expected by 7:45" or "Not expected until 18 Jan". Null for a zone without an arrival deadline. */
export function describeDeadline(
  { arrivalDeadline, arrivalPausedUntil }: SafeZone,
  now: Date,
  { getCalendarDate, formatCalendarDate, formatTimeOfDay }: DateFormatter,
): string | null {
  if (arrivalDeadline === null) return null;
  return isDeadlinePaused(arrivalPausedUntil, getCalendarDate(now))
    ? `Not expected until ${formatCalendarDate(arrivalPausedUntil, { day: 'numeric', month: 'short' })}`
    : `Expected by ${formatTimeOfDay(arrivalDeadline)}`;
}
