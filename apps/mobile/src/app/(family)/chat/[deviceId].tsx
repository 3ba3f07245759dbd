import type { ReactNode } from 'react';
import { ThreadScreen } from '../../../features/chat/thread-screen';
import { DeviceSummaryRoute } from '../../../features/devices/device-route';

export default function ThreadRoute(): ReactNode {
  return <DeviceSummaryRoute screen={ThreadScreen} />;
}
