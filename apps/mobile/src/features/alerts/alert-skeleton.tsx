import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { CONTROL_HEIGHT, radius, spacing } from '../../design/tokens';

/** The shape of `AlertDetails`. */
export function AlertSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading the alert">
      <Card>
        <View style={styles.heading}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.headingTexts}>
            <SkeletonBlock width="70%" height={20} />
            <SkeletonBlock width="35%" height={14} />
          </View>
        </View>
        <SkeletonBlock width={96} height={28} borderRadius={radius.pill} />
        <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.control} />
      </Card>
      <SkeletonBlock height={390} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  headingTexts: { flex: 1, gap: spacing.small },
});
