import { HOUR_MS } from '@family-safety/contract/time';
import type { TimeRange } from '../../local-time';

/** Splits `range` at every whole UTC hour. */
export function splitIntoHours(range: TimeRange): TimeRange[] {
  const hours: TimeRange[] = [];
  let { start } = range;
  while (start < range.end) {
    const nextHourMs = (Math.floor(start.getTime() / HOUR_MS) + 1) * HOUR_MS;
    const end = new Date(Math.min(nextHourMs, range.end.getTime()));
    hours.push({ start, end });
    start = end;
  }
  return hours;
}
