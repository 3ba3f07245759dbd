import type { Device } from '@family-safety/contract/devices';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/store';
import { summarizeDevice, type DeviceSummary } from './device-summary';
import { devicesApi } from './devices.api';

const selectDevicesResult = devicesApi.endpoints.listDevices.select();

function areSummariesEqual(first: DeviceSummary[], second: DeviceSummary[]): boolean {
  return first.length === second.length && first.every((summary, index) => shallowEqual(summary, second[index]));
}

const summarizeDevices = weakMapMemoize((devices: Device[]) => devices.map(summarizeDevice), {
  resultEqualityCheck: areSummariesEqual,
});

/** Undefined until the list has loaded. A location report does not change the identity of the result. */
export function selectDeviceSummaries(state: RootState): DeviceSummary[] | undefined {
  const devices = selectDevicesResult(state).data;
  return devices && summarizeDevices(devices);
}

/** The result changes with each report of that watch, and with no report of another one. */
export function selectDevice(state: RootState, deviceId: string): Device | undefined {
  return selectDevicesResult(state).data?.find(({ id }) => id === deviceId);
}
