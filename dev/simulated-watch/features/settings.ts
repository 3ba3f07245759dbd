import type { WatchCore } from '../watch-core';

export type Settings = object;

export function attachSettings(_core: WatchCore, _features: object): Settings {
  return {};
}
