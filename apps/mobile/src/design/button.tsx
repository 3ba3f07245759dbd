import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { useTheme, type ColorPair, type Theme } from './theme';
import { CONTROL_HEIGHT, radius, spacing } from './tokens';
import { Touchable } from './touchable';
import { useTextSpace } from './use-text-space';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A `ColorPair` is for a screen with its own background color. */
  variant?: ButtonVariant | ColorPair;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors({ colors, tones }: Theme): Record<ButtonVariant, ColorPair> {
  return {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: tones.primary,
    danger: tones.danger,
    plain: { backgroundColor: 'transparent', color: colors.primary },
  };
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { isNarrow } = useTextSpace();
  const { backgroundColor, color } = typeof variant === 'string' ? getVariantColors(theme)[variant] : variant;
  return (
    <Touchable label={label} isBusy={isBusy} style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && !isNarrow && Icon && <Icon size={20} color={color} />}
      <Text variant="bodyStrong" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
