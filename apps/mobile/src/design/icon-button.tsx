import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, radius, shadows } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A round, raised button for a header or over a map. */
export function IconButton({ icon: Icon, ...touchableProps }: IconButtonProps): ReactNode {
  const { colors, isDark } = useTheme();
  // The shadow is invisible on a dark surface or map, so a lighter fill and a border separate the button from it.
  const surfaceStyle = isDark
    ? { backgroundColor: colors.surfaceMuted, borderWidth: 1, borderColor: colors.controlMuted }
    : { backgroundColor: colors.surface };
  return (
    <Touchable style={[styles.button, surfaceStyle]} {...touchableProps}>
      <Icon size={22} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
