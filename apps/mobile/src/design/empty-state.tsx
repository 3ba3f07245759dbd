import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that fills the screen. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>{illustration}</View>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.xxlarge,
  },
  illustration: { alignItems: 'center' },
  texts: { gap: spacing.small, paddingTop: spacing.large, paddingBottom: spacing.small },
});
