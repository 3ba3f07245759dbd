import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../design/button';
import { Text } from '../design/text';
import { spacing } from '../design/tokens';
import { ErrorBanner } from '../errors/error-banner';
import type { PagedQuery } from './use-paged-items';

interface NextPageFooterProps {
  query: PagedQuery<unknown>;
  buttonLabel: string;
  /** Replaces the button after the last page. */
  endNote?: string;
  style?: StyleProp<ViewStyle>;
}

export function NextPageFooter({ query, buttonLabel, endNote, style }: NextPageFooterProps): ReactNode {
  return (
    <View style={[styles.footer, style]}>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={buttonLabel}
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {!query.hasNextPage && endNote !== undefined && (
        <Text variant="label" color="textMuted" isCentered>
          {endNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.medium } });
