import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme, type Tone } from './theme';
import { radius, spacing } from './tokens';

interface ChipProps {
  text: string;
  /** What a screen reader announces when `text` relies on the icon, such as "Battery 62%". */
  label?: string;
  tone?: Tone;
  icon?: LucideIcon;
  hasDot?: boolean;
}

export function Chip({ text, label = text, tone = 'neutral', icon: Icon, hasDot = false }: ChipProps): ReactNode {
  const { backgroundColor, color } = useTheme().tones[tone];
  return (
    <View accessible aria-label={label} style={[styles.chip, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {Icon && <Icon size={15} color={color} />}
      <Text variant="labelStrong" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

export function ChipRow({ children, isCentered = false }: { children: ReactNode; isCentered?: boolean }): ReactNode {
  return <View style={[styles.row, isCentered && styles.centeredRow]}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  text: { flexShrink: 1, fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small - 2 },
  centeredRow: { justifyContent: 'center' },
});
