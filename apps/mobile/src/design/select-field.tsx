import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Text } from './text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  label: string;
  icon: LucideIcon;
  /** The selected value, or a prompt while `isEmpty`. */
  text: string;
  isEmpty?: boolean;
  onPress: () => void;
}

/** Looks like a `TextField`, and opens a picker instead of the keyboard. */
export function SelectField({
  icon: Icon,
  text,
  isEmpty = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { colors } = useTheme();
  const boxStyle = useFieldBoxStyle({ isFocused: false, hasError: fieldProps.error !== undefined });
  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}, ${text}`} onPress={onPress} style={boxStyle}>
        <Icon size={20} color={colors.textMuted} />
        <Text color={isEmpty ? 'textMuted' : 'text'} style={styles.text}>
          {text}
        </Text>
        <ChevronDown size={20} color={colors.textMuted} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.small } });
