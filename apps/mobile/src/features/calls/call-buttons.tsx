import type { ReactNode } from 'react';
import type { DeviceProps } from '../devices/device-route';

export function CallButtons(_props: DeviceProps): ReactNode {
  return null;
}
