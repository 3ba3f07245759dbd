import type { ReactNode } from 'react';
import { AlarmsScreen } from '../../../../../features/alarms/alarms-screen';
import { DeviceRoute } from '../../../../../features/devices/device-route';

export default function AlarmsRoute(): ReactNode {
  return <DeviceRoute screen={AlarmsScreen} />;
}
