import { getWallClockTime } from './wall-clock';

/** The date (`YYYY-MM-DD`) that a calendar in `timeZone` shows at `instant`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return getWallClockTime(instant, timeZone).slice(0, 10);
}
