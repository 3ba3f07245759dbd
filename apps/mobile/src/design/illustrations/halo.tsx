import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type Tone } from '../theme';
import { usePulse } from '../use-pulse';

interface HaloProps {
  size: number;
  tone: Tone;
  isPulsing?: boolean;
  children: ReactNode;
}

/** The two concentric circles behind every illustration. */
export function Halo({ size, tone, isPulsing = false, children }: HaloProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  const pulse = usePulse(isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.06 * pulse.get() }] }));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={pulseStyle}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={backgroundColor} />
          <Circle cx={50} cy={50} r={38} fill={color} opacity={0.1} />
        </Svg>
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.subject]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ subject: { alignItems: 'center', justifyContent: 'center' } });
