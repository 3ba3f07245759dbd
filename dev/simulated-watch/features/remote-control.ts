import type { WatchCore } from '../watch-core';

export type RemoteControl = object;

export function attachRemoteControl(_core: WatchCore): RemoteControl {
  return {};
}
