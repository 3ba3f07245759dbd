import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import type { WatchPosition } from '@family-safety/contract/watch-frame';
import type { UplinkResult } from '@family-safety/contract/watch-protocol';
import type { StoreApi } from 'zustand/vanilla';
import { measurePosition, selectLocationSource } from '../measure-position';
import type { Town } from '../town';
import type { WatchCore } from '../watch-core';
import type { Battery } from './battery';
import type { Movement } from './movement';

/** Much shorter than a real watch's interval, so that movement shows in the app at once. */
const MOVING_REPORT_INTERVAL_MS = 4 * SECOND_MS;

export interface Locations {
  store: StoreApi<{ reportIntervalMs: number }>;
  measureCurrentPosition(): WatchPosition;
}

interface LocationsDependencies {
  town: Town;
  movement: Movement;
  battery: Battery;
}

export function attachLocations(core: WatchCore, { town, movement, battery }: LocationsDependencies): Locations {
  const store = core.featureStores.createFamilyStore('locations', { reportIntervalMs: MINUTE_MS });
  let lastReportTimeMs = 0;

  function measureCurrentPosition(): WatchPosition {
    const position = movement.getPosition();
    return measurePosition({ position, source: selectLocationSource(town, position), timeMs: Date.now() }, Math.random);
  }

  function sendReport(): Promise<UplinkResult> {
    lastReportTimeMs = Date.now();
    const { batteryPct } = battery.store.getState();
    return core.client.send({ type: 'location', ...measureCurrentPosition(), bat: Math.round(batteryPct) });
  }

  core.onTick(() => {
    const isMoving = movement.store.getState().destinationId !== null;
    const intervalMs = isMoving ? MOVING_REPORT_INTERVAL_MS : store.getState().reportIntervalMs;
    if (core.client.isBound && Date.now() - lastReportTimeMs >= intervalMs) void sendReport();
  });
  core.onEvent('bind_result', ({ isBound }) => {
    if (isBound) void sendReport();
  });
  core.onCommand('locate', async ({ id }) => {
    const { ok } = await sendReport();
    core.client.answerCommand(id, ok);
  });

  return { store, measureCurrentPosition };
}
