import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { insertNoBreakSpaces } from '../formatting/no-break-spaces';
import { useTheme } from './theme';
import { typography, type ColorName, type TextVariant } from './tokens';

/** Layouts hold up to 200% text. iOS offers larger sizes, which are limited to this. */
export const MAX_FONT_SCALE = 2;

/** A heading grows only to about the size of body text at `MAX_FONT_SCALE`, beyond which its words would break. */
const MAX_HEADING_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, headline: 1.4, title: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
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
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? insertNoBreakSpaces(child) : child))}
    </NativeText>
  );
}
