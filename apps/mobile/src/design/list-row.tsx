import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** A value. On a row with `onPress` it defaults to a chevron; pass null for none. */
  trailing?: ReactNode;
  /** A control of its own, such as a `Toggle`. It is outside the row's pressable area. */
  control?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  isDisabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <ChevronRight size={20} color={colors.textMuted} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          isDisabled={isDisabled}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1 },
});
