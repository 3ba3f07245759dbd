import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import type { DeviceProps } from '../devices/device-route';
import { DateStrip, type DateSelection } from './date-strip';
import { formatDayTitle, summarizeDay } from './describe-day';
import type { HistoryDay } from './use-history-day';

export interface DayHeaderProps extends DeviceProps, Omit<DateSelection, 'date'> {
  day: HistoryDay;
}

/** The date strip, "Mai's Monday · 3 places · 0.6 km", and a banner while the day may be out of date. */
export function DayHeader({ device, day, today, onDateChange }: DayHeaderProps): ReactNode {
  const formatter = useDateFormatter(device.timeZone);
  return (
    <>
      <DateStrip date={day.date} today={today} onDateChange={onDateChange} />
      <View style={styles.heading}>
        <Text role="heading" variant="title" style={styles.title}>
          {formatDayTitle(device.childName, { date: day.date, today }, formatter)}
        </Text>
        <Text variant="label" color="textMuted">
          {summarizeDay(day.segments)}
        </Text>
      </View>
      {day.isLoaded && <StaleDataBanner query={day.query} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.medium },
  title: { flexGrow: 1, maxWidth: '100%' },
});
