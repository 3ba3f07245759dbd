import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme, type Tone } from './theme';
import { spacing } from './tokens';

interface StatusLineProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  isCentered?: boolean;
}

/** An icon and one sentence, without a background. The `warning` and `danger` tones also color the sentence. */
export function StatusLine({ icon: Icon, tone, text, isCentered = false }: StatusLineProps): ReactNode {
  const { colors } = useTheme();
  const isEmphasized = tone === 'warning' || tone === 'danger';
  return (
    <View accessible aria-live="polite" style={[styles.line, isCentered && styles.centeredLine]}>
      <Icon size={17} color={tone === 'neutral' ? colors.textMuted : colors[tone]} />
      <Text
        variant={isEmphasized ? 'labelStrong' : 'label'}
        color={isEmphasized ? tone : 'textMuted'}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  centeredLine: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
