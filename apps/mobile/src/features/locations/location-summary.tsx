import { memo, type ReactNode } from 'react';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceProps } from '../devices/device-route';
import { LocationHeadline } from '../devices/location-headline';
import { useLocationDescription } from '../devices/use-location-description';

export const LocationSummary = memo(function LocationSummary({ device }: DeviceProps): ReactNode {
  const description = useLocationDescription(device);
  return <LocationHeadline {...description} leading={<ChildAvatar device={device} />} />;
});
