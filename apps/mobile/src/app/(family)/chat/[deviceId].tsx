import type { ReactNode } from 'react';
import { ThreadScreen } from '../../../features/chat/thread-screen';
import { DeviceRoute } from '../../../features/devices/device-route';

export default function ThreadRoute(): ReactNode {
  return <DeviceRoute screen={ThreadScreen} />;
}
