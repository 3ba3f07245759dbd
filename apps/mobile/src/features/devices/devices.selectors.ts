import type { Device } from '@family-safety/contract/devices';
import type { RootState } from '../../store/store';
import { devicesApi } from './devices.api';

const selectDevicesResult = devicesApi.endpoints.listDevices.select();

/** Undefined until the list has loaded. */
export function selectDevices(state: RootState): Device[] | undefined {
  return selectDevicesResult(state).data;
}

/** The result changes with each report of that watch, and with no report of another one. */
export function selectDevice(state: RootState, deviceId: string): Device | undefined {
  return selectDevices(state)?.find(({ id }) => id === deviceId);
}
