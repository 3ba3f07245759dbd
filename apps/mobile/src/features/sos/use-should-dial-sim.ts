import type { Device } from '@family-safety/contract/devices';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';

/** Whether the call from an SOS is a phone call. While either side is offline, only that can connect. */
export function useShouldDialSim(device: Device | undefined): boolean {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  if (!device) return false;
  if (!getCapabilities(device).hasInAppCalls) return true;
  return device.simNumber !== null && (isPhoneOffline || !device.online);
}
