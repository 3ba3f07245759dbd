import type { LucideIcon } from 'lucide-react-native';
import { use, useCallback, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { ScrollIntoViewContext, type ScrollIntoView } from './scroll-target';
import { MAX_FONT_SCALE } from './text';
import { useTheme } from './theme';
import { MIN_TOUCH_TARGET, typography } from './tokens';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** For a field whose placeholder or position already names it. Screen readers still announce `label`. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: error !== undefined });
  const scrollIntoView = use(ScrollIntoViewContext);
  // KeyboardAwareScrollView shows the focused field and its error. Another field's error would scroll them away.
  const scrollErrorIntoView = useCallback<ScrollIntoView>(
    (target) => {
      if (!KeyboardController.isVisible()) scrollIntoView?.(target);
    },
    [scrollIntoView],
  );
  return (
    <ScrollIntoViewContext value={scrollErrorIntoView}>
      <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
        <View style={boxStyle}>
          {Icon && <Icon size={20} color={colors.textMuted} />}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { color: colors.text }, style]}
            {...inputProps}
          />
          {trailing}
        </View>
      </Field>
    </ScrollIntoViewContext>
  );
}

const styles = StyleSheet.create({
  // A `lineHeight` would push the text of a single-line input off center on iOS.
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
