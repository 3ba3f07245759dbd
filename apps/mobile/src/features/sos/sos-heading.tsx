import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../design/text';
import { lightColors, radius, spacing } from '../../design/tokens';
import { usePulse } from '../../design/use-pulse';
import { useDateFormatter } from '../../formatting/use-date-formatter';
import { useNow } from '../../formatting/use-now';
import { describePress, type Sos } from './describe-sos';

function PulsingBadge({ size }: { size: number }): ReactNode {
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.16 * pulse.get() }] }));
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100" fill={lightColors.onAccent}>
          <Circle cx={50} cy={50} r={50} opacity={0.12} />
          <Circle cx={50} cy={50} r={41} opacity={0.22} />
        </Svg>
      </Animated.View>
      <View style={[styles.centered, styles.badge]}>
        <Text variant="title" color="sos" allowFontScaling={false} style={{ fontSize: size * 0.21 }}>
          SOS
        </Text>
      </View>
    </View>
  );
}

export function SosHeading({ sos, isCompact }: { sos: Sos; isCompact: boolean }): ReactNode {
  const formatter = useDateFormatter(sos.device?.timeZone);
  const now = useNow();
  return (
    <View style={styles.heading}>
      <PulsingBadge size={isCompact ? 64 : 96} />
      <Text
        role="heading"
        variant="display"
        color="onAccent"
        isCentered
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {sos.childName} needs help
      </Text>
      <Text color="onAccent" isCentered maxFontSizeMultiplier={1.3}>
        {describePress(sos.alert, now, formatter)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: spacing.tiny },
  title: { alignSelf: 'stretch', paddingTop: spacing.small },
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { width: '64%', height: '64%', borderRadius: radius.pill, backgroundColor: lightColors.onAccent },
});
