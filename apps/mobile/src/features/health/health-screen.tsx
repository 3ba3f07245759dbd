import type { HealthDay } from '@family-safety/contract/health';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactNode } from 'react';
import { ChipRow } from '../../design/chip';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconButton } from '../../design/icon-button';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { ScrollScreen } from '../../design/screen';
import { StatusLine } from '../../design/status-line';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { DeviceSummaryRoute } from '../devices/device-route';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { SettingsSyncBanner } from '../watch-settings/settings-sync-banner';
import { useGetWatchSettingsQuery } from '../watch-settings/watch-settings.api';
import { DayView } from './day-view';
import { HealthFallback } from './health-fallback';
import { getDayTotals, hasKnownTotal, listWeekTotals } from './health-week';
import { useListHealthDaysQuery, useListRecentHealthDaysQuery } from './health.api';
import { PeriodSelector } from './period-selector';
import { StepGoalChip } from './step-goal-chip';
import { useHealthPeriod, type HealthPeriod } from './use-health-period';
import { WeekView } from './week-view';

interface PeriodProps extends DeviceSummaryProps {
  period: HealthPeriod;
}

export function HealthScreen(): ReactNode {
  return <DeviceSummaryRoute screen={HealthOverview} />;
}

function HealthOverview({ device }: DeviceSummaryProps): ReactNode {
  const period = useHealthPeriod(device);
  const currentWeekQuery = useListRecentHealthDaysQuery(device.id);
  const earlierWeekQuery = useListHealthDaysQuery(
    { deviceId: device.id, range: period.weekRange },
    { skip: period.isCurrentWeek },
  );
  const query = period.isCurrentWeek ? currentWeekQuery : earlierWeekQuery;
  const days = query.currentData;
  const { currentData: settings } = useGetWatchSettingsQuery(device.id);
  // `syncState` covers every setting, so it concerns this screen only after a change of the goal.
  const [initialStepGoal] = useState(device.stepGoal);
  const isGoalUnsynced = device.stepGoal !== initialStepGoal && settings?.syncState !== 'synced';

  return (
    <ScrollScreen header={<HealthHeader device={device} period={period} />} onRefresh={query.refetch}>
      {days ? (
        <>
          <StaleDataBanner query={query} />
          {isGoalUnsynced && <SettingsSyncBanner device={device} />}
          <PeriodCards device={device} period={period} days={days} />
          {!getCapabilities(device).hasSleepAndExercise && (
            <StatusLine icon={Info} tone="neutral" text="This watch doesn't measure sleep or exercise" isCentered />
          )}
          {period.includesToday && <LastReportLine days={days} timeZone={device.timeZone} />}
          <TimeZoneNote device={device} />
        </>
      ) : (
        <HealthFallback query={query} unit={period.unit} />
      )}
    </ScrollScreen>
  );
}

function HealthHeader({ device, period }: PeriodProps): ReactNode {
  const todayButton = <IconButton label="Go to today" icon={CalendarCheck} onPress={period.selectToday} />;
  return (
    <>
      <StackHeader title={`${device.childName}'s health`} action={!period.includesToday && todayButton} />
      <PeriodSelector period={period} timeZone={device.timeZone} />
    </>
  );
}

function PeriodCards({ device, period, days }: PeriodProps & { days: HealthDay[] }): ReactNode {
  const day = getDayTotals(days, period.date);
  const week = listWeekTotals(days, period.weekRange);
  if (period.unit === 'day' && hasKnownTotal(day)) {
    return <DayView device={device} day={day} isToday={period.includesToday} />;
  }
  if (period.unit === 'week' && week.some(hasKnownTotal)) {
    return <WeekView device={device} week={week} today={period.today} onSelectDate={period.selectDay} />;
  }
  const metricNames = getCapabilities(device).hasSleepAndExercise ? 'Steps, exercise and sleep' : 'Steps';
  return (
    <EmptyState
      illustration={<IconIllustration icon={Footprints} tone="success" />}
      title={period.includesToday ? 'Nothing recorded yet' : `No data for this ${period.unit}`}
      message={
        period.includesToday
          ? `${metricNames} appear here as ${device.childName} wears the watch.`
          : "The watch didn't report anything. It may have been switched off or not worn."
      }
    >
      <ChipRow isCentered>
        <StepGoalChip device={device} />
      </ChipRow>
    </EmptyState>
  );
}

function LastReportLine({ days, timeZone }: { days: HealthDay[]; timeZone: string }): ReactNode {
  const { formatMoment } = useDateFormatter(timeZone);
  const now = useNow();
  const newestDay = days.at(-1);
  if (!newestDay) return null;
  return (
    <StatusLine icon={Watch} tone="neutral" text={`Updated ${formatMoment(newestDay.updatedAt, now)}`} isCentered />
  );
}
