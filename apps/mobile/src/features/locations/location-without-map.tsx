import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import type { DeviceProps } from '../devices/device-route';
import { LocationSummary } from './location-summary';

const NO_LOCATION_NOTICE = {
  icon: Radar,
  message: 'The map appears once the watch finds its location, which is quickest outdoors.',
};

const NO_MAP_NOTICE = {
  icon: MapPinOff,
  message: "This version of the app can't show a map. Directions opens your maps app.",
};

interface LocationWithoutMapProps extends DeviceProps {
  header: ReactNode;
  banner: ReactNode;
  /** The card's content below the summary. */
  children: ReactNode;
}

/** The Map tab when the selected child has no location, or the platform has no map. */
export function LocationWithoutMap({ device, header, banner, children }: LocationWithoutMapProps): ReactNode {
  const notice = device.lastLocation ? NO_MAP_NOTICE : NO_LOCATION_NOTICE;
  return (
    <ScrollScreen header={header}>
      {banner}
      <Card>
        <LocationSummary device={device} />
        {children}
      </Card>
      <View style={styles.notice}>
        <IconIllustration icon={notice.icon} tone="primary" />
        <Text color="textMuted" isCentered>
          {notice.message}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xlarge, padding: spacing.large },
});
