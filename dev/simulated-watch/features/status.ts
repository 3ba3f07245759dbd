import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';
import type { Battery } from './battery';

export interface Status {
  store: StoreApi<{ isWorn: boolean }>;
}

/** Sends `status` at each connection, and whenever charging or wearing changes or the battery level jumps. */
export function attachStatus(core: WatchCore, { battery }: { battery: Battery }): Status {
  const store = core.featureStores.createDeviceStore('status', { isWorn: true });
  let lastStatusTimeMs = 0;

  function sendStatus(): void {
    if (!core.store.getState().isRunning || !core.client.isBound) return;
    // The server ignores a status whose `t` is not later than the previous one.
    lastStatusTimeMs = Math.max(Date.now(), lastStatusTimeMs + 1);
    const { batteryPct, isCharging } = battery.store.getState();
    void core.client.send({
      type: 'status',
      t: new Date(lastStatusTimeMs).toISOString(),
      bat: Math.round(batteryPct),
      charging: isCharging,
      worn: store.getState().isWorn,
    });
  }

  store.subscribe(sendStatus);
  battery.store.subscribe((state, previousState) => {
    const hasLevelJumped = Math.abs(state.batteryPct - previousState.batteryPct) >= 1;
    if (hasLevelJumped || state.isCharging !== previousState.isCharging) sendStatus();
  });
  core.onEvent('authenticated', sendStatus);
  core.onEvent('bind_result', sendStatus);

  return { store };
}
