import type { CallKind } from '@family-safety/contract/calls';
import type { LucideIcon } from 'lucide-react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../design/haptics';
import { Text } from '../../design/text';
import type { ColorPair } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { callColors } from './call-colors';
import { useCallState, type PhoneCallProps } from './use-call-state';

interface ControlProps {
  label: string;
  icon: LucideIcon;
  /** Makes the control a switch. */
  isOn?: boolean;
  colors?: ColorPair;
  onPress: () => void;
}

function Control({ label, icon: Icon, isOn, colors, onPress }: ControlProps): ReactNode {
  const { backgroundColor, color } = colors ?? (isOn ? callColors.selected : callColors.control);

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon size={26} color={color} />
      </View>
      <Text variant="label" color="onAccent" isCentered maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CallControls({ phoneCall }: PhoneCallProps): ReactNode {
  const { isMuted, isSpeakerOn, cameraFacing } = useCallState(phoneCall);
  const { session, devices } = phoneCall;
  const isCameraOn = cameraFacing !== null;
  return (
    <View style={styles.row}>
      <Control label="Mute" icon={MicOff} isOn={isMuted} onPress={() => session.media.setMuted(!isMuted)} />
      <Control label="Speaker" icon={Volume2} isOn={isSpeakerOn} onPress={() => devices.setSpeakerOn(!isSpeakerOn)} />
      <Control
        label="Video"
        icon={Video}
        isOn={isCameraOn}
        onPress={() => void devices.setCamera(isCameraOn ? null : 'user')}
      />
      <Control label="End" icon={PhoneOff} colors={callColors.end} onPress={() => phoneCall.hangUp()} />
    </View>
  );
}

export function IncomingCallControls({ phoneCall, kind }: PhoneCallProps & { kind: CallKind }): ReactNode {
  return (
    <View style={styles.row}>
      <Control label="Decline" icon={PhoneOff} colors={callColors.end} onPress={() => phoneCall.hangUp()} />
      <Control
        label="Answer"
        icon={kind === 'video' ? Video : Phone}
        colors={callColors.accept}
        onPress={() => phoneCall.answer()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.large },
  control: { flex: 1, alignItems: 'center', gap: spacing.small },
  circle: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
