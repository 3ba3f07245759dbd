import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import type { DeviceSummary } from '../devices/device-summary';

/** An in-app call needs the server. Dialing the SIM number does not. */
export function useIsCallDisabled(device: DeviceSummary): boolean {
  return useAppSelector(selectIsOffline) && getCapabilities(device).hasInAppCalls;
}
