import { getCalendarDate } from '@family-safety/contract/calendar-date';
import { MAX_DAILY_STEPS, type HealthReport } from '@family-safety/contract/health';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';
import type { Movement } from './movement';
import type { Settings } from './settings';

const STEPS_PER_MINUTE = 130;

/** Leaves room for `NIGHT_OF_SLEEP` within the minutes that the server accepts for one date. */
const MAX_EXERCISE_MS = 14 * HOUR_MS;

/** Much shorter than a real watch's interval, so that new steps show in the app at once. */
const REPORT_INTERVAL_MS = 10 * SECOND_MS;

type SleepTotals = Pick<HealthReport, 'sleepDeepMin' | 'sleepLightMin' | 'awakeMin'>;

const NIGHT_OF_SLEEP: SleepTotals = { sleepDeepMin: 155, sleepLightMin: 410, awakeMin: 18 };

interface HealthState {
  /** The date to which the totals belong. Null until the first tick of a bound watch. */
  date: string | null;
  /** Not rounded. */
  steps: number;
  exerciseMs: number;
  sleep: SleepTotals | null;
  hasUnreportedChange: boolean;
}

const EMPTY_TOTALS = { steps: 0, exerciseMs: 0, sleep: null };

export interface Health {
  store: StoreApi<HealthState>;
  recordExercise(durationMs: number): void;
  recordSleep(): void;
}

export function attachHealth(
  core: WatchCore,
  { movement, settings }: { movement: Movement; settings: Settings },
): Health {
  const store = core.featureStores.createFamilyStore<HealthState>('health', {
    date: null,
    ...EMPTY_TOTALS,
    hasUnreportedChange: false,
  });
  let lastReportTimeMs = 0;

  function reportChanges(): void {
    const { date, steps, exerciseMs, sleep, hasUnreportedChange } = store.getState();
    if (date === null || !hasUnreportedChange) return;
    lastReportTimeMs = Date.now();
    store.setState({ hasUnreportedChange: false });
    const exerciseMin = Math.floor(exerciseMs / MINUTE_MS);
    void core.client.send({ type: 'health', date, steps: Math.round(steps), exerciseMin, ...sleep });
  }

  /** At midnight, reports the final totals of the previous date and restarts from 0. */
  function updateDate(): void {
    const today = getCalendarDate(new Date(), settings.store.getState().timeZone);
    const { date } = store.getState();
    if (date === today) return;
    reportChanges();
    store.setState({ date: today, ...EMPTY_TOTALS });
  }

  function recordExercise(durationMs: number): void {
    updateDate();
    store.setState(({ steps, exerciseMs }) => ({
      steps: Math.min(MAX_DAILY_STEPS, steps + (STEPS_PER_MINUTE * durationMs) / MINUTE_MS),
      exerciseMs: Math.min(MAX_EXERCISE_MS, exerciseMs + durationMs),
      hasUnreportedChange: true,
    }));
  }

  function recordSleep(): void {
    updateDate();
    store.setState({ sleep: NIGHT_OF_SLEEP, hasUnreportedChange: true });
  }

  core.onTick((elapsedMs) => {
    if (!core.client.isBound) return;
    updateDate();
    const { destinationId, travelMode } = movement.store.getState();
    if (destinationId !== null && travelMode === 'walking') recordExercise(elapsedMs);
    // Each report replaces the previous one, so a watch without signal queues none until its date ends.
    if (core.client.isConnected && Date.now() - lastReportTimeMs >= REPORT_INTERVAL_MS) reportChanges();
  });

  return { store, recordExercise, recordSleep };
}
