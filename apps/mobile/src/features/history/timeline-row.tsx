import type { TimelineSegment } from '@family-safety/contract/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { IconTile } from '../../design/icon-tile';
import { ScrollTarget } from '../../design/scroll-target';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useTextSpace } from '../../design/use-text-space';
import type { SegmentDescription } from './describe-segment';
import { getSegmentAppearance } from './segment-appearance';

const TILE_SIZE = 40;
const ROW_PADDING = 8;
const CONNECTOR_WIDTH = 2;

interface TimelineRowProps {
  segment: TimelineSegment;
  previousSegment: TimelineSegment | undefined;
  nextSegment: TimelineSegment | undefined;
  description: SegmentDescription;
  isHighlighted: boolean;
  isExpanded: boolean;
  onPress: () => void;
  /** The actions that an expanded row shows. */
  children: ReactNode;
}

export function TimelineRow({
  segment,
  previousSegment,
  nextSegment,
  description: { title, detail, period },
  isHighlighted,
  isExpanded,
  onPress,
  children,
}: TimelineRowProps): ReactNode {
  const { isNarrow } = useTextSpace();
  const { colors } = useTheme();
  return (
    <View style={[styles.row, isHighlighted && { backgroundColor: colors.background }]}>
      <Touchable
        label={`${title}, ${detail}, ${period}`}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.rail}>
          <Connector from={previousSegment} to={segment} style={styles.upperConnector} />
          <IconTile {...getSegmentAppearance(segment)} />
          {!isExpanded && <Connector from={segment} to={nextSegment} style={styles.lowerConnector} />}
        </View>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Text variant="label" color="textMuted">
              {period}
            </Text>
          </View>
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
      {isExpanded && <ScrollTarget style={[styles.actions, !isNarrow && styles.indented]}>{children}</ScrollTarget>}
    </View>
  );
}

interface ConnectorProps {
  from: TimelineSegment | undefined;
  to: TimelineSegment | undefined;
  style: StyleProp<ViewStyle>;
}

/** The line between the icons of two rows. It is dotted next to a gap, and blank at the ends of the timeline. */
function Connector({ from, to, style }: ConnectorProps): ReactNode {
  const { colors } = useTheme();
  if (!from || !to) return <View style={style} />;
  if (from.kind !== 'gap' && to.kind !== 'gap') return <View style={[style, { backgroundColor: colors.border }]} />;
  return (
    <View style={style}>
      <Svg width={CONNECTOR_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={1}
          y2="100%"
          stroke={colors.textMuted}
          strokeWidth={CONNECTOR_WIDTH}
          strokeDasharray="2 2"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.small, paddingHorizontal: spacing.small, borderRadius: radius.control },
  target: { flexDirection: 'row', gap: spacing.medium },
  rail: { alignItems: 'center' },
  upperConnector: { width: CONNECTOR_WIDTH, height: ROW_PADDING },
  lowerConnector: { width: CONNECTOR_WIDTH, flexGrow: 1, minHeight: ROW_PADDING },
  texts: { flex: 1, paddingVertical: ROW_PADDING - 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.small },
  title: { flexGrow: 1, maxWidth: '100%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
  },
  indented: { paddingLeft: TILE_SIZE + spacing.medium },
});
