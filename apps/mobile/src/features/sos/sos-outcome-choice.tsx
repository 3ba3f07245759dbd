import type { SosOutcome } from '@family-safety/contract/sos';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { Card } from '../../design/card';
import { Halo } from '../../design/illustrations/halo';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useBackButton } from '../../design/use-back-button';
import { useTextSpace } from '../../design/use-text-space';
import { ErrorBanner } from '../../errors/error-banner';
import type { Sos } from './describe-sos';
import { useResolveSosMutation } from './sos.api';

/** It is part of the card, because the card covers every sheet. */
export function SosOutcomeChoice({ sos, onCancel }: { sos: Sos; onCancel: () => void }): ReactNode {
  const [resolveSos, { isLoading, error, originalArgs }] = useResolveSosMutation();
  const { colors } = useTheme();
  const { isShort } = useTextSpace();
  useBackButton(onCancel);

  function buildOutcomeProps(outcome: SosOutcome): Omit<ComponentProps<typeof Button>, 'label'> {
    const isChosen = originalArgs?.outcome === outcome;
    return {
      isBusy: isLoading && isChosen,
      isDisabled: isLoading && !isChosen,
      onPress: () => void resolveSos({ alertId: sos.alert.id, outcome }),
    };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        {!isShort && (
          <Halo size={112} tone="success">
            <ShieldCheck size={44} color={colors.success} />
          </Halo>
        )}
        <Text role="heading" variant="headline" isCentered>
          Is everything all right?
        </Text>
        <Text color="textMuted" isCentered>
          This ends the SOS for everyone.
        </Text>
      </View>
      <ErrorBanner error={error} />
      <Button label={`${sos.childName} is safe`} icon={ShieldCheck} {...buildOutcomeProps('safe')} />
      <Button label="It was a false alarm" variant="secondary" {...buildOutcomeProps('false_alarm')} />
      <Button label="Not yet" variant="plain" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginBottom: spacing.small },
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small },
});
