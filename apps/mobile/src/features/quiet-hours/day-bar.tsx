import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { useLocaleSettings } from '../../formatting/use-locale-settings';
import { MINUTES_PER_DAY, type QuietSpan } from './quiet-spans';

const AXIS_LABELS_24_HOUR = ['0', '6', '12', '18', '24'];
const AXIS_LABELS_12_HOUR = ['12', '6 am', 'Noon', '6 pm', '12'];

interface DayBarProps {
  spans: QuietSpan[];
  /** Marks the current time, in minutes after midnight. */
  currentMin?: number;
}

function convertToPercentage(minuteCount: number): DimensionValue {
  return `${(100 * minuteCount) / MINUTES_PER_DAY}%`;
}

/** The quiet parts of one day. It is hidden from screen readers, because the text around it has the same times. */
export function DayBar({ spans, currentMin }: DayBarProps): ReactNode {
  const { colors } = useTheme();
  const axisLabels = useLocaleSettings().uses24HourClock ? AXIS_LABELS_24_HOUR : AXIS_LABELS_12_HOUR;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        {spans.map(({ startMin, endMin }) => (
          <View
            key={startMin}
            style={[
              styles.span,
              {
                left: convertToPercentage(startMin),
                width: convertToPercentage(endMin - startMin),
                backgroundColor: colors.sleep,
              },
            ]}
          />
        ))}
      </View>
      {currentMin !== undefined && (
        <View
          style={[
            styles.marker,
            { left: convertToPercentage(currentMin), backgroundColor: colors.text, borderColor: colors.surface },
          ]}
        />
      )}
      <View style={styles.axis}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
            style={[
              styles.label,
              index === 0 && styles.firstLabel,
              index === axisLabels.length - 1 && styles.lastLabel,
            ]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.tiny },
  track: { height: 14, borderRadius: radius.pill, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 2 },
  marker: {
    position: 'absolute',
    top: -5,
    width: 6,
    height: 24,
    marginLeft: -3,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  axis: { flexDirection: 'row' },
  label: { flex: 2, textAlign: 'center' },
  firstLabel: { flex: 1, textAlign: 'left' },
  lastLabel: { flex: 1, textAlign: 'right' },
});
