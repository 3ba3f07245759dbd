import { SECOND_MS } from '@family-safety/contract/time';
import { buildWaveform } from '@family-safety/contract/waveform';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { formatTimer } from '../../formatting/durations';
import type { ClipSource } from '../../platform/voice-audio';
import type { VoiceClip } from './chat.tables';
import { useVoicePlayer } from './voice-player';
import { Waveform } from './waveform';

interface ClipPlayerProps {
  clip: VoiceClip;
  source: ClipSource;
  /** Selects the colors for a bubble of the user. */
  isOwn?: boolean;
}

export function ClipPlayer({ clip, source, isOwn = false }: ClipPlayerProps): ReactNode {
  const { colors } = useTheme();
  const { currentClip, toggleClip } = useVoicePlayer();
  const status = currentClip?.id === clip.id ? currentClip : null;
  const isPlaying = status !== null && status.state !== 'paused';
  const durationMs = clip.durationS * SECOND_MS;
  const [accentColor, iconColor] = isOwn ? [colors.onPrimary, colors.primary] : [colors.primary, colors.onPrimary];
  const Icon = isPlaying ? Pause : Play;

  return (
    <Touchable
      label={`${isPlaying ? 'Pause' : 'Play'} voice message, ${formatTimer(durationMs)}`}
      onPress={() => toggleClip(clip.id, source)}
      style={styles.player}
    >
      <View style={[styles.icon, { backgroundColor: accentColor }]}>
        {status?.state === 'loading' ? (
          <ActivityIndicator color={iconColor} />
        ) : (
          <Icon size={16} color={iconColor} fill={iconColor} />
        )}
      </View>
      <Waveform
        levels={buildWaveform(clip.waveform)}
        color={accentColor}
        progress={(status?.positionMs ?? 0) / durationMs}
      />
      <Text variant="label" color={isOwn ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1.4} style={styles.timer}>
        {formatTimer(status?.positionMs ?? durationMs)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  player: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    paddingVertical: 6,
    paddingStart: spacing.small,
    paddingEnd: 14,
  },
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  timer: { fontVariant: ['tabular-nums'] },
});
