import type { Device } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';

/** An in-app call needs the server. Dialing the SIM number does not. */
export function useIsCallDisabled(device: Device): boolean {
  return useAppSelector(selectIsOffline) && getCapabilities(device).hasInAppCalls;
}
