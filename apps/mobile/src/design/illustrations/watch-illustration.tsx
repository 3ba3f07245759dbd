import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../theme';
import { lightColors, spacing } from '../tokens';
import { Halo } from './halo';

const SIZE = 240;
const STRAP_COLOR = '#FF8A6B';
const CROWN_COLOR = '#C8402B';

interface WatchIllustrationProps {
  tone?: Tone;
  isPulsing?: boolean;
  /** The content of the watch's dark display. */
  children: ReactNode;
}

export function WatchIllustration({ tone = 'primary', isPulsing, children }: WatchIllustrationProps): ReactNode {
  return (
    <Halo size={SIZE} tone={tone} isPulsing={isPulsing}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Rect x={86} y={22} width={68} height={196} rx={22} fill={STRAP_COLOR} />
        <Rect x={170} y={98} width={13} height={28} rx={4} fill={CROWN_COLOR} />
      </Svg>
      <View style={styles.display}>{children}</View>
    </Halo>
  );
}

const styles = StyleSheet.create({
  display: {
    width: 114,
    height: 130,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.tiny,
    borderWidth: 6,
    borderRadius: 34,
    borderColor: lightColors.surface,
    backgroundColor: lightColors.text,
    boxShadow: '0 10px 24px rgba(52, 80, 220, 0.25)',
  },
});
