import type { ReactNode } from 'react';
import type { DeviceProps } from '../devices/device-route';

export function HealthTile(_props: DeviceProps): ReactNode {
  return null;
}
