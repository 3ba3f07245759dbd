import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useAppDispatch } from '../../store/hooks';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { callColors } from './call-colors';
import { CallStatus } from './call-status';
import { callScreenChanged } from './call.slice';
import { useCallState, type PhoneCallProps } from './use-call-state';

/** Keeps the pill clear of a screen's header and of the tab bar. */
const BAR_CLEARANCE = 84;

/** In a narrower window, a pill with an avatar would cover the pin in the center of a map. */
const MIN_WINDOW_WIDTH_WITH_AVATAR = 360;

/** Floats over the app, so that a parent can follow the map during a call. It can be dragged up and down. */
export function MinimizedCall({ device, phoneCall }: DeviceSummaryProps & PhoneCallProps): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const Icon = useCallState(phoneCall).cameraFacing ? Video : Phone;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const hasAvatar = windowWidth >= MIN_WINDOW_WIDTH_WITH_AVATAR;
  const minTop = insets.top + BAR_CLEARANCE;
  const maxTop = windowHeight - insets.bottom - BAR_CLEARANCE - MIN_TOUCH_TARGET;
  // It starts below the SOS card's heading.
  const top = useSharedValue(windowHeight / 3);
  const drag = Gesture.Pan().onChange(({ changeY }) => top.set(clamp(top.get() + changeY, minTop, maxTop)));
  const positionStyle = useAnimatedStyle(() => ({ top: top.get() }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.dock, positionStyle]}>
        <Touchable
          label={`Return to the call with ${device.childName}`}
          onPress={() => dispatch(callScreenChanged({ isMinimized: false }))}
          style={[styles.pill, !hasAvatar && styles.compactPill]}
        >
          {hasAvatar && <ChildAvatar device={device} size={32} />}
          <CallStatus device={device} phoneCall={phoneCall} isMinimized />
          <Icon size={18} color={callColors.accept.color} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', right: 0, maxWidth: '90%' },
  pill: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.small,
    paddingRight: spacing.large,
    borderTopLeftRadius: radius.pill,
    borderBottomLeftRadius: radius.pill,
    backgroundColor: callColors.accept.backgroundColor,
    boxShadow: shadows.floating,
  },
  compactPill: { paddingLeft: spacing.large, paddingRight: spacing.small },
});
