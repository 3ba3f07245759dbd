import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../design/slider';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import type { Replay } from './use-replay';

interface ReplayBarProps {
  replay: Replay;
  timeZone: string;
  /** Called when the user starts a stopped replay, by playing or by scrubbing. */
  onStart: () => void;
}

/** Play, a scrubber and the replayed time. It renders nothing for a day with a single report. */
export function ReplayBar({ replay, timeZone, onStart }: ReplayBarProps): ReactNode {
  const { colors } = useTheme();
  const { formatTime } = useDateFormatter(timeZone);
  const timeMs = replay.timeMs ?? replay.timesMs[0];
  if (timeMs === undefined || replay.timesMs.length < 2) return null;
  const Icon = replay.isPlaying ? Pause : Play;

  function togglePlayback(): void {
    if (replay.timeMs === null) onStart();
    replay.togglePlayback();
  }

  function seekToTime(newTimeMs: number): void {
    if (replay.timeMs === null) onStart();
    replay.seekToTime(newTimeMs);
  }

  return (
    <View style={styles.bar}>
      <Touchable label={replay.isPlaying ? 'Pause' : 'Replay the day'} onPress={togglePlayback} style={styles.target}>
        <View style={[styles.button, { backgroundColor: colors.primary }]}>
          <Icon size={18} color={colors.onPrimary} fill={colors.onPrimary} />
        </View>
      </Touchable>
      <View style={styles.scrubber}>
        <Slider
          label="Time of day"
          steps={replay.timesMs}
          value={timeMs}
          valueText={formatTime(timeMs)}
          hasHaptics={false}
          onChange={seekToTime}
        />
      </View>
      {/* The hidden copy reserves the width of a two-digit hour, so the scrubber keeps its length during a drag. */}
      <View>
        <Text aria-hidden variant="labelStrong" maxFontSizeMultiplier={1.5} style={[styles.time, styles.hiddenTime]}>
          {formatTime(timeMs).replace(/\d+/g, '00')}
        </Text>
        <Text
          variant="labelStrong"
          color={replay.timeMs === null ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={styles.time}
        >
          {formatTime(timeMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginTop: -spacing.tiny,
    marginBottom: -spacing.small,
  },
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: spacing.tiny, marginLeft: -spacing.tiny },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  scrubber: { flex: 1 },
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  hiddenTime: { height: 0, opacity: 0 },
});
