import type { ReactNode } from 'react';
import { DeviceRoute } from '../../../../../features/devices/device-route';
import { NewZoneScreen } from '../../../../../features/zones/new-zone-screen';

export default function NewZoneRoute(): ReactNode {
  return <DeviceRoute screen={NewZoneScreen} />;
}
