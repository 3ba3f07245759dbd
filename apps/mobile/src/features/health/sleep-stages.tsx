import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing, type Colors } from '../../design/tokens';
import type { ChartSegment } from './chart-options';
import { formatMinutes } from './health-descriptions';
import type { DayTotals } from './health-week';

const SLEEP_STAGES = [
  { name: 'Deep', field: 'sleepDeepMin', colorName: 'chartSleepDeep' },
  { name: 'Light', field: 'sleepLightMin', colorName: 'chartSleepLight' },
  { name: 'Awake', field: 'awakeMin', colorName: 'chartAwake' },
] as const;

type SleepStage = (typeof SLEEP_STAGES)[number];

function formatStageDuration(day: DayTotals, { field }: SleepStage): string {
  const minuteCount = day[field];
  return minuteCount === null ? 'No data' : formatMinutes(minuteCount);
}

export function buildSleepSegments(day: DayTotals, colors: Colors): ChartSegment[] {
  return SLEEP_STAGES.map(({ field, colorName }) => ({ value: day[field], color: colors[colorName] }));
}

export function describeSleepStages(day: DayTotals): string {
  return SLEEP_STAGES.map((stage) => `${stage.name} ${formatStageDuration(day, stage)}`).join(', ');
}

function StageName({ stage }: { stage: SleepStage }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.stageName}>
      <View style={[styles.swatch, { backgroundColor: colors[stage.colorName] }]} />
      <Text variant="label" color="textMuted">
        {stage.name}
      </Text>
    </View>
  );
}

export function SleepLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {SLEEP_STAGES.map((stage) => (
        <StageName key={stage.name} stage={stage} />
      ))}
    </View>
  );
}

export function SleepStageRows({ day }: { day: DayTotals }): ReactNode {
  return SLEEP_STAGES.map((stage) => (
    <View key={stage.name} accessible style={styles.stageRow}>
      <StageName stage={stage} />
      <Text variant="labelStrong">{formatStageDuration(day, stage)}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.large },
  stageRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: 2 },
  stageName: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
