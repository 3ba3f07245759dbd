import type { WatchCore } from '../watch-core';

export type Sos = object;

export function attachSos(_core: WatchCore, _features: object): Sos {
  return {};
}
