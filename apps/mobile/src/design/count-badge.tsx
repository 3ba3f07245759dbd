import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

const MAX_SHOWN_COUNT = 99;

/** Hidden from screen readers: the control that it decorates states `count` in its label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.sos, borderColor: colors.surface }, style]}>
      <Text variant="captionStrong" color="onAccent" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
