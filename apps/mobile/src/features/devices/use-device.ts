import type { Device } from '@family-safety/contract/devices';
import { useAppSelector } from '../../store/hooks';
import { selectDevice } from './devices.selectors';

/** Reads one device from the cached list, and sends no request. Only that watch's reports render the caller. */
export function useDevice(deviceId: string | undefined): Device | undefined {
  return useAppSelector((state) => (deviceId === undefined ? undefined : selectDevice(state, deviceId)));
}
