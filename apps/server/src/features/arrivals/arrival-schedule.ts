import { addMilliseconds } from '@family-safety/contract/time';
import { getWallClockTime, listOccurrences, resolveWallClockTime } from '@family-safety/contract/wall-clock';
import type { ZoneInput } from '@family-safety/contract/zones';
import { getDayRange } from '../../local-time';

export type ArrivalSchedule = Pick<ZoneInput, 'arrivalDeadline' | 'arrivalPausedUntil' | 'days'>;

/** The first deadline of `schedule` that is later than `after`. Null if the zone has no deadline. */
export function calculateNextDeadline(schedule: ArrivalSchedule, timeZone: string, after: Date): Date | null {
  const { arrivalDeadline, arrivalPausedUntil, days } = schedule;
  if (arrivalDeadline === null) return null;
  const lastPausedAt = arrivalPausedUntil ? addMilliseconds(getDayRange(arrivalPausedUntil, timeZone).start, -1) : null;
  const start = lastPausedAt && lastPausedAt > after ? lastPausedAt : after;

  for (const occurrence of listOccurrences(arrivalDeadline, days, getWallClockTime(start, timeZone))) {
    const deadline = resolveWallClockTime(occurrence, timeZone);
    // In the repeated hour of a daylight-saving change, a later wall-clock time can resolve to an earlier instant.
    if (deadline > start) return deadline;
  }
  return null;
}

export function hasScheduleChanged(previous: ArrivalSchedule, next: ArrivalSchedule): boolean {
  return (
    previous.arrivalDeadline !== next.arrivalDeadline ||
    previous.arrivalPausedUntil !== next.arrivalPausedUntil ||
    previous.days.join() !== next.days.join()
  );
}
