import type { MediaTrack } from '@family-safety/call-client/rtc-platform';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadows, spacing } from '../../design/tokens';
import { usePlatformServices } from '../../platform/platform-services';
import { callColors } from './call-colors';
import { CallIconButton } from './call-icon-button';
import { useCallState, type PhoneCallProps } from './use-call-state';

/** Filling a phone's screen would crop more than half of the width of a watch's picture. */
export function WatchVideo({ childName, track }: { childName: string; track: MediaTrack }): ReactNode {
  const { VideoView } = usePlatformServices().callTransport;
  return (
    <View accessible role="img" aria-label={`Video of ${childName}`} style={StyleSheet.absoluteFill}>
      <VideoView track={track} objectFit="contain" />
    </View>
  );
}

export function SelfView({ phoneCall }: PhoneCallProps): ReactNode {
  const { VideoView } = usePlatformServices().callTransport;
  const { cameraTrack, cameraFacing } = useCallState(phoneCall);
  if (cameraFacing === null) return null;

  const isFrontCamera = cameraFacing === 'user';
  return (
    <View style={styles.selfView}>
      <View accessible role="img" aria-label="Your video" style={styles.picture}>
        {cameraTrack && <VideoView track={cameraTrack} isMirrored={isFrontCamera} isOverlay />}
      </View>
      <CallIconButton
        label="Flip camera"
        icon={SwitchCamera}
        colors={callColors.controlOverVideo}
        onPress={() => void phoneCall.devices.setCamera(isFrontCamera ? 'environment' : 'user')}
        style={styles.flipButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selfView: { position: 'absolute', top: spacing.small, right: spacing.large, width: '27%', gap: spacing.small },
  picture: {
    aspectRatio: 0.7,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: callColors.backgroundBottom,
    boxShadow: shadows.floating,
  },
  flipButton: { alignSelf: 'flex-end' },
});
