import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { ReactNode } from 'react';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { abbreviateSteps, describeTargetDays, formatMinutes } from './health-descriptions';
import {
  calculateAverage,
  calculateDailyAverage,
  calculateSleepMin,
  RECOMMENDED_EXERCISE_MIN,
  type ActivityField,
  type DayTotals,
} from './health-week';
import { MetricCard } from './metric-card';
import { buildSleepSegments, describeSleepStages, SleepLegend } from './sleep-stages';
import { StepGoalChip } from './step-goal-chip';
import { WeekChart } from './week-chart';

interface WeekProps {
  week: DayTotals[];
  today: string;
  onSelectDate: (date: string) => void;
}

export function WeekView({ device, ...weekProps }: DeviceSummaryProps & WeekProps): ReactNode {
  const { week } = weekProps;
  // A week can hold the sleep and exercise totals of the child's previous watch.
  const { hasSleepAndExercise } = getCapabilities(device);
  const hasSleep = hasSleepAndExercise || week.some((day) => calculateSleepMin(day) !== null);
  const hasExercise = hasSleepAndExercise || week.some((day) => day.exerciseMin !== null);
  return (
    <>
      <WeekSteps device={device} {...weekProps} />
      {hasSleep && <WeekSleep {...weekProps} />}
      {hasExercise && <WeekExercise {...weekProps} />}
    </>
  );
}

/** The daily average or, until the first day has ended, today's total. */
function summarizeActivity(
  name: string,
  week: DayTotals[],
  field: ActivityField,
  today: string,
): { title: string; value: number | null } {
  const average = calculateDailyAverage(week, field, today);
  const todayTotal = week.find((day) => day.date === today)?.[field] ?? null;
  return average === null && todayTotal !== null
    ? { title: `${name} today`, value: todayTotal }
    : { title: `${name} a day`, value: average };
}

function WeekSteps({ device, week, today, onSelectDate }: DeviceSummaryProps & WeekProps): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  const bars = week.map(({ date, steps }) => ({
    date,
    stack: [{ value: steps, color: (steps ?? 0) >= device.stepGoal ? colors.chartSteps : colors.chartStepsBelowGoal }],
    texts:
      steps === null
        ? null
        : { total: abbreviateSteps(steps, formatNumber), description: `${formatNumber(steps)} steps` },
  }));
  const goalLine = { value: device.stepGoal, color: colors.textMuted };
  const goalDays = describeTargetDays(week, { field: 'steps', target: device.stepGoal }, today);
  return (
    <MetricCard
      metric="steps"
      {...summarizeActivity('Steps', week, 'steps', today)}
      action={<StepGoalChip device={device} />}
    >
      <WeekChart bars={bars} height={120} goalLine={goalLine} today={today} onSelectDate={onSelectDate} />
      {goalDays !== null && <Text variant="label" color="textMuted">{`Goal reached on ${goalDays}`}</Text>}
    </MetricCard>
  );
}

function WeekSleep({ week, today, onSelectDate }: WeekProps): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  const bars = week.map((day) => {
    const sleepMin = calculateSleepMin(day);
    const bar = { date: day.date, stack: buildSleepSegments(day, colors) };
    if (sleepMin === null) return { ...bar, texts: null };
    const total = `${formatNumber(Number((sleepMin / 60).toFixed(1)))}h`;
    return {
      ...bar,
      texts: { total, description: `${formatMinutes(sleepMin)} of sleep. ${describeSleepStages(day)}` },
    };
  });
  return (
    <MetricCard metric="sleep" title="Sleep a night" value={calculateAverage(week.map(calculateSleepMin))}>
      <WeekChart bars={bars} height={88} today={today} onSelectDate={onSelectDate} />
      <SleepLegend />
    </MetricCard>
  );
}

function WeekExercise({ week, today, onSelectDate }: WeekProps): ReactNode {
  const { colors } = useTheme();
  const bars = week.map(({ date, exerciseMin }) => ({
    date,
    stack: [{ value: exerciseMin, color: colors.chartExercise }],
    texts:
      exerciseMin === null
        ? null
        : { total: `${exerciseMin}m`, description: `${formatMinutes(exerciseMin)} of exercise` },
  }));
  const goalLine = { value: RECOMMENDED_EXERCISE_MIN, color: colors.textMuted };
  const activeDays = describeTargetDays(week, { field: 'exerciseMin', target: RECOMMENDED_EXERCISE_MIN }, today);
  return (
    <MetricCard metric="exercise" {...summarizeActivity('Exercise', week, 'exerciseMin', today)}>
      <WeekChart bars={bars} height={88} goalLine={goalLine} today={today} onSelectDate={onSelectDate} />
      {activeDays !== null && <Text variant="label" color="textMuted">{`An hour or more on ${activeDays}`}</Text>}
    </MetricCard>
  );
}
