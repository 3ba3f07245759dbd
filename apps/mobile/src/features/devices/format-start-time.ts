import type { DateFormatter, Instant } from '../../formatting/date-formatter';

/** For use after "since": "7:32", "yesterday at 7:32" or "10 Jan at 7:32". */
export function formatStartTime(instant: Instant, now: Date, formatter: DateFormatter): string {
  return formatter.formatMoment(instant, now).replace(/^(at|on) /, '');
}
