import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../design/button';
import { Text } from '../../design/text';
import { spacing } from '../../design/tokens';
import { ErrorBanner } from '../../errors/error-banner';

export const RETENTION_NOTE = `Alerts are kept for ${HISTORY_RETENTION_MS / DAY_MS} days.`;

interface AlertListFooterProps {
  hasNextPage: boolean;
  isLoading: boolean;
  /** Why the next page failed to load. */
  error: unknown;
  onLoad: () => void;
}

export function AlertListFooter({ hasNextPage, isLoading, error, onLoad }: AlertListFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <ErrorBanner error={error} />
      {hasNextPage ? (
        <Button variant="secondary" label="Show earlier alerts" isBusy={isLoading} onPress={onLoad} />
      ) : (
        <Text variant="label" color="textMuted" isCentered>
          {RETENTION_NOTE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.medium, paddingTop: spacing.tiny, paddingBottom: spacing.xxlarge },
});
