import { SECOND_MS } from '@family-safety/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../design/text';
import { formatTimer } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import { useCallState, type PhoneCallProps } from './use-call-state';

const PHASE_TEXTS = {
  starting: 'Calling…',
  ringing: 'Ringing the watch…',
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  closed: 'Call ended',
};

/** The progress of a call that the user has placed or answered, and its duration once it has connected. */
export function CallStatus({ phoneCall }: PhoneCallProps): ReactNode {
  const { phase, connectedAtMs, isAnswered } = useCallState(phoneCall);
  const nowMs = useNow(SECOND_MS).getTime();

  if (phase === 'connected') {
    return (
      <Text role="timer" color="onAccent" style={styles.timer}>
        {formatTimer(nowMs - (connectedAtMs ?? nowMs))}
      </Text>
    );
  }
  return (
    <Text aria-live="polite" color="onAccent" isCentered style={styles.text}>
      {PHASE_TEXTS[phase === 'ringing' && isAnswered ? 'connecting' : phase]}
    </Text>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ['tabular-nums'] }, text: { flexShrink: 1 } });
