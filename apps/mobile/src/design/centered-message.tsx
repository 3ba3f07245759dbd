import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { spacing } from './tokens';

interface CenteredMessageProps extends ViewProps {
  title: string;
  message: string;
}

/** The heading and the sentence below an illustration. */
export function CenteredMessage({ title, message, style, ...viewProps }: CenteredMessageProps): ReactNode {
  return (
    <View style={[styles.texts, style]} {...viewProps}>
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing.small } });
