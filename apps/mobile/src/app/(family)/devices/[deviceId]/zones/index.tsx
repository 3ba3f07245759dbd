import type { ReactNode } from 'react';
import { DeviceRoute } from '../../../../../features/devices/device-route';
import { ZonesScreen } from '../../../../../features/zones/zones-screen';

export default function ZonesRoute(): ReactNode {
  return <DeviceRoute screen={ZonesScreen} />;
}
