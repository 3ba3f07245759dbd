import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, radius, shadows, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { useAppDispatch } from '../../store/hooks';
import { ChildAvatar } from '../devices/child-avatar';
import type { DeviceProps } from '../devices/device-route';
import { callColors } from './call-colors';
import { CallStatus } from './call-status';
import { callScreenChanged } from './call.slice';
import { useCallState, type PhoneCallProps } from './use-call-state';

/** Floats over the app, so that a parent can follow the map during a call. */
export function MinimizedCall({ device, phoneCall }: DeviceProps & PhoneCallProps): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const Icon = useCallState(phoneCall).cameraFacing ? Video : Phone;
  return (
    <Touchable
      label={`Return to the call with ${device.childName}`}
      onPress={() => dispatch(callScreenChanged({ isMinimized: false }))}
      style={[styles.pill, { top: insets.top + spacing.tiny }]}
    >
      <ChildAvatar device={device} size={32} />
      <CallStatus phoneCall={phoneCall} />
      <Icon size={18} color={callColors.accept.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.small,
    paddingRight: spacing.large,
    borderRadius: radius.pill,
    backgroundColor: callColors.accept.backgroundColor,
    boxShadow: shadows.floating,
  },
});
