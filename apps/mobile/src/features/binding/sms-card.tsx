import { formatPhoneNumber } from '@family-safety/contract/phone-number';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { Card } from '../../design/card';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { usePlatformServices } from '../../platform/platform-services';

interface SmsCardProps {
  messageNumber: number;
  /** The message whose button is the screen's primary action. */
  nextMessageNumber: number;
  title: string;
  /** Null while the input that the message depends on is invalid. */
  text: string | null;
  /** Without a number, the card only shows `text`. */
  simNumber: string | null;
  onOpen: (messageNumber: number) => void;
  children: ReactNode;
}

/** A prepared SMS, with a button that opens it as a draft in the phone's messaging app. */
export function SmsCard({
  messageNumber,
  nextMessageNumber,
  title,
  text,
  simNumber,
  onOpen,
  children,
}: SmsCardProps): ReactNode {
  const { colors } = useTheme();
  const { externalApps } = usePlatformServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  function openDraft(): void {
    if (simNumber === null || text === null) return;
    setErrorMessage(undefined);
    externalApps.sendSms(simNumber, text).then(
      () => onOpen(messageNumber),
      () =>
        setErrorMessage(`We couldn't open your messages. Send this text to ${formatPhoneNumber(simNumber)} yourself.`),
    );
  }

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {messageNumber}. {title}
      </Text>
      {children}
      {text !== null && (
        <View style={[styles.message, { backgroundColor: colors.surfaceMuted }]}>
          <Text variant="labelStrong" selectable>
            {text}
          </Text>
        </View>
      )}
      {errorMessage !== undefined && <Banner tone="danger" icon={CircleAlert} message={errorMessage} />}
      {simNumber !== null && (
        <Button
          variant={messageNumber === nextMessageNumber ? 'primary' : 'secondary'}
          label={`Send text ${messageNumber}${messageNumber < nextMessageNumber ? ' again' : ''}`}
          icon={Send}
          isDisabled={text === null}
          onPress={openDraft}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.medium, borderRadius: radius.control } });
