import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY } from './tokens';

const PRESSED_OPACITY = 0.65;

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** What a screen reader announces. */
  label: string;
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, without the dimmed look. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and a pressed and a disabled look. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
