import type { Device } from '@family-safety/contract/devices';
import { memo, type ReactNode } from 'react';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { hasCurrentLocation } from '../devices/describe-location';
import { ChildPin } from './map-pin';

interface DeviceMarkerProps {
  device: Device;
  isSelected?: boolean;
  onSelect?: (deviceId: string) => void;
}

/** The pin at a child's last location. It is memoized, so that a report from one watch renders no other marker. */
export const DeviceMarker = memo(function DeviceMarker({
  device,
  isSelected = false,
  onSelect,
}: DeviceMarkerProps): ReactNode {
  const now = useNow();
  const location = device.lastLocation;
  if (!location) return null;

  const age = formatAge(location.recordedAt, now);
  return (
    <ChildPin
      device={device}
      label={`${device.childName}'s location, ${age}`}
      coordinates={location}
      size={isSelected ? 'large' : 'small'}
      tag={hasCurrentLocation(device, now) ? undefined : age}
      zIndex={isSelected ? 2 : 1}
      onPress={onSelect && (() => onSelect(device.id))}
    />
  );
});
