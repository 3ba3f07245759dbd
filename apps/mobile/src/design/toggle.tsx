import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from './haptics';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius } from './tokens';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, isOn, onChange, isDisabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlMuted }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.onAccent }, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: radius.pill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill },
});
