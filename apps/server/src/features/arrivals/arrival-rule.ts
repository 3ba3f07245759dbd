import { addMilliseconds, DAY_MS, HOUR_MS } from '@family-safety/contract/time';
import type { ZoneState, ZoneTransition } from '../zones/zone-rule';
import { calculateNextDeadline, type ArrivalSchedule } from './arrival-schedule';

/** A location inside the zone counts towards a deadline from this long before it. */
const ARRIVAL_WINDOW_MS = 2 * HOUR_MS;
/** An entry is a late arrival for this long after its deadline. */
const MAX_LATENESS_MS = DAY_MS - ARRIVAL_WINDOW_MS;
/** A deadline that the server could not check within this time raises no alert. */
const MAX_CHECK_DELAY_MS = 6 * HOUR_MS;

export interface ArrivalState {
  /** The earliest deadline that has not been checked. It is in the past while the check is pending. */
  nextDeadlineAt: Date | null;
  /** The deadline of the last `arrival_missed` alert, until the child arrives. */
  missedDeadlineAt: Date | null;
  /** The deadline to which `enteredAt` relates, if any. */
  expectedAt: Date | null;
}

type ScheduledZone = ArrivalSchedule & ArrivalState;

export function getArrivalState({ nextDeadlineAt, missedDeadlineAt, expectedAt }: ArrivalState): ArrivalState {
  return { nextDeadlineAt, missedDeadlineAt, expectedAt };
}

function hasArrivalWindowStarted(deadline: Date, instant: Date): boolean {
  return instant >= addMilliseconds(deadline, -ARRIVAL_WINDOW_MS);
}

/** Whether a point inside the zone at `recordedAt` is the arrival that follows an `arrival_missed` alert. */
export function isArrivalAwaited({ missedDeadlineAt }: ArrivalState, recordedAt: Date): boolean {
  return missedDeadlineAt !== null && hasArrivalWindowStarted(missedDeadlineAt, recordedAt);
}

function findEntryDeadline({ nextDeadlineAt, missedDeadlineAt }: ArrivalState, enteredAt: Date): Date | null {
  const entryDeadline = [nextDeadlineAt, missedDeadlineAt].find(
    (deadline) =>
      deadline &&
      hasArrivalWindowStarted(deadline, enteredAt) &&
      enteredAt < addMilliseconds(deadline, MAX_LATENESS_MS),
  );
  return entryDeadline ?? null;
}

/** Returns the state of `zone` after the child has entered or left it at `recordedAt`. */
export function calculateArrivalState(
  zone: ScheduledZone,
  { transition, recordedAt }: { transition: ZoneTransition; recordedAt: Date },
  timeZone: string,
): ArrivalState {
  // A crossing after an unchecked deadline replaces the check: an exit proves presence, and an entry alerts as late.
  const isCheckPending = zone.nextDeadlineAt !== null && zone.nextDeadlineAt < recordedAt;
  const isEntry = transition === 'zone_enter';
  return {
    nextDeadlineAt: isCheckPending ? calculateNextDeadline(zone, timeZone, recordedAt) : zone.nextDeadlineAt,
    missedDeadlineAt: isEntry && isArrivalAwaited(zone, recordedAt) ? null : zone.missedDeadlineAt,
    expectedAt: isEntry ? findEntryDeadline(zone, recordedAt) : null,
  };
}

/**
 * Returns the state of `zone` after a move or resize has given it `initialState`. If the child is inside, its
 * arrival is no longer awaited, because the next point would otherwise alert without an entry.
 */
export function resetArrivalState(zone: ArrivalState, initialState: ZoneState): Omit<ArrivalState, 'nextDeadlineAt'> {
  return { missedDeadlineAt: initialState.lastInside ? null : zone.missedDeadlineAt, expectedAt: null };
}

/** The unchecked deadline, up to `now`, for which the child is not known to be inside `zone`. */
export function findMissedDeadline(
  zone: ScheduledZone & ZoneState,
  { timeZone, lastRecordedAt }: { timeZone: string; lastRecordedAt: Date | null },
  now: Date,
): Date | null {
  const cutoff = addMilliseconds(now, -MAX_CHECK_DELAY_MS);
  const isExpired = zone.nextDeadlineAt !== null && zone.nextDeadlineAt < cutoff;
  const deadline = isExpired ? calculateNextDeadline(zone, timeZone, cutoff) : zone.nextDeadlineAt;
  if (deadline === null || deadline > now) return null;

  const hasRecentLocation = lastRecordedAt !== null && hasArrivalWindowStarted(deadline, lastRecordedAt);
  const isInside = zone.lastInside === true && !zone.isUncertain && hasRecentLocation;
  return isInside ? null : deadline;
}
