import { MAX_QUIET_BLOCKS_PER_DEVICE, type QuietBlock } from '@family-safety/contract/quiet-hours';
import { convertToWeekTime, getWallClockTime } from '@family-safety/contract/wall-clock';
import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ListCard } from '../../design/list-card';
import { ListRow } from '../../design/list-row';
import { SectionHeader } from '../../design/section-header';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { useNow } from '../../formatting/use-now';
import { formatWeekday, formatWeekdays, listWeekdays } from '../../formatting/weekdays';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { useHasPermission } from '../family/use-has-permission';
import { EnabledToggle } from '../watch-settings/enabled-toggle';
import { LimitNote } from '../watch-settings/list-notes';
import type { SettingsProps } from '../watch-settings/settings-loader';
import { DayBar } from './day-bar';
import { QuietHoursNote } from './quiet-hours-note';
import { convertToMinutes, listQuietSpans } from './quiet-spans';

export function QuietHoursSection({ device, settings }: SettingsProps): ReactNode {
  const canEdit = useHasPermission('manage_watch_settings');
  const blocks = [...settings.quietBlocks].sort((first, second) => first.start.localeCompare(second.start));
  return (
    <>
      <SectionHeader title="Quiet hours" detail={`${blocks.length} of ${MAX_QUIET_BLOCKS_PER_DEVICE}`} />
      <ListCard>
        {blocks.length > 0 ? (
          <UpcomingQuietDay settings={settings} />
        ) : (
          <ListRow
            leading={<IconTile icon={Moon} tone="sleep" />}
            title={canEdit ? 'Add a quiet time' : 'No quiet hours yet'}
            onPress={canEdit ? () => router.push(`/devices/${device.id}/quiet-hours/new`) : undefined}
          />
        )}
        {blocks.map((block) => (
          <QuietBlockRow key={block.id} device={device} block={block} canEdit={canEdit} />
        ))}
      </ListCard>
      <LimitNote pluralNoun="quiet times" itemCount={blocks.length} maxCount={MAX_QUIET_BLOCKS_PER_DEVICE} />
      <QuietHoursNote device={device} />
    </>
  );
}

/** The day bar of the child's today or, if that has no quiet hours, of the next day that has any. */
function UpcomingQuietDay({ settings: { quietBlocks, timeZone } }: { settings: WatchSettings }): ReactNode {
  const { languageTag } = useLocaleSettings();
  const { weekday: currentWeekday, timeOfDay } = convertToWeekTime(getWallClockTime(useNow(), timeZone));
  const weekday =
    listWeekdays(currentWeekday).find((day) => listQuietSpans(quietBlocks, day).length > 0) ?? currentWeekday;
  const isToday = weekday === currentWeekday;
  return (
    <View style={styles.day}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {isToday ? 'Today' : `Next on ${formatWeekday(weekday, languageTag, 'long')}`}
      </Text>
      <DayBar
        spans={listQuietSpans(quietBlocks, weekday)}
        currentMin={isToday ? convertToMinutes(timeOfDay) : undefined}
      />
    </View>
  );
}

function QuietBlockRow({
  device,
  block,
  canEdit,
}: DeviceSummaryProps & { block: QuietBlock; canEdit: boolean }): ReactNode {
  const { formatTimeOfDay } = useDateFormatter();
  const hours = `${formatTimeOfDay(block.start)} – ${formatTimeOfDay(block.end)}`;
  const days = formatWeekdays(block.days, useLocaleSettings());
  return (
    <ListRow
      leading={<IconTile icon={Moon} tone={block.enabled ? 'sleep' : 'neutral'} />}
      title={hours}
      titleColor={block.enabled ? 'text' : 'textMuted'}
      subtitle={block.end < block.start ? `${days} · overnight` : days}
      trailing={null}
      control={
        <EnabledToggle
          label={`Quiet time ${hours}`}
          itemKey={{ deviceId: device.id, listName: 'quietBlocks', itemId: block.id }}
          isEnabled={block.enabled}
        />
      }
      onPress={canEdit ? () => router.push(`/devices/${device.id}/quiet-hours/${block.id}`) : undefined}
    />
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.small, paddingVertical: spacing.medium } });
