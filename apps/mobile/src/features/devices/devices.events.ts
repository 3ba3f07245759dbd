import type { AppEvent } from '@family-safety/contract/app-socket';
import type { Device } from '@family-safety/contract/devices';
import { updateCachedData } from '../../store/cache-writes';
import type { AppThunk } from '../../store/store';
import { upsertById } from '../../store/upsert-by-id';
import { devicesApi } from './devices.api';

/** A completed replacement has no `device_removed` event: the device that it has changed names it instead. */
function omitCompletedReplacements(devices: Device[]): Device[] {
  return devices.filter(({ id }) => !devices.some(({ replacementRequestId }) => replacementRequestId === id));
}

function updateCachedDevices(updateDevices: (devices: Device[]) => Device[]): AppThunk {
  return updateCachedData(
    { endpoint: devicesApi.endpoints.listDevices, argument: undefined, tag: 'Devices' },
    (devices) => omitCompletedReplacements(updateDevices(devices)),
  );
}

/** Keeps a cached device with the same id: it came from an event, which can be newer than `device`. */
export function addCachedDevice(device: Device): AppThunk {
  return updateCachedDevices((devices) =>
    devices.some(({ id }) => id === device.id) ? devices : [...devices, device],
  );
}

export function applyDeviceEvent(event: AppEvent): AppThunk {
  return (dispatch) => {
    if (event.type === 'device_updated') dispatch(updateCachedDevices((devices) => upsertById(devices, event.device)));
    if (event.type === 'device_removed') {
      dispatch(updateCachedDevices((devices) => devices.filter((device) => device.id !== event.deviceId)));
    }
  };
}
