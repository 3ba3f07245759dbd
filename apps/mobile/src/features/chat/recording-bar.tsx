import { MAX_WAVEFORM_LEVEL } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { usePulse } from '../../design/use-pulse';
import { formatTimer } from '../../formatting/durations';
import type { RecordingProgress } from './record-clip';
import { Waveform } from './waveform';

const VISIBLE_LEVEL_COUNT = 28;

interface RecordingBarProps {
  progress: RecordingProgress;
  isCanceling: boolean;
}

/** Covers the message field, which stays mounted so that the keyboard does not close during a press. */
export function RecordingBar({ progress: { durationMs, levels }, isCanceling }: RecordingBarProps): ReactNode {
  const { colors, tones } = useTheme();
  const { backgroundColor, color } = isCanceling ? tones.danger : tones.primary;
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.7 * pulse.get() }));
  const latestLevels = Array.from(
    { length: VISIBLE_LEVEL_COUNT },
    (_, barIndex) => (levels.at(barIndex - VISIBLE_LEVEL_COUNT) ?? 0) * MAX_WAVEFORM_LEVEL,
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.bar, { backgroundColor }]}>
      <Animated.View style={[styles.dot, { backgroundColor: colors.danger }, pulseStyle]} />
      <Text role="timer" variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.timer}>
        {formatTimer(durationMs - (durationMs % SECOND_MS))}
      </Text>
      <Waveform levels={latestLevels} color={color} progress={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingHorizontal: spacing.large },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  timer: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
