import { DAYS_PER_WEEK, type HealthRange } from '@family-safety/contract/health';
import { useState } from 'react';
import { addCalendarDays } from '../../formatting/date-formatter';
import { useToday } from '../../formatting/use-today';
import type { DeviceSummary } from '../devices/device-summary';
import { getWeekRange } from './health-week';

export type PeriodUnit = 'day' | 'week';

export interface HealthPeriod {
  unit: PeriodUnit;
  today: string;
  date: string;
  /** The week that contains `date`. */
  weekRange: HealthRange;
  isCurrentWeek: boolean;
  includesToday: boolean;
  selectUnit: (unit: PeriodUnit) => void;
  selectDay: (date: string) => void;
  selectToday: () => void;
  /** Moves by `periodCount` days or weeks. */
  movePeriod: (periodCount: number) => void;
}

/** The day or week on screen, in the watch's time zone. */
export function useHealthPeriod({ timeZone }: DeviceSummary): HealthPeriod {
  const today = useToday(timeZone);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null selects `today`, also after midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const date = pastDate ?? today;
  const weekRange = getWeekRange(date, today);
  const isCurrentWeek = weekRange.to === today;

  function selectDate(newDate: string): void {
    setPastDate(newDate < today ? newDate : null);
  }

  return {
    unit,
    today,
    date,
    weekRange,
    isCurrentWeek,
    includesToday: unit === 'day' ? date === today : isCurrentWeek,
    selectUnit: setUnit,
    selectDay(newDate) {
      selectDate(newDate);
      setUnit('day');
    },
    selectToday: () => selectDate(today),
    movePeriod: (periodCount) => selectDate(addCalendarDays(date, periodCount * (unit === 'day' ? 1 : DAYS_PER_WEEK))),
  };
}
