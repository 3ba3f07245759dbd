import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme, type Tone } from '../theme';
import { radius, shadows } from '../tokens';
import { Halo } from './halo';

const SIZE = 176;

/** The illustration of an empty, error or permission state: an icon on a raised tile. */
export function IconIllustration({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const { colors, tones } = useTheme();
  const { color } = tones[tone];
  const hasSparkle = tone !== 'warning' && tone !== 'danger';
  return (
    <Halo size={SIZE} tone={tone}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {hasSparkle && <Path d="M84 14q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z" fill={colors.reward} />}
        <Circle cx={11} cy={69} r={3.5} fill={color} opacity={0.55} />
        <Circle cx={20} cy={81} r={2} fill={color} opacity={0.35} />
      </Svg>
      <View style={[styles.tile, { backgroundColor: colors.surface }]}>
        <Icon size={42} strokeWidth={1.8} color={color} />
      </View>
    </Halo>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
});
