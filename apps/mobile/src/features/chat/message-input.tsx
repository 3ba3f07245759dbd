import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE } from '../../design/text';
import { useTheme } from '../../design/theme';
import { MIN_TOUCH_TARGET, spacing, typography } from '../../design/tokens';

const MAX_INPUT_HEIGHT = 136;

/** It has no `maxLength`, which would count UTF-16 code units and silently truncate pasted text. */
export function MessageInput({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      multiline
      aria-label="Message"
      placeholder="Message"
      value={text}
      onChangeText={onChange}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.large,
    paddingVertical: (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2,
  },
});
