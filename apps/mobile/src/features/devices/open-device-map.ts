import { openTab } from '../../navigation/open-tab';

export function openDeviceMap(deviceId: string): void {
  openTab({ pathname: '/map', params: { deviceId } });
}
