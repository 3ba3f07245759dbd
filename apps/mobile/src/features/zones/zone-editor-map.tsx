import type { Device } from '@family-safety/contract/devices';
import type { Coordinates } from '@family-safety/contract/geometry';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { calculateBounds } from '../../platform/map-geometry';
import type { MapBounds, MapPadding } from '../../platform/map-view';
import type { DeviceProps } from '../devices/device-route';
import { useListDevicesQuery } from '../devices/devices.api';
import { ZoneCircle } from '../locations/map-circles';
import { ZonePin } from '../locations/map-pin';
import { useMap } from '../locations/use-map';
import { parseCoordinates } from './parse-coordinates';
import { useZoneIcon } from './use-zone-icon';
import { calculatePreviewRadiusM, type ZoneControlProps } from './zone-form';
import { ZONE_ICONS } from './zone-icons';
import { useListZonesQuery } from './zones.api';

const NEIGHBORHOOD_RADIUS_M = 600;
const WORLD_BOUNDS: MapBounds = { south: -50, west: -120, north: 65, east: 150 };

interface ZoneEditorMapProps extends DeviceProps, ZoneControlProps {
  padding: MapPadding;
  onCenterChange: (center: Coordinates) => void;
}

/** What the map shows while the zone has no center: the area around a known position of the family, or the world. */
function useFallbackBounds(device: Device): MapBounds {
  const { currentData: zones } = useListZonesQuery(device.id);
  const { data: devices } = useListDevicesQuery();
  const position = device.lastLocation ?? zones?.[0] ?? devices?.find(({ lastLocation }) => lastLocation)?.lastLocation;
  return position ? calculateBounds([{ ...position, radiusM: NEIGHBORHOOD_RADIUS_M }]) : WORLD_BOUNDS;
}

export function ZoneEditorMap({ device, control, padding, onCenterChange }: ZoneEditorMapProps): ReactNode {
  const map = useMap();
  const fallbackBounds = useFallbackBounds(device);
  const icon = useZoneIcon(control);
  const [centerText, radiusText] = useWatch({ control, name: ['centerText', 'radiusText'] });
  const center = parseCoordinates(centerText);
  const area = center && { ...center, radiusM: calculatePreviewRadiusM(radiusText) };

  return (
    <map.View
      label="Map of the zone"
      bounds={area ? calculateBounds([area]) : fallbackBounds}
      padding={padding}
      onPress={onCenterChange}
    >
      {area && <ZoneCircle zone={area} />}
      {center && <ZonePin icon={ZONE_ICONS[icon]} label="Zone pin" coordinates={center} onDragEnd={onCenterChange} />}
    </map.View>
  );
}
