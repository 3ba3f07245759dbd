import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../design/skeleton';
import { useTheme } from '../../design/theme';
import { CONTROL_HEIGHT, radius, spacing } from '../../design/tokens';
import { useSheetStyles } from '../../design/use-sheet-styles';

/** The shape of the map and its sheet. */
export function MapSkeleton(): ReactNode {
  const { colors } = useTheme();
  const { backgroundStyle } = useSheetStyles();
  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.sheet, backgroundStyle]}>
        <Skeleton label="Loading the map">
          <View style={styles.row}>
            <SkeletonBlock width={48} height={48} borderRadius={radius.pill} />
            <View style={styles.texts}>
              <SkeletonBlock width="60%" height={20} />
              <SkeletonBlock width="45%" height={13} />
            </View>
          </View>
          <SkeletonBlock width="85%" height={29} borderRadius={radius.control} />
          <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.control} />
        </Skeleton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'flex-end' },
  sheet: { padding: spacing.large, paddingTop: spacing.xxlarge },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, gap: spacing.small },
});
