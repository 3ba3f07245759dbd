import { memo, type ReactNode } from 'react';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { hasCurrentLocation } from '../devices/describe-location';
import { useDevice } from '../devices/use-device';
import { ChildPin } from './map-pin';

interface DeviceMarkerProps {
  deviceId: string;
  isSelected?: boolean;
  onSelect?: (deviceId: string) => void;
}

/** The pin at a child's last location. Memoized, because each report of the selected watch renders the map. */
export const DeviceMarker = memo(function DeviceMarker({
  deviceId,
  isSelected = false,
  onSelect,
}: DeviceMarkerProps): ReactNode {
  const now = useNow();
  const device = useDevice(deviceId);
  if (!device?.lastLocation) return null;

  const location = device.lastLocation;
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
