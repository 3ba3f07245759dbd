import { findQuietEnd, isQuietInstant } from '@family-safety/contract/quiet-hours';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { Chip } from '../../design/chip';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { formatUpcomingTime } from '../watch-settings/format-upcoming-time';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';

/** Shows nothing outside quiet hours. */
export function QuietChip({ device }: DeviceSummaryProps): ReactNode {
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  const formatter = useDateFormatter(device.timeZone);
  const now = useNow();
  if (!settings || !isQuietInstant(settings, now)) return null;

  const endsAt = findQuietEnd(settings, now);
  const text = endsAt ? `Quiet until ${formatUpcomingTime(endsAt, now, formatter)}` : 'Always quiet';
  return <Chip tone="sleep" icon={Moon} text={text} />;
}
