import type { ReactNode } from 'react';
import { DeviceRoute } from '../../../../../features/devices/device-route';
import { EditZoneScreen } from '../../../../../features/zones/edit-zone-screen';

export default function EditZoneRoute(): ReactNode {
  return <DeviceRoute screen={EditZoneScreen} />;
}
