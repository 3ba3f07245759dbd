import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { playSelectionHaptic } from '../../design/haptics';
import { useToday } from '../../formatting/use-today';
import { usePlatformServices } from '../../platform/platform-services';
import type { DeviceProps } from '../devices/device-route';
import { listHistoryDates } from './history-dates';
import { HistoryMap } from './history-map';
import { HistoryWithoutMap } from './history-without-map';
import { useHistoryDay } from './use-history-day';

function selectDate(date: string): void {
  playSelectionHaptic();
  router.setParams({ date });
}

/** Shows the retained day that the `date` search parameter names, or else today. */
export function HistoryScreen({ device, header }: DeviceProps & { header: ReactNode }): ReactNode {
  const { map } = usePlatformServices();
  const { date: requestedDate } = useLocalSearchParams<{ date?: string }>();
  const today = useToday(device.timeZone);
  const day = useHistoryDay(device, listHistoryDates(today).find((date) => date === requestedDate) ?? today);
  const props = { device, day, today, header, onDateChange: selectDate };

  if (!map || !device.lastLocation) return <HistoryWithoutMap {...props} />;
  return <HistoryMap {...props} lastLocation={device.lastLocation} />;
}
