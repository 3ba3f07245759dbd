import type { Alert } from '@family-safety/contract/alerts';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile, ActionTileRow } from '../../design/action-tile';
import { Card } from '../../design/card';
import { Chip, ChipRow } from '../../design/chip';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconTile } from '../../design/icon-tile';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { CallTile } from '../calls/call-tile';
import { ChatTile } from '../chat/chat-tile';
import type { DeviceSummary } from '../devices/device-summary';
import { openDeviceMap } from '../devices/open-device-map';
import { DirectionsButton } from '../locations/directions-button';
import { AlertLocationCard } from './alert-location-card';
import { describeAlert } from './describe-alert';
import { useAlertSummary } from './use-alert-summary';
import { useMarkReadWhenShown } from './use-mark-read-when-shown';

export function AlertDetails({ alert, device }: { alert: Alert; device: DeviceSummary }): ReactNode {
  const { getCalendarDate, formatRelativeDay, formatTime } = useDateFormatter(device.timeZone);
  const { isNarrow } = useTextSpace();
  const now = useNow();
  const summary = useAlertSummary(alert, device);
  const { icon, tone, title, location, zoneId } = describeAlert(alert, device.childName);
  useMarkReadWhenShown(alert);

  return (
    <ScrollScreen
      header={<StackHeader title="Alert" />}
      footer={location && <DirectionsButton variant="primary" destination={location} />}
    >
      <StaleDataBanner />
      <Card>
        <View style={styles.heading}>
          {!isNarrow && <IconTile icon={icon} tone={tone} />}
          <View style={styles.headingTexts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="label" color="textMuted">
              {formatRelativeDay(getCalendarDate(alert.occurredAt), now)} at {formatTime(alert.occurredAt)}
            </Text>
          </View>
        </View>
        {summary !== undefined && (
          <ChipRow>
            <Chip tone={tone} text={summary} />
          </ChipRow>
        )}
        <TimeZoneNote device={device} />
        <ActionTileRow>
          <ActionTile icon={MapPin} label={isNarrow ? 'Map' : 'Live map'} onPress={() => openDeviceMap(device.id)} />
          <ChatTile device={device} />
          <CallTile device={device} />
        </ActionTileRow>
      </Card>
      {location ? (
        <AlertLocationCard device={device} location={location} zoneId={zoneId} />
      ) : (
        <EmptyState
          illustration={<IconIllustration icon={MapPinOff} tone="primary" />}
          title="No location for this alert"
          message={`${device.childName}'s watch hadn't sent a recent one.`}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  headingTexts: { flex: 1 },
});
