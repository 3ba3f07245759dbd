import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './divider';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a FlashList. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.segment, { backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.large },
  first: { marginTop: spacing.medium, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { marginBottom: spacing.medium, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
