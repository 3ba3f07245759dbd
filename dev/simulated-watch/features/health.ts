import type { WatchCore } from '../watch-core';

export type Health = object;

export function attachHealth(_core: WatchCore, _features: object): Health {
  return {};
}
