import { DAY_MS, MINUTE_MS } from '@family-safety/contract/time';
import type { StepCounterRow } from './health.tables';

/** Faster than a child runs. */
const MAX_STEPS_PER_MINUTE = 300;

/** A reading has no timestamp and can be delayed, so two that arrive together can cover a whole heartbeat interval. */
const MAX_READING_DELAY_MS = 8 * MINUTE_MS;

type StepReading = Omit<StepCounterRow, 'deviceId'>;

/**
 * Returns the steps between two readings of a cumulative counter. A lower value means that the counter has restarted
 * from 0. Returns 0 if the steps belong to no particular day, or are more than the elapsed time allows.
 */
export function countNewSteps(previous: StepReading | undefined, current: StepReading): number {
  if (previous?.imei !== current.imei) return 0;
  const elapsedMs = current.receivedAt.getTime() - previous.receivedAt.getTime();
  const stepCount = current.value >= previous.value ? current.value - previous.value : current.value;
  const maxStepCount = (MAX_STEPS_PER_MINUTE * (elapsedMs + MAX_READING_DELAY_MS)) / MINUTE_MS;
  return elapsedMs <= DAY_MS && stepCount <= maxStepCount ? stepCount : 0;
}
