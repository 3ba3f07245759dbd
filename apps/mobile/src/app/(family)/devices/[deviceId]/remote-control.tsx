import type { ReactNode } from 'react';
import { DeviceRoute } from '../../../../features/devices/device-route';
import { RemoteControlScreen } from '../../../../features/remote-control/remote-control-screen';

export default function RemoteControlRoute(): ReactNode {
  return <DeviceRoute screen={RemoteControlScreen} />;
}
