import type { ReactNode } from 'react';
import { AlarmsScreen } from '../../../../../features/alarms/alarms-screen';
import { DeviceSummaryRoute } from '../../../../../features/devices/device-route';

export default function AlarmsRoute(): ReactNode {
  return <DeviceSummaryRoute screen={AlarmsScreen} />;
}
