import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../design/card';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../design/skeleton';
import { radius, spacing } from '../../design/tokens';

function TileSkeleton(): ReactNode {
  return (
    <Card style={styles.tile}>
      <SkeletonBlock width={40} height={40} />
      <SkeletonBlock width="40%" height={22} />
      <SkeletonBlock width="80%" height={14} />
    </Card>
  );
}

/** The shape of the child's page. */
export function ChildSkeleton({ label }: { label: string }): ReactNode {
  return (
    <Skeleton label={label}>
      <View style={styles.profile}>
        <SkeletonBlock width={84} height={84} borderRadius={radius.pill} />
        <SkeletonBlock width={96} height={26} />
        <SkeletonBlock width={72} height={16} />
        <SkeletonBlock width={210} height={28} borderRadius={radius.pill} />
      </View>
      <SkeletonRows rowCount={1} />
      <View style={styles.tiles}>
        <TileSkeleton />
        <TileSkeleton />
      </View>
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.small, paddingBottom: spacing.tiny },
  tiles: { flexDirection: 'row', gap: spacing.medium },
  tile: { flex: 1, gap: spacing.small },
});
