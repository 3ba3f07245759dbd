import type { Alarm } from '@family-safety/contract/alarms';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { formatWeekdays } from '../../formatting/weekdays';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { EnabledToggle } from '../watch-settings/enabled-toggle';
import { LimitNote } from '../watch-settings/list-notes';
import type { SettingsProps } from '../watch-settings/settings-loader';

export function AlarmsSection({ device, settings }: SettingsProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  const { maxAlarms } = getCapabilities(device);
  const alarms = [...settings.alarms].sort((first, second) => first.time.localeCompare(second.time));
  return (
    <>
      <SectionHeader title="Alarms" detail={`${alarms.length} of ${maxAlarms}`} />
      <ListCard>
        {alarms.map((alarm) => (
          <AlarmListRow
            key={alarm.id}
            device={device}
            alarm={alarm}
            canEdit={canEdit}
            isOverLimit={settings.alarms.indexOf(alarm) >= maxAlarms}
          />
        ))}
        {alarms.length === 0 && (
          <ListRow
            leading={<IconTile icon={AlarmClock} tone="primary" />}
            title={canEdit ? 'Add an alarm' : 'No alarms yet'}
            onPress={canEdit ? () => router.push(`/devices/${device.id}/alarms/new`) : undefined}
          />
        )}
      </ListCard>
      <LimitNote pluralNoun="alarms" itemCount={alarms.length} maxCount={maxAlarms} />
    </>
  );
}

interface AlarmListRowProps extends DeviceSummaryProps {
  alarm: Alarm;
  canEdit: boolean;
  isOverLimit: boolean;
}

function AlarmListRow({ device, alarm, canEdit, isOverLimit }: AlarmListRowProps): ReactNode {
  const localeSettings = useLocaleSettings();
  const time = useDateFormatter().formatTimeOfDay(alarm.time);
  const details = [isOverLimit && 'Not on the watch', alarm.label, formatWeekdays(alarm.days, localeSettings)]
    .filter(Boolean)
    .join(' · ');
  const texts = (
    <>
      <Text variant="headline" color={alarm.enabled && !isOverLimit ? 'text' : 'textMuted'} style={styles.time}>
        {time}
      </Text>
      <Text variant="label" color="textMuted">
        {details}
      </Text>
    </>
  );

  return (
    <View style={styles.row}>
      {canEdit ? (
        <Touchable
          label={`${time}, ${details}`}
          onPress={() => router.push(`/devices/${device.id}/alarms/${alarm.id}`)}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      ) : (
        <View accessible style={styles.texts}>
          {texts}
        </View>
      )}
      <EnabledToggle
        label={`Alarm at ${time}`}
        itemKey={{ deviceId: device.id, listName: 'alarms', itemId: alarm.id }}
        isEnabled={alarm.enabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, paddingVertical: spacing.medium },
  time: { fontSize: 30, lineHeight: 38 },
});
