import type { Photo } from '@family-safety/contract/photos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../design/skeleton';
import { Text } from '../../design/text';
import { useTheme } from '../../design/theme';
import { radius, spacing } from '../../design/tokens';
import { Touchable } from '../../design/touchable';
import { MediaImage } from '../media/media-image';
import { usePhotoCaption } from './use-photo-caption';

export const COLUMN_COUNT = 3;

/** Half of the gap between two tiles. */
export const TILE_MARGIN = spacing.tiny;

interface PhotoTileProps {
  photo: Photo;
  timeZone: string;
  onPress: () => void;
}

export function PhotoTile({ photo, timeZone, onPress }: PhotoTileProps): ReactNode {
  const { colors } = useTheme();
  const { time, shortTime, requester } = usePhotoCaption(photo, timeZone);
  return (
    <Touchable
      label={`Photo, ${time}, ${requester}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceMuted }]}
    >
      <MediaImage mediaPath={photo.thumbnailUrl} contentFit="cover" />
      <View style={styles.badge}>
        <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
          {shortTime}
        </Text>
      </View>
    </Touchable>
  );
}

/** One row of the grid. A column without a tile stays empty. */
export function PhotoTileRow({ tiles }: { tiles: ReactNode[] }): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {tiles[columnIndex]}
        </View>
      ))}
    </View>
  );
}

export function PhotoGridSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  const { colors } = useTheme();
  const tiles = Array<ReactNode>(COLUMN_COUNT).fill(<View style={[styles.tile, { backgroundColor: colors.border }]} />);
  return (
    <Skeleton label="Loading photos">
      <View style={styles.rows}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <PhotoTileRow key={rowIndex} tiles={tiles} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: TILE_MARGIN, borderRadius: radius.control, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: 'rgba(13, 16, 27, 0.65)',
  },
  rows: { gap: 2 * TILE_MARGIN },
  row: { flexDirection: 'row', margin: -TILE_MARGIN },
  column: { flex: 1 },
});
