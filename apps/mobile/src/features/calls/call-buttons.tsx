import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { CallIconButton } from './call-icon-button';
import { useIsCallDisabled } from './use-is-call-disabled';
import { useStartCall } from './use-start-call';

export function CallButtons({ device }: DeviceSummaryProps): ReactNode {
  const startCall = useStartCall();
  const { hasInAppCalls } = getCapabilities(device);
  const sharedProps = {
    colors: useTheme().tones.primary,
    isDisabled: useIsCallDisabled(device),
    style: styles.button,
  };
  return (
    <View style={styles.row}>
      <CallIconButton label="Voice call" icon={Phone} onPress={() => startCall(device, 'voice')} {...sharedProps} />
      {hasInAppCalls && (
        <CallIconButton label="Video call" icon={Video} onPress={() => startCall(device, 'video')} {...sharedProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  button: { borderRadius: radius.control },
});
