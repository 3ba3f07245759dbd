import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { joinUnits } from '../formatting/join-units';
import { useTheme } from './theme';
import { typography, type ColorName } from './tokens';

/** Layouts hold up to 200% text. iOS offers larger sizes, which are limited to this. */
export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

/** Keeps a number and its unit on one line, if they are in the same string child. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? joinUnits(child) : child))}
    </NativeText>
  );
}
