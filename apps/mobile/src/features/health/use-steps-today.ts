import { useToday } from '../../formatting/use-today';
import type { DeviceSummary } from '../devices/device-summary';
import { useListRecentHealthDaysQuery } from './health.api';

/** Null if the watch has reported no steps for its current date, and undefined until the query has data. */
export function useStepsToday({ id, timeZone }: DeviceSummary): number | null | undefined {
  const { currentData: days } = useListRecentHealthDaysQuery(id);
  const today = useToday(timeZone);
  if (!days) return undefined;
  return days.find((day) => day.date === today)?.steps ?? null;
}
