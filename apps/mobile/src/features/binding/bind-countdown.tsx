import { SECOND_MS } from '@family-safety/contract/time';
import { getCapabilities } from '@family-safety/contract/watch-capabilities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../design/text';
import { formatTimer } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import type { DeviceSummaryProps } from '../devices/device-summary';

/** The time that the watch has left to confirm. The server, not this countdown, ends the request. */
export function BindCountdown({ device }: DeviceSummaryProps): ReactNode {
  const { bindExpiresAt } = device;
  const now = useNow(SECOND_MS);
  if (bindExpiresAt === null) return null;
  // A phone whose clock is behind the server's would otherwise show more than `bindTimeoutMs`.
  const remainingMs = Math.min(Date.parse(bindExpiresAt) - now.getTime(), getCapabilities(device).bindTimeoutMs);
  return (
    <Text role="timer" variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4} style={styles.timer}>
      {formatTimer(remainingMs)} left
    </Text>
  );
}

const styles = StyleSheet.create({ timer: { fontVariant: ['tabular-nums'] } });
