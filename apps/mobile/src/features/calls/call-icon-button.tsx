import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorPair } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius } from '../../design/tokens';
import { Touchable } from '../../design/touchable';

const ICON_SIZE = 22;

interface CallIconButtonProps {
  colors: ColorPair;
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A flat icon button in the given colors. */
export function CallIconButton({ colors, icon: Icon, style, ...touchableProps }: CallIconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, { backgroundColor: colors.backgroundColor }, style]} {...touchableProps}>
      <Icon size={ICON_SIZE} color={colors.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: (MIN_TOUCH_TARGET - ICON_SIZE) / 2, borderRadius: radius.pill },
});
