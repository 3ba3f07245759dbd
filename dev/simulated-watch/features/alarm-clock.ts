import { findNextAlarm, type Alarm } from '@family-safety/contract/alarms';
import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

const RING_DURATION_MS = MINUTE_MS;

interface AlarmClockState {
  ringing: { alarm: Alarm; untilMs: number } | null;
}

export interface AlarmClock {
  store: StoreApi<AlarmClockState>;
  stopRinging(): void;
}

/** Alarms also ring during quiet hours. */
export function attachAlarmClock(core: WatchCore, getSettings: () => SettingsDocument): AlarmClock {
  const store = core.featureStores.createFamilyStore<AlarmClockState>('alarmClock', { ringing: null });

  function stopRinging(): void {
    store.setState({ ringing: null });
  }

  core.onTick((elapsedMs) => {
    const now = new Date();
    const occurrence = findNextAlarm(getSettings(), addMilliseconds(now, -elapsedMs));
    if (occurrence && occurrence.ringsAt <= now) {
      store.setState({ ringing: { alarm: occurrence.alarm, untilMs: now.getTime() + RING_DURATION_MS } });
    }
    const { ringing } = store.getState();
    if (ringing && ringing.untilMs <= now.getTime()) stopRinging();
  });
  core.store.subscribe(({ isRunning }) => {
    if (!isRunning) stopRinging();
  });

  return { store, stopRinging };
}
