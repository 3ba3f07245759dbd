import type { RewardEntry } from '@family-safety/contract/rewards';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../design/icon-tile';
import { ListRow } from '../../design/list-row';
import { Text } from '../../design/text';
import { addCalendarDays } from '../../formatting/date-formatter';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { useToday } from '../../formatting/use-today';
import { useFormatMember } from '../family/use-format-member';

/** "today", "yesterday", "Sun 10 Jan", or "28 Dec 2026" for another year. */
function useEntryDayText(createdAt: string, timeZone: string): string {
  const { getCalendarDate, formatCalendarDate } = useDateFormatter(timeZone);
  const today = useToday(timeZone);
  const date = getCalendarDate(createdAt);
  if (date === today) return 'today';
  if (date === addCalendarDays(today, -1)) return 'yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, {
    day: 'numeric',
    month: 'short',
    ...(isThisYear ? { weekday: 'short' } : { year: 'numeric' }),
  });
}

export function RewardEntryRow({ entry, timeZone }: { entry: RewardEntry; timeZone: string }): ReactNode {
  const formatNumber = useNumberFormatter();
  const formatMember = useFormatMember();
  const dayText = useEntryDayText(entry.createdAt, timeZone);

  return (
    <View accessible>
      {entry.points > 0 ? (
        <ListRow
          leading={<IconTile icon={Star} tone="warning" />}
          title={entry.note ?? 'Points sent'}
          subtitle={`From ${formatMember(entry.fromUserId)} · ${dayText}`}
          trailing={<Text variant="bodyStrong" color="success" maxFontSizeMultiplier={1.4}>{`+${entry.points}`}</Text>}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={Gift} tone="sleep" />}
          title={entry.note ?? 'A treat'}
          subtitle={`Redeemed · ${dayText}`}
          trailing={<Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>{`−${formatNumber(-entry.points)}`}</Text>}
        />
      )}
    </View>
  );
}
