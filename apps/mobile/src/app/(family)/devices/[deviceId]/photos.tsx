import type { ReactNode } from 'react';
import { DeviceSummaryRoute } from '../../../../features/devices/device-route';
import { PhotosScreen } from '../../../../features/photos/photos-screen';

export default function PhotosRoute(): ReactNode {
  return <DeviceSummaryRoute screen={PhotosScreen} />;
}
