import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { IconTile } from '../../design/icon-tile';
import { Text } from '../../design/text';
import type { Tone } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useNumberFormatter } from '../../formatting/use-number-formatter';
import { formatMinutes } from './health-descriptions';

type Metric = 'steps' | 'sleep' | 'exercise';

const METRIC_ICONS: Record<Metric, { icon: LucideIcon; tone: Tone }> = {
  steps: { icon: Footprints, tone: 'success' },
  sleep: { icon: Moon, tone: 'sleep' },
  exercise: { icon: Flame, tone: 'danger' },
};

interface MetricCardProps {
  metric: Metric;
  title: string;
  /** Steps or minutes. Null shows "No data" in place of `children`. */
  value: number | null;
  action?: ReactNode;
  children: ReactNode;
}

export function MetricCard({ metric, title, value, action, children }: MetricCardProps): ReactNode {
  const formatNumber = useNumberFormatter();
  const formatValue = metric === 'steps' ? formatNumber : formatMinutes;
  const valueText = value === null ? 'No data' : formatValue(value);
  return (
    <Card>
      <View style={styles.header}>
        <View accessible role="heading" aria-label={`${title}, ${valueText}`} style={styles.heading}>
          <IconTile {...METRIC_ICONS[metric]} />
          <View style={styles.texts}>
            <Text variant="label" color="textMuted">
              {title}
            </Text>
            <Text variant="headline" color={value === null ? 'textMuted' : 'text'}>
              {valueText}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {value !== null && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  heading: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flexShrink: 1 },
});
