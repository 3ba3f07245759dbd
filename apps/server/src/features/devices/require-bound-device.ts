import { AppError } from '../../app-error';
import type { DeviceRow } from './devices.tables';

export function requireBoundDevice({ id, bindState }: Pick<DeviceRow, 'id' | 'bindState'>): void {
  if (bindState !== 'bound') {
    throw new AppError('device_not_bound', `Device not bound: deviceId=${id}, bindState=${bindState}`);
  }
}
