import type { ReactNode } from 'react';
import { DeviceRoute } from '../../../../features/devices/device-route';
import { PhotosScreen } from '../../../../features/photos/photos-screen';

export default function PhotosRoute(): ReactNode {
  return <DeviceRoute screen={PhotosScreen} />;
}
