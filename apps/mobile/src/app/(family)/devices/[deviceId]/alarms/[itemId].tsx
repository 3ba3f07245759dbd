import type { ReactNode } from 'react';
import { AlarmEditorScreen } from '../../../../../features/alarms/alarm-editor-screen';
import { DeviceSummaryRoute } from '../../../../../features/devices/device-route';

export default function EditAlarmRoute(): ReactNode {
  return <DeviceSummaryRoute screen={AlarmEditorScreen} />;
}
