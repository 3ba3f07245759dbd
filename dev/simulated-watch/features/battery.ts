import { HOUR_MS } from '@family-safety/contract/time';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

const CHARGE_PCT_PER_HOUR = 40;
const DISCHARGE_PCT_PER_HOUR = 4.5;

interface BatteryState {
  /** Not rounded. */
  batteryPct: number;
  isCharging: boolean;
}

export interface Battery {
  store: StoreApi<BatteryState>;
  /** Charging also starts a watch that has stopped with a flat battery. */
  setCharging(isCharging: boolean): void;
}

export function isBatteryFlat({ batteryPct, isCharging }: BatteryState): boolean {
  return batteryPct === 0 && !isCharging;
}

export function calculateBatteryPct({ batteryPct, isCharging }: BatteryState, elapsedMs: number): number {
  const pctPerHour = isCharging ? CHARGE_PCT_PER_HOUR : -DISCHARGE_PCT_PER_HOUR;
  return Math.min(100, Math.max(0, batteryPct + (pctPerHour * elapsedMs) / HOUR_MS));
}

export function attachBattery(core: WatchCore): Battery {
  const store = core.featureStores.createDeviceStore<BatteryState>('battery', { batteryPct: 86, isCharging: false });
  core.onTick((elapsedMs) => {
    store.setState((state) => ({ batteryPct: calculateBatteryPct(state, elapsedMs) }));
    if (isBatteryFlat(store.getState())) core.stop();
  });

  function setCharging(isCharging: boolean): void {
    if (isCharging && isBatteryFlat(store.getState())) core.start();
    store.setState({ isCharging });
  }

  return { store, setCharging };
}
