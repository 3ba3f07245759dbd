import type { WatchCore } from '../watch-core';

export type Chat = object;

export function attachChat(_core: WatchCore, _features: object): Chat {
  return {};
}
