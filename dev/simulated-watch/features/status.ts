import type { WatchCore } from '../watch-core';

export type Status = object;

export function attachStatus(_core: WatchCore, _features: object): Status {
  return {};
}
