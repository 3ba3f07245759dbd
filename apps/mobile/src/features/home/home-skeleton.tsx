import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTileRow } from '../../design/action-tile';
import { Card } from '../../design/card';
import { ChipRow } from '../../design/chip';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { radius, spacing } from '../../design/tokens';
import { useTextSpace } from '../../design/use-text-space';
import { MAP_PREVIEW_HEIGHT } from '../locations/device-map-preview';

const ACTION_TILE_COUNT = 4;

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading your family">
      <DeviceCardSkeleton />
      <DeviceCardSkeleton />
    </Skeleton>
  );
}

function DeviceCardSkeleton(): ReactNode {
  const { isShort } = useTextSpace();
  return (
    <Card style={styles.card}>
      {!isShort && <SkeletonBlock height={MAP_PREVIEW_HEIGHT} borderRadius={0} />}
      <View style={styles.content}>
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="70%" height={13} />
        <ChipRow>
          <SkeletonBlock width={136} height={29} borderRadius={radius.control} />
          <SkeletonBlock width={68} height={29} borderRadius={radius.control} />
        </ChipRow>
        <ActionTileRow>
          {Array.from({ length: ACTION_TILE_COUNT }, (_, tileIndex) => (
            <View key={tileIndex} style={styles.actionTile}>
              <SkeletonBlock height={57} borderRadius={radius.control} />
            </View>
          ))}
        </ActionTileRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: spacing.medium, padding: spacing.large },
  actionTile: { flex: 1 },
});
