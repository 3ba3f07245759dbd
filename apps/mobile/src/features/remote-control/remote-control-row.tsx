import type { ReactNode } from 'react';
import type { DeviceProps } from '../devices/device-route';

export function RemoteControlRow(_props: DeviceProps): ReactNode {
  return null;
}
