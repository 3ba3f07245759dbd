import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../design/list-card';
import { SectionHeader } from '../../design/section-header';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { formatAge } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import type { DeviceProps } from './device-route';
import { describeTimeZone } from './time-zones';
import { WATCH_KINDS } from './watch-kinds';

export function WatchDetails({ device }: DeviceProps): ReactNode {
  const now = useNow();
  return (
    <>
      <SectionHeader title="Watch" />
      <ListCard>
        <DetailRow
          label="Last seen"
          value={device.lastSeenAt === null ? 'not yet' : formatAge(device.lastSeenAt, now)}
        />
        <DetailRow label="Time zone" value={describeTimeZone(device.timeZone)} />
        {device.simNumber !== null && <DetailRow label="SIM number" value={formatPhoneNumber(device.simNumber)} />}
        {!getCapabilities(device).hasInAppCalls && <DetailRow label="Calls" value="By phone, without video" />}
        <DetailRow label="Kind" value={WATCH_KINDS[device.protocol].name} />
        <DetailRow label="IMEI" value={device.imei} />
      </ListCard>
    </>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="labelStrong" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    paddingVertical: spacing.large,
  },
});
