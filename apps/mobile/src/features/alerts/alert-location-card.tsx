import { calculateHaversineDistanceM } from '@family-safety/contract/geometry';
import type { LocationPoint } from '@family-safety/contract/locations';
import type { SafeZone } from '@family-safety/contract/zones';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { usePlatformServices } from '../../platform/platform-services';
import { formatCoordinates } from '../devices/describe-location';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { describeAccuracy } from '../locations/describe-accuracy';
import { calculateLocationBounds } from '../locations/location-bounds';
import { AccuracyCircle, ZoneCircle } from '../locations/map-circles';
import { ChildPin, ZonePin } from '../locations/map-pin';
import { ZONE_ICONS } from '../zones/zone-icons';
import { useListZonesQuery } from '../zones/zones.api';

const MIN_VISIBLE_RADIUS_M = 100;

/** The pin extends above its position, which is at the edge of the bounds when the zone is far to the south. */
const MAP_PADDING = { top: 64, bottom: 0 };

interface AlertLocationCardProps extends DeviceSummaryProps {
  location: LocationPoint;
  /** The zone to outline on the map. */
  zoneId?: string;
}

/** Within twice `radiusM` of the center, the child's pin can overlap the zone's. */
function isFarFromZone(location: LocationPoint, zone: SafeZone): boolean {
  return calculateHaversineDistanceM(location, zone) > 2 * zone.radiusM;
}

export function AlertLocationCard({ device, location, zoneId }: AlertLocationCardProps): ReactNode {
  const { map } = usePlatformServices();
  const { formatMoment } = useDateFormatter(device.timeZone);
  const now = useNow();
  const { currentData: zones } = useListZonesQuery(device.id);
  const zone = zones?.find(({ id }) => id === zoneId) ?? null;
  const title = `Where ${device.childName} was ${formatMoment(location.recordedAt, now)}`;

  return (
    <Card style={[styles.card, map && styles.cardWithMap]}>
      {map && (
        <View style={styles.map}>
          <map.View
            label="Map of the alert"
            bounds={calculateLocationBounds(location, zone, MIN_VISIBLE_RADIUS_M)}
            padding={MAP_PADDING}
          >
            {zone && <ZoneCircle zone={zone} />}
            <AccuracyCircle location={location} />
            {zone && isFarFromZone(location, zone) && (
              <ZonePin icon={ZONE_ICONS[zone.icon]} label={zone.name} coordinates={zone} />
            )}
            <ChildPin device={device} label={title} coordinates={location} size="large" />
          </map.View>
        </View>
      )}
      <View style={styles.caption}>
        <ListRow
          leading={<IconTile icon={MapPin} tone="neutral" />}
          title={title}
          subtitle={describeAccuracy(location)}
          annotation={
            !map && (
              <Text variant="label" selectable>
                {formatCoordinates(location)}
              </Text>
            )
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  cardWithMap: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 240 },
  caption: { paddingHorizontal: spacing.large },
});
