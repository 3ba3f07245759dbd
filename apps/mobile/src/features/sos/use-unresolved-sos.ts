import type { SosAlert } from '@family-safety/contract/sos';
import { useListUnresolvedSosQuery } from './sos.api';

/** Undefined if the watch has no unresolved SOS, and until the list has loaded. */
export function useUnresolvedSos(deviceId: string): SosAlert | undefined {
  return useListUnresolvedSosQuery().data?.find((alert) => alert.deviceId === deviceId);
}
