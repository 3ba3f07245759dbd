import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { ReactNode } from 'react';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceProps } from '../devices/device-route';
import { describeGoalDays, formatMinutes } from './health-descriptions';
import { calculateAverage, calculateSleepMin, type DayTotals } from './health-week';
import { MetricCard } from './metric-card';
import { buildSleepSegments, describeSleep, SleepLegend } from './sleep-stages';
import { StepGoalChip } from './step-goal-chip';
import { WeekChart } from './week-chart';

interface WeekProps {
  week: DayTotals[];
  onSelectDate: (date: string) => void;
}

export function WeekView({ device, ...weekProps }: DeviceProps & WeekProps): ReactNode {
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

function WeekSteps({ device, week, onSelectDate }: DeviceProps & WeekProps): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  const bars = week.map(({ date, steps }) => ({
    date,
    stack: [{ value: steps, color: (steps ?? 0) >= device.stepGoal ? colors.chartSteps : colors.chartStepsBelowGoal }],
    description: steps === null ? null : `${formatNumber(steps)} steps`,
  }));
  const goalLine = { value: device.stepGoal, color: colors.textMuted };
  return (
    <MetricCard
      metric="steps"
      title="Steps a day"
      value={calculateAverage(week.map((day) => day.steps))}
      action={<StepGoalChip device={device} />}
    >
      <WeekChart bars={bars} height={132} goalLine={goalLine} onSelectDate={onSelectDate} />
      <Text variant="label" color="textMuted">
        {describeGoalDays(week, device.stepGoal)}
      </Text>
    </MetricCard>
  );
}

function WeekSleep({ week, onSelectDate }: WeekProps): ReactNode {
  const { colors } = useTheme();
  const bars = week.map((day) => ({
    date: day.date,
    stack: buildSleepSegments(day, colors),
    description: describeSleep(day),
  }));
  return (
    <MetricCard metric="sleep" title="Sleep a night" value={calculateAverage(week.map(calculateSleepMin))}>
      <WeekChart bars={bars} height={96} onSelectDate={onSelectDate} />
      <SleepLegend />
    </MetricCard>
  );
}

function WeekExercise({ week, onSelectDate }: WeekProps): ReactNode {
  const { colors } = useTheme();
  const bars = week.map(({ date, exerciseMin }) => ({
    date,
    stack: [{ value: exerciseMin, color: colors.chartExercise }],
    description: exerciseMin === null ? null : `${formatMinutes(exerciseMin)} of exercise`,
  }));
  return (
    <MetricCard metric="exercise" title="Exercise a day" value={calculateAverage(week.map((day) => day.exerciseMin))}>
      <WeekChart bars={bars} height={96} onSelectDate={onSelectDate} />
    </MetricCard>
  );
}
