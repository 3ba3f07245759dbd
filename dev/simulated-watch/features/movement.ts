import type { Coordinates } from '@family-safety/contract/geometry';
import { SECOND_MS } from '@family-safety/contract/time';
import type { StoreApi } from 'zustand/vanilla';
import { advanceAlongPath, type Path } from '../path';
import { findPath, getPlacePosition, type PlaceId, type Town } from '../town';
import type { WatchCore } from '../watch-core';

export const SPEEDS_M_PER_S = { walking: 1.4, driving: 12 };

interface MovementState {
  /** Starts at the true position, without jitter. */
  path: Path;
  /** Null while stationary. */
  destinationId: PlaceId | null;
  departedAtMs: number;
  travelMode: keyof typeof SPEEDS_M_PER_S;
}

export interface Movement {
  store: StoreApi<MovementState>;
  getPosition(): Coordinates;
  travelTo(destinationId: PlaceId): void;
}

export function attachMovement(core: WatchCore, town: Town): Movement {
  const store = core.featureStores.createDeviceStore<MovementState>('movement', {
    path: [getPlacePosition(town, 'home')],
    destinationId: null,
    departedAtMs: 0,
    travelMode: 'walking',
  });

  function getPosition(): Coordinates {
    return store.getState().path[0];
  }

  function travelTo(destinationId: PlaceId): void {
    store.setState({ path: findPath(town, getPosition(), destinationId), destinationId, departedAtMs: Date.now() });
  }

  core.onTick((elapsedMs) => {
    const { path, destinationId, travelMode } = store.getState();
    if (destinationId === null) return;
    const remainingPath = advanceAlongPath(path, (SPEEDS_M_PER_S[travelMode] * elapsedMs) / SECOND_MS);
    store.setState({ path: remainingPath, destinationId: remainingPath.length > 1 ? destinationId : null });
  });

  return { store, getPosition, travelTo };
}
