import type { TimelineSegment } from '@family-safety/contract/timeline';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { DateFormatter } from '../../formatting/date-formatter';

/** A timeline is cut at midnight. A segment that ends or starts this close to it is taken to continue across it. */
const MIDNIGHT_MARGIN_MS = 15 * MINUTE_MS;

export function startsAtMidnight({ startedAt }: TimelineSegment, { getCalendarDate }: DateFormatter): boolean {
  return getCalendarDate(Date.parse(startedAt) - MIDNIGHT_MARGIN_MS) !== getCalendarDate(startedAt);
}

export function endsAtMidnight({ endedAt }: TimelineSegment, { getCalendarDate }: DateFormatter): boolean {
  return getCalendarDate(Date.parse(endedAt) + MIDNIGHT_MARGIN_MS) !== getCalendarDate(endedAt);
}
