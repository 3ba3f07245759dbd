import { SECOND_MS } from '@family-safety/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../design/text';
import { formatTimer } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { useAppSelector } from '../../store/hooks';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { selectIsAwaitingAnswer } from './call.slice';
import { useCallState, type PhoneCallProps } from './use-call-state';

const PHASE_TEXTS = {
  starting: 'Calling…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  closed: 'Call ended',
};

interface CallStatusProps extends DeviceSummaryProps, PhoneCallProps {
  /** Selects a shorter text that grows less, because a minimized call covers other content. */
  isMinimized?: boolean;
}

/** The progress of a call, and its duration once it has connected. */
export function CallStatus({ device, phoneCall, isMinimized = false }: CallStatusProps): ReactNode {
  const { phase, connectedAtMs, isAnswered } = useCallState(phoneCall);
  const isAwaitingAnswer = useAppSelector(selectIsAwaitingAnswer);
  const nowMs = useNow(SECOND_MS).getTime();
  const maxFontScale = isMinimized ? 1.2 : 1.6;

  if (phase === 'connected') {
    return (
      <Text role="timer" color="onAccent" maxFontSizeMultiplier={maxFontScale} style={styles.timer}>
        {formatTimer(nowMs - (connectedAtMs ?? nowMs))}
      </Text>
    );
  }

  function describeRinging(): string {
    if (isAwaitingAnswer) return 'Incoming call';
    if (isAnswered) return PHASE_TEXTS.connecting;
    return device.online && !isMinimized ? 'Ringing the watch…' : PHASE_TEXTS.starting;
  }

  return (
    <Text aria-live="polite" color="onAccent" isCentered maxFontSizeMultiplier={maxFontScale} style={styles.text}>
      {phase === 'ringing' ? describeRinging() : PHASE_TEXTS[phase]}
    </Text>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ['tabular-nums'] }, text: { flexShrink: 1 } });
