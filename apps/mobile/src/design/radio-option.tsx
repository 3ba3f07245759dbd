import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from './list-row';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface RadioOptionProps {
  title: string;
  subtitle: string;
  /** An `IconTile` or an `Avatar`. */
  leading: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioOption({ isSelected, onSelect, ...rowProps }: RadioOptionProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={`${rowProps.title}, ${rowProps.subtitle}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.option,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.border },
      ]}
    >
      <ListRow
        {...rowProps}
        trailing={
          isSelected ? <CircleCheck size={22} color={colors.primary} /> : <Circle size={22} color={colors.textMuted} />
        }
      />
    </Touchable>
  );
}

export function RadioGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
  option: { paddingHorizontal: spacing.medium, borderWidth: 1.5, borderRadius: radius.control },
});
