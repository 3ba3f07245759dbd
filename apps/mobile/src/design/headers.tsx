import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_TARGET, spacing } from './tokens';

interface HeaderProps {
  title: string;
  /** The control at the end of the header. */
  action?: ReactNode;
}

export function BackButton({ onPress = () => router.back() }: { onPress?: () => void }): ReactNode {
  return <IconButton label="Back" icon={ChevronLeft} onPress={onPress} />;
}

/** The header of a screen that was pushed onto the stack. */
export function StackHeader({ title, action, onBack }: HeaderProps & { onBack?: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <Text
        role="heading"
        variant="bodyStrong"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={styles.stackAction}>{action}</View>
    </View>
  );
}

/** The header of a tab. `overline` is a short line above the title. */
export function LargeHeader({ title, action, overline }: HeaderProps & { overline?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.largeTitles}>
        {overline !== undefined && (
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="display" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  stackTitle: { flex: 1, fontSize: 17 },
  stackAction: { minWidth: MIN_TOUCH_TARGET },
  largeTitles: { flex: 1 },
});
