import { findNextAlarm } from '@family-safety/contract/alarms';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import type { DateFormatter } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { formatUpcomingTime } from '../watch-settings/format-upcoming-time';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';

function summarizeAlarms(settings: WatchSettings, maxAlarms: number, now: Date, formatter: DateFormatter): string {
  const occurrence = findNextAlarm({ ...settings, alarms: settings.alarms.slice(0, maxAlarms) }, now);
  if (occurrence) return `Next alarm ${formatUpcomingTime(occurrence.ringsAt, now, formatter)}`;
  return settings.alarms.length === 0 ? 'No alarms yet' : 'All alarms are off';
}

/** The row of a child's page that leads to the alarms and quiet hours. */
export function AlarmsRow({ device }: DeviceSummaryProps): ReactNode {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  const formatter = useDateFormatter(device.timeZone);
  const now = useNow();
  return (
    <ListRow
      leading={<IconTile icon={AlarmClock} tone="sleep" />}
      title="Alarms & quiet hours"
      subtitle={
        settings
          ? summarizeAlarms(settings, getCapabilities(device).maxAlarms, now, formatter)
          : 'For waking up and for lessons'
      }
      onPress={() => router.push(`/devices/${device.id}/alarms`)}
    />
  );
}
