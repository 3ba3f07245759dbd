import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { ReactNode } from 'react';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { DayRing, ProgressRing } from './day-ring';
import { calculateSleepMin, RECOMMENDED_EXERCISE_MIN, type DayTotals } from './health-week';
import { MetricCard } from './metric-card';
import { buildSleepSegments, SleepStageRows } from './sleep-stages';
import { StepGoalChip } from './step-goal-chip';

interface DayViewProps extends DeviceSummaryProps {
  day: DayTotals;
  isToday: boolean;
}

export function DayView({ device, day, isToday }: DayViewProps): ReactNode {
  const { colors } = useTheme();
  const { hasSleepAndExercise } = getCapabilities(device);
  const sleepMin = calculateSleepMin(day);
  return (
    <>
      <MetricCard metric="steps" title="Steps" value={day.steps} action={<StepGoalChip device={device} />}>
        {day.steps !== null && <StepProgress steps={day.steps} stepGoal={device.stepGoal} isToday={isToday} />}
      </MetricCard>
      {(hasSleepAndExercise || sleepMin !== null) && (
        <MetricCard metric="sleep" title={isToday ? 'Sleep last night' : 'Sleep'} value={sleepMin}>
          <DayRing segments={buildSleepSegments(day, colors)}>
            <SleepStageRows day={day} />
          </DayRing>
        </MetricCard>
      )}
      {(hasSleepAndExercise || day.exerciseMin !== null) && (
        <MetricCard metric="exercise" title="Exercise" value={day.exerciseMin}>
          {day.exerciseMin !== null && <ExerciseProgress exerciseMin={day.exerciseMin} isToday={isToday} />}
        </MetricCard>
      )}
    </>
  );
}

function StepProgress({ steps, stepGoal, isToday }: { steps: number; stepGoal: number; isToday: boolean }): ReactNode {
  const { colors } = useTheme();
  const formatNumber = useNumberFormatter();
  const remainderText = `${formatNumber(stepGoal - steps)} ${isToday ? 'to go' : 'short of the goal'}`;
  return (
    <ProgressRing value={steps} target={stepGoal} color={colors.chartSteps}>
      <Text variant="bodyStrong">{steps >= stepGoal ? 'Goal reached' : remainderText}</Text>
      <Text variant="label" color="textMuted">
        {`${formatNumber(steps)} of ${formatNumber(stepGoal)} steps`}
      </Text>
    </ProgressRing>
  );
}

function ExerciseProgress({ exerciseMin, isToday }: { exerciseMin: number; isToday: boolean }): ReactNode {
  const { colors } = useTheme();
  const remainingMin = RECOMMENDED_EXERCISE_MIN - exerciseMin;
  const remainderText = `${remainingMin} min ${isToday ? 'to go' : 'short of an hour'}`;
  return (
    <ProgressRing value={exerciseMin} target={RECOMMENDED_EXERCISE_MIN} color={colors.chartExercise}>
      <Text variant="bodyStrong">{remainingMin > 0 ? remainderText : 'An active day'}</Text>
      <Text variant="label" color="textMuted">
        An hour a day is recommended for children
      </Text>
    </ProgressRing>
  );
}
