import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScrollTarget } from './scroll-target';
import { StatusLine } from './status-line';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, radius, spacing } from './tokens';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** Places a label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="labelStrong" color="textMuted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <ScrollTarget>
          <StatusLine icon={CircleAlert} tone="danger" text={error} />
        </ScrollTarget>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="label" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box of a text field, or of a control that looks like one. */
export function useFieldBoxStyle({ isFocused, hasError }: { isFocused: boolean; hasError: boolean }): ViewStyle[] {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return [styles.box, { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : validBorderColor }];
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.large,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
