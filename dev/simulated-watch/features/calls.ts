import type { WatchCore } from '../watch-core';

export type Calls = object;

export function attachCalls(_core: WatchCore): Calls {
  return {};
}
