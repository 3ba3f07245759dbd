import type { ReactNode } from 'react';
import { AlarmEditorScreen } from '../../../../../features/alarms/alarm-editor-screen';
import { DeviceRoute } from '../../../../../features/devices/device-route';

export default function EditAlarmRoute(): ReactNode {
  return <DeviceRoute screen={AlarmEditorScreen} />;
}
