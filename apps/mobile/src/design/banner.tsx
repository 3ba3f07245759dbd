import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme, type Tone } from './theme';
import { MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';
import { useTextSpace } from './use-text-space';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon: Icon, message, action }: BannerProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  const { isNarrow } = useTextSpace();
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View accessible role="alert" aria-live="polite" style={styles.content}>
        {!isNarrow && <Icon size={18} color={color} />}
        <Text variant="labelStrong" style={[styles.message, { color }]}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="labelStrong" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.medium,
    paddingHorizontal: spacing.large,
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.medium,
  },
  message: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
