import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { spacing } from '../../design/tokens';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { usePlatformServices } from '../../platform/platform-services';
import { formatCoordinates } from '../devices/describe-location';
import type { DeviceProps } from '../devices/device-route';
import { calculateLocationBounds } from '../locations/location-bounds';
import { AccuracyCircle, ZoneCircle } from '../locations/map-circles';
import { ChildPin } from '../locations/map-pin';
import { useListZonesQuery } from '../zones/zones.api';
import type { AlertDescription } from './describe-alert';

const MIN_VISIBLE_RADIUS_M = 100;

type AlertLocationCardProps = DeviceProps & Pick<AlertDescription, 'location' | 'zoneId'>;

export function AlertLocationCard({ device, location, zoneId }: AlertLocationCardProps): ReactNode {
  const { map } = usePlatformServices();
  const { formatTime } = useDateFormatter(device.timeZone);
  const { currentData: zones } = useListZonesQuery(device.id);
  const zone = zones?.find(({ id }) => id === zoneId) ?? null;
  const title = `Where ${device.childName} was at ${formatTime(location.recordedAt)}`;

  return (
    <Card style={[styles.card, map && styles.cardWithMap]}>
      {map && (
        <View style={styles.map}>
          <map.View label="Map of the alert" bounds={calculateLocationBounds(location, zone, MIN_VISIBLE_RADIUS_M)}>
            {zone && <ZoneCircle zone={zone} />}
            <AccuracyCircle location={location} />
            <ChildPin device={device} label={title} coordinates={location} size="large" />
          </map.View>
        </View>
      )}
      <View style={styles.caption}>
        <ListRow
          leading={<IconTile icon={MapPin} tone="neutral" />}
          title={title}
          subtitle={formatCoordinates(location)}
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
