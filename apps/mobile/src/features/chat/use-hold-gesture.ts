import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';
import { playSelectionHaptic } from '../../design/haptics';
import type { VoiceRecorder } from './use-voice-recorder';

const HOLD_DELAY_MS = 250;

/** Releasing at least this far to the left of the first touch discards the recording. */
const CANCEL_DISTANCE = 90;

/** Larger than any screen, so that moving the finger never ends the press. */
const PRESS_RETENTION_OFFSET = 2000;

interface HoldGesture {
  /** Releasing now would discard the recording. */
  isCanceling: boolean;
  pressProps: Omit<PressableProps, 'style'>;
}

/** The record button's gestures: hold and release to send, slide left to cancel, or tap to start and tap to send. */
export function useHoldGesture({ recording, startRecording, stopRecording }: VoiceRecorder): HoldGesture {
  const touchRef = useRef({ startX: 0, isHolding: false });
  const [isCanceling, setIsCanceling] = useState(false);

  const pressProps: HoldGesture['pressProps'] = {
    cancelable: false,
    delayLongPress: HOLD_DELAY_MS,
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPress: () => (recording ? stopRecording('send') : startRecording('tap')),
    onPressIn({ nativeEvent }) {
      touchRef.current = { startX: nativeEvent.pageX, isHolding: false };
    },
    onLongPress() {
      touchRef.current.isHolding = true;
      startRecording('hold');
    },
    onPressMove({ nativeEvent }) {
      const { startX, isHolding } = touchRef.current;
      const isBeyondCancelDistance = isHolding && startX - nativeEvent.pageX >= CANCEL_DISTANCE;
      if (isBeyondCancelDistance !== isCanceling) playSelectionHaptic();
      setIsCanceling(isBeyondCancelDistance);
    },
    onPressOut() {
      if (touchRef.current.isHolding) stopRecording(isCanceling ? 'discard' : 'send');
      setIsCanceling(false);
    },
  };
  return { isCanceling, pressProps };
}
