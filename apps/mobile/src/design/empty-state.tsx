import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CenteredMessage } from './centered-message';
import { spacing } from './tokens';
import { useTextSpace } from './use-text-space';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that fills the screen. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { isNarrow, isShort } = useTextSpace();
  return (
    <View style={[styles.state, !isNarrow && styles.horizontalPadding, !isShort && styles.verticalPadding]}>
      {!isShort && <View style={styles.illustration}>{illustration}</View>}
      <CenteredMessage title={title} message={message} style={styles.texts} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.medium },
  horizontalPadding: { paddingHorizontal: spacing.large },
  verticalPadding: { paddingVertical: spacing.xxlarge },
  illustration: { alignItems: 'center', paddingBottom: spacing.large },
  texts: { paddingBottom: spacing.small },
});
