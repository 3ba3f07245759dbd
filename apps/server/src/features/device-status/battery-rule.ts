import { LOW_BATTERY_PCT } from '@family-safety/contract/device-status';

/** After an alert, the level has to reach this value before another alert is possible. */
const RECOVERED_BATTERY_PCT = 20;

export interface BatteryState {
  batteryPct: number | null;
  /** The time of the reading that set `batteryPct`, in Unix milliseconds. */
  batteryRecordedAtMs: number | null;
  /** Set below `LOW_BATTERY_PCT`, and cleared from `RECOVERED_BATTERY_PCT`. */
  isBatteryLow: boolean;
}

export interface BatteryReading {
  batteryPct: number;
  recordedAt: Date;
}

export function hasBatteryLevel<Report extends { batteryPct: number | null }>(
  report: Report,
): report is Report & { batteryPct: number } {
  return report.batteryPct !== null;
}

export function isBatteryLowAfter(previous: Pick<BatteryState, 'isBatteryLow'>, batteryPct: number): boolean {
  return batteryPct < (previous.isBatteryLow ? RECOVERED_BATTERY_PCT : LOW_BATTERY_PCT);
}

/** Applies `readings` in order. A reading that is not newer than the state is ignored. */
export function trackBattery<Reading extends BatteryReading>(
  initialState: BatteryState,
  readings: Reading[],
): { state: BatteryState; alertingReadings: Reading[] } {
  const alertingReadings: Reading[] = [];
  let state = initialState;
  for (const reading of readings) {
    const { batteryPct, recordedAt } = reading;
    if (state.batteryRecordedAtMs !== null && recordedAt.getTime() <= state.batteryRecordedAtMs) continue;
    const isBatteryLow = isBatteryLowAfter(state, batteryPct);
    if (isBatteryLow && !state.isBatteryLow) alertingReadings.push(reading);
    state = { batteryPct, batteryRecordedAtMs: recordedAt.getTime(), isBatteryLow };
  }
  return { state, alertingReadings };
}
