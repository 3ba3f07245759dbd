import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface ValueButtonProps {
  /** Names the value for screen readers, such as "Start time". */
  label: string;
  text: string;
  onPress: () => void;
}

/** A pill that shows a value and opens its editor. */
export function ValueButton({ label, text, onPress }: ValueButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={`${label}, ${text}`} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.primaryMuted }]}>
        <Text variant="labelStrong" color="primary" isCentered>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small - 1, borderRadius: radius.pill },
});
