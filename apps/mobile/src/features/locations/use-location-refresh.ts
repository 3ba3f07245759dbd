import { LOCATE_TIMEOUT_MS } from '@family-safety/contract/commands';
import type { Device } from '@family-safety/contract/devices';
import { useState } from 'react';
import { useCommand } from '../commands/use-command';
import { getRefreshState, type RefreshState } from './refresh-state';

export interface LocationRefresh {
  state: RefreshState;
  requestLocation: () => void;
  canRequest: boolean;
  error: unknown;
}

/** Sends `locate` to a watch and tracks the result. Each watch keeps its progress while `device` is another one. */
export function useLocationRefresh({ id: deviceId, lastLocation, poweredOff }: Device): LocationRefresh {
  const locate = useCommand({ deviceId, type: 'locate', timeoutMs: LOCATE_TIMEOUT_MS });
  // `recordedAt` is on the watch's clock, so it is compared with its value at the request, not with a server time.
  const [initialRecordedAtByDeviceId, setInitialRecordedAtByDeviceId] = useState<Partial<Record<string, string>>>({});
  const hasNewLocation = lastLocation?.recordedAt !== initialRecordedAtByDeviceId[deviceId];

  function requestLocation(): void {
    setInitialRecordedAtByDeviceId({ ...initialRecordedAtByDeviceId, [deviceId]: lastLocation?.recordedAt });
    locate.sendCommand();
  }

  return {
    // An offline phone receives no events, so it cannot know whether the watch has answered.
    state: locate.canSend ? getRefreshState(locate, hasNewLocation) : 'idle',
    requestLocation,
    canRequest: locate.canSend && poweredOff === null,
    error: locate.error,
  };
}
