import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton, SkeletonBlock } from '../../design/skeleton';
import { spacing, typography } from '../../design/tokens';

/** The shape of a day's heading and its alerts. */
export function AlertsSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={64} height={typography.labelStrong.lineHeight} />
      <ListSkeleton label="Loading alerts" rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.medium, paddingTop: spacing.medium } });
