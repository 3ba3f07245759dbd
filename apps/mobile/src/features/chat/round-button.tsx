import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius } from '../../design/tokens';
import { Touchable } from '../../design/touchable';

interface RoundButtonProps extends ComponentProps<typeof Touchable> {
  icon: LucideIcon;
  variant?: 'primary' | 'plain';
}

export function RoundButton({ icon: Icon, variant = 'primary', ...touchableProps }: RoundButtonProps): ReactNode {
  const { colors } = useTheme();
  const isPrimary = variant === 'primary';
  return (
    <Touchable style={[styles.button, isPrimary && { backgroundColor: colors.primary }]} {...touchableProps}>
      <Icon size={21} color={isPrimary ? colors.onPrimary : colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    aspectRatio: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
