import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { CONTROL_HEIGHT, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';
import { useTextSpace } from './use-text-space';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** An `IconTile` or an `Avatar`. It is omitted when enlarged text needs its width. */
  leading?: ReactNode;
  /** A time or a `Chip` beside the texts. It moves below them when both do not fit on one line. */
  annotation?: ReactNode;
  /** A value. On a row with `onPress` it defaults to a chevron; pass null for none. */
  trailing?: ReactNode;
  /** A control of its own, such as a `Toggle`. It is outside the row's pressable area. */
  control?: ReactNode;
  /** What a screen reader announces for a row with `onPress`. The default is `title` and `subtitle`. */
  label?: string;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  annotation,
  trailing,
  control,
  label = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
  isDisabled,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow } = useTextSpace();
  const content = (
    <>
      {!isNarrow && leading}
      <View style={styles.body}>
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
        {annotation}
      </View>
      {trailing === undefined && onPress ? <ChevronRight size={20} color={colors.textMuted} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} isDisabled={isDisabled} style={styles.content}>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
