import { SECOND_MS } from '@family-safety/contract/time';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../design/button';
import { playErrorHaptic } from '../../design/haptics';
import { Text } from '../../design/text';
import { useShowToast } from '../../design/toast';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';
import { formatTimer } from '../../formatting/durations';
import { useNow } from '../../formatting/use-now';
import type { PendingChallenge } from './pending-challenge';
import { useSendCode } from './use-send-code';

const RESEND_COOLDOWN_MS = 30 * SECOND_MS;

export function ResendCodeButton({ challenge }: { challenge: PendingChallenge }): ReactNode {
  const now = useNow(SECOND_MS);
  const showToast = useShowToast();
  const { sendCode, isSending, sendError } = useSendCode();
  const remainingMs = challenge.sentAtMs + RESEND_COOLDOWN_MS - now.getTime();

  function resendCode(): void {
    sendCode(challenge.identifier).then(
      () =>
        showToast({
          icon: MailCheck,
          tone: 'success',
          title: 'A new code is on its way',
          message: 'Use the newest e-mail.',
        }),
      playErrorHaptic,
    );
  }

  if (remainingMs > 0) {
    return (
      <Text variant="label" color="textMuted" isCentered style={styles.countdown}>
        You can ask for a new code in {formatTimer(remainingMs)}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={sendError} />
      <Button variant="plain" label="Send a new code" isBusy={isSending} onPress={resendCode} />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.large, fontVariant: ['tabular-nums'] } });
