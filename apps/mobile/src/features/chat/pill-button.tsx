import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../design/text';
import { useTheme, type Tone } from '../../design/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';

interface PillButtonProps {
  label: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button that looks like a chip, within a target of full height. */
export function PillButton({ label, tone = 'neutral', ...touchableProps }: PillButtonProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text variant="labelStrong" maxFontSizeMultiplier={1.5} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.medium, paddingVertical: 6, borderRadius: radius.pill },
  label: { fontSize: 13 },
});
