import { MAX_WAVEFORM_LEVEL } from '@family-safety/contract/chat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../design/tokens';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;
const UNPLAYED_OPACITY = 0.45;

interface WaveformProps {
  /** From 0 to `MAX_WAVEFORM_LEVEL`. */
  levels: number[];
  color: string;
  /** The fraction of the bars that is drawn at full opacity. */
  progress: number;
}

export function Waveform({ levels, color, progress }: WaveformProps): ReactNode {
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, barIndex) => {
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / MAX_WAVEFORM_LEVEL;
        const opacity = barIndex < progress * levels.length ? 1 : UNPLAYED_OPACITY;
        return <View key={barIndex} style={[styles.bar, { height, opacity, backgroundColor: color }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexShrink: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { flexShrink: 1, width: 3, borderRadius: radius.pill },
});
