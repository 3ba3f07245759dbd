import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../design/chip';
import { StackHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { ScrollScreen } from '../../design/screen';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { AlarmsRow } from '../alarms/alarms-row';
import { ContactsRow } from '../contacts/contacts-row';
import { useHasPermission } from '../family/use-has-permission';
import { HealthTile } from '../health/health-tile';
import { QuietChip } from '../quiet-hours/quiet-chip';
import { RemoteControlRow } from '../remote-control/remote-control-row';
import { RewardsTile } from '../rewards/rewards-tile';
import { ReportIntervalRow } from '../watch-settings/report-interval-row';
import { SettingsSyncLine } from '../watch-settings/settings-sync-line';
import { ZonesRow } from '../zones/zones-row';
import { ChildAvatar } from './child-avatar';
import { ChildSkeleton } from './child-skeleton';
import { describeChildAge } from './describe-child-age';
import { BatteryChip, PresenceChips } from './device-chips';
import { DeviceRoute, type DeviceProps } from './device-route';
import { EncryptionNotice } from './encryption-notice';
import { openDeviceMap } from './open-device-map';
import { useDeviceSummaries } from './use-device-summaries';
import { useLocationDescription } from './use-location-description';
import { WatchCondition } from './watch-condition';
import { WatchDetails } from './watch-details';

export function ChildScreen(): ReactNode {
  return <DeviceRoute screen={ChildOverview} skeleton={ChildSkeleton} />;
}

function ChildOverview({ device }: DeviceProps): ReactNode {
  const { query: devicesQuery } = useDeviceSummaries();
  return (
    <ScrollScreen header={<ChildHeader device={device} />} onRefresh={devicesQuery.refetch}>
      <StaleDataBanner query={devicesQuery} />
      <ChildProfile device={device} />
      <LocationRow device={device} />
      <TimeZoneNote device={device} />
      <EncryptionNotice device={device} />
      <View style={styles.tiles}>
        <HealthTile device={device} />
        <RewardsTile device={device} />
      </View>
      <ListCard>
        <ZonesRow device={device} />
        <ContactsRow device={device} />
        <AlarmsRow device={device} />
        <RemoteControlRow device={device} />
        <ReportIntervalRow device={device} />
      </ListCard>
      <SettingsSyncLine device={device} />
      <WatchDetails device={device} />
    </ScrollScreen>
  );
}

function ChildHeader({ device }: DeviceProps): ReactNode {
  const canEdit = useHasPermission('manage_devices');
  return (
    <StackHeader
      title={`${device.childName}'s watch`}
      action={
        canEdit && (
          <IconButton label="Edit child" icon={Pencil} onPress={() => router.push(`/devices/${device.id}/edit`)} />
        )
      }
    />
  );
}

function ChildProfile({ device }: DeviceProps): ReactNode {
  const today = useDateFormatter(device.timeZone).getCalendarDate(useNow());
  return (
    <View style={styles.profile}>
      <ChildAvatar device={device} size={84} />
      <View style={styles.names}>
        <Text role="heading" variant="headline" isCentered>
          {device.childName}
        </Text>
        <Text variant="label" color="textMuted" isCentered>
          {describeChildAge(device.birthDate, today)}
        </Text>
      </View>
      <ChipRow isCentered>
        <PresenceChips device={device} />
        <BatteryChip device={device} />
        <QuietChip device={device} />
      </ChipRow>
      <WatchCondition device={device} />
    </View>
  );
}

function LocationRow({ device }: DeviceProps): ReactNode {
  const { headline, detail } = useLocationDescription(device);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MapPin} tone="primary" />}
        title={headline}
        subtitle={detail}
        onPress={() => openDeviceMap(device.id)}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.small, paddingBottom: spacing.tiny },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  names: { alignSelf: 'stretch' },
});
