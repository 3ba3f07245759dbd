import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { callColors } from './call-colors';
import { CallControls, IncomingCallControls } from './call-controls';
import { CallFrame } from './call-frame';
import { CallIconButton } from './call-icon-button';
import { CallNotices } from './call-notices';
import { CallPortrait } from './call-portrait';
import { CallStatus } from './call-status';
import { SelfView, WatchVideo } from './call-videos';
import { callScreenHidden, selectIsAwaitingAnswer, type CallRequest } from './call.slice';
import { useCallState, type PhoneCallProps } from './use-call-state';

interface CallScreenProps extends DeviceSummaryProps, PhoneCallProps {
  request: CallRequest;
}

export function CallScreen(props: CallScreenProps): ReactNode {
  const isAwaitingAnswer = useAppSelector(selectIsAwaitingAnswer);
  return isAwaitingAnswer ? <IncomingCall {...props} /> : <OngoingCall {...props} />;
}

/** Android's back button does nothing here, so that a call cannot be declined by accident. */
function IncomingCall({ device, request, phoneCall }: CallScreenProps): ReactNode {
  return (
    <CallFrame
      childName={device.childName}
      footer={<IncomingCallControls phoneCall={phoneCall} kind={request.kind} />}
      onBack={() => undefined}
    >
      <CallPortrait device={device} isRinging>
        <Text role="alert" color="onAccent" isCentered>
          {request.kind === 'video' ? 'Incoming video call' : 'Incoming voice call'}
        </Text>
      </CallPortrait>
    </CallFrame>
  );
}

function OngoingCall({ device, phoneCall }: CallScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const { phase, remoteVideoTrack, isRemoteCameraOn } = useCallState(phoneCall);
  const watchTrack = phase === 'connected' && isRemoteCameraOn ? remoteVideoTrack : null;
  const minimize = (): void => void dispatch(callScreenHidden());

  return (
    <CallFrame
      childName={device.childName}
      video={watchTrack && <WatchVideo childName={device.childName} track={watchTrack} />}
      footer={<CallControls phoneCall={phoneCall} />}
      onBack={minimize}
    >
      <View style={styles.header}>
        <CallIconButton label="Minimise call" icon={ChevronDown} colors={callColors.control} onPress={minimize} />
        {watchTrack && (
          <View style={styles.videoTitle}>
            <Text role="heading" variant="title" color="onAccent" maxFontSizeMultiplier={1.25}>
              {device.childName}
            </Text>
            <CallStatus device={device} phoneCall={phoneCall} />
          </View>
        )}
      </View>
      {!watchTrack && (
        <CallPortrait device={device} isRinging={phase !== 'connected'}>
          <CallStatus device={device} phoneCall={phoneCall} />
        </CallPortrait>
      )}
      <View style={styles.notices}>
        <CallNotices device={device} phoneCall={phoneCall} />
      </View>
      <SelfView phoneCall={phoneCall} />
    </CallFrame>
  );
}

const styles = StyleSheet.create({
  // The rest of the width is the self view's.
  header: { width: '68%', flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
  videoTitle: { flex: 1, alignItems: 'flex-start' },
  notices: { marginTop: 'auto', gap: spacing.small, paddingBottom: spacing.small },
});
