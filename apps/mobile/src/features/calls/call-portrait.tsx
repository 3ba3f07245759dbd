import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../design/text';
import { radius, spacing } from '../../design/tokens';
import { usePulse } from '../../design/use-pulse';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { callColors } from './call-colors';

// Window heights, divided by the font scale. Below them, the avatar shrinks and then gives its room to the text.
const COMPACT_HEIGHT = 660;
const TEXT_ONLY_HEIGHT = 380;

interface CallPortraitProps extends DeviceSummaryProps {
  isRinging?: boolean;
  /** The lines under the child's name. */
  children: ReactNode;
}

export function CallPortrait({ device, isRinging = false, children }: CallPortraitProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const ringWidth = isCompact ? 6 : 24;
  const pulse = usePulse(isRinging);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.08 * pulse.get() }] }));

  return (
    <View style={styles.portrait}>
      <View style={styles.spaceAbove} />
      {height / fontScale >= TEXT_ONLY_HEIGHT && (
        <View style={{ padding: 2 * ringWidth, marginBottom: ringWidth - spacing.tiny }}>
          <Animated.View style={[styles.ring, { inset: 0 }, pulseStyle]} />
          <Animated.View style={[styles.ring, { inset: ringWidth }, pulseStyle]} />
          <ChildAvatar device={device} size={isCompact ? 56 : 124} />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onAccent" isCentered>
        {device.childName}
      </Text>
      {children}
      <View style={styles.spaceBelow} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { flexGrow: 1, alignItems: 'center', gap: spacing.tiny },
  ring: { position: 'absolute', borderRadius: radius.pill, backgroundColor: callColors.halo },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
});
