import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { Halo } from '../../design/illustrations/halo';
import { StatusLine } from '../../design/status-line';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useNow } from '../../formatting/use-now';
import { usePlatformServices } from '../../platform/platform-services';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { formatCoordinates } from '../devices/describe-location';
import { BatteryChip } from '../devices/device-chips';
import { describeSosLocation, type Sos, type SosLocationDescription } from './describe-sos';
import { SosMap } from './sos-map';
import { SosResponses } from './sos-responses';

function WatchOfflineWarning({ device }: Pick<Sos, 'device'>): ReactNode {
  const isPhoneOffline = useAppSelector(selectIsOffline);
  return (
    !isPhoneOffline &&
    device?.online === false && <StatusLine icon={WifiOff} tone="warning" text="The watch is offline" />
  );
}

interface LocationTextsProps {
  description: SosLocationDescription | null;
  /** Large and centered, in place of the map. */
  isProminent: boolean;
}

function LocationTexts({ description, isProminent }: LocationTextsProps): ReactNode {
  const { map } = usePlatformServices();
  const coordinates = description && formatCoordinates(description.location);
  return (
    <View style={isProminent ? styles.prominentTexts : styles.texts}>
      <Text variant={isProminent ? 'headline' : 'bodyStrong'} isCentered={isProminent} selectable>
        {description?.title ?? 'No location yet'}
      </Text>
      {!map && description && description.title !== coordinates && (
        <Text isCentered={isProminent} selectable>
          {coordinates}
        </Text>
      )}
      <Text variant="label" color="textMuted" isCentered={isProminent}>
        {description?.detail ?? 'It appears here as soon as the watch sends one.'}
      </Text>
    </View>
  );
}

/** Where the child is, the state of the watch, and what the family has done. */
export function SosDetails({ sos }: { sos: Sos }): ReactNode {
  const { map } = usePlatformServices();
  const { colors } = useTheme();
  const { isShort } = useTextSpace();
  const description = describeSosLocation(sos, useNow());
  const { alert, device } = sos;
  const hasMap = map && device && description;
  const hasIllustration = !hasMap && !isShort;
  const IllustrationIcon = description ? MapPin : Radar;

  return (
    <Card style={styles.card}>
      {hasMap && <SosMap device={device} description={description} />}
      <View style={[styles.facts, hasIllustration && styles.illustratedFacts]}>
        <View style={hasIllustration ? styles.locationColumn : styles.locationRow}>
          {hasIllustration && (
            <Halo size={128} tone="danger" isPulsing={!description}>
              <IllustrationIcon size={48} color={colors.danger} />
            </Halo>
          )}
          <LocationTexts description={description} isProminent={hasIllustration} />
          {device && device.batteryPct !== null && <BatteryChip device={device} />}
        </View>
        {description?.isOutdated && (
          <StatusLine icon={ClockAlert} tone="warning" text={`Last known location. ${sos.childName} may have moved.`} />
        )}
        <WatchOfflineWarning device={device} />
        {device && <TimeZoneNote device={device} />}
        <SosResponses alert={alert} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  facts: { gap: 10, paddingHorizontal: spacing.large, paddingVertical: 14 },
  illustratedFacts: { flexGrow: 1 },
  locationColumn: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.medium },
  locationRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  texts: { flexGrow: 1, flexBasis: 190 },
  prominentTexts: { alignSelf: 'stretch', gap: spacing.tiny },
});
