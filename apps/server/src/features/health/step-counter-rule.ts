import { getCalendarDate } from '@family-safety/contract/calendar-date';
import { HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import type { StepCounterRow } from './health.tables';

/** Faster than a child runs. */
const MAX_STEPS_PER_MINUTE = 300;

/** A reading has no timestamp and can be delayed, so two that arrive together can cover a whole heartbeat interval. */
const MAX_READING_DELAY_MS = 8 * MINUTE_MS;

/** The steps of a longer interval that includes midnight could belong to either date. */
const MAX_MIDNIGHT_INTERVAL_MS = HOUR_MS;

type StepReading = Omit<StepCounterRow, 'deviceId'>;

/**
 * Returns the steps between two readings of a cumulative counter. A lower value means that the counter has restarted
 * from 0. Returns null if the steps belong to no particular date, or are more than the elapsed time allows.
 */
export function countNewSteps(
  previous: StepReading | undefined,
  current: StepReading,
  timeZone: string,
): number | null {
  if (previous?.imei !== current.imei) return null;
  const elapsedMs = current.receivedAt.getTime() - previous.receivedAt.getTime();
  const isSameDate = getCalendarDate(previous.receivedAt, timeZone) === getCalendarDate(current.receivedAt, timeZone);
  if (!isSameDate && elapsedMs > MAX_MIDNIGHT_INTERVAL_MS) return null;

  const stepCount = current.value >= previous.value ? current.value - previous.value : current.value;
  const maxStepCount = (MAX_STEPS_PER_MINUTE * (elapsedMs + MAX_READING_DELAY_MS)) / MINUTE_MS;
  return stepCount <= maxStepCount ? stepCount : null;
}
