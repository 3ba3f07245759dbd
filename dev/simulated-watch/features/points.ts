import type { WatchCore } from '../watch-core';

export type Points = object;

export function attachPoints(_core: WatchCore): Points {
  return {};
}
