import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../design/button';
import { EmptyState } from '../../design/empty-state';
import { StackHeader } from '../../design/headers';
import { IconIllustration } from '../../design/illustrations/icon-illustration';
import { Screen, ScrollScreen } from '../../design/screen';
import { spacing } from '../../design/tokens';
import { useRefreshControl } from '../../design/use-refresh-control';
import { ErrorState } from '../../errors/error-state';
import type { QueryStatus } from '../../errors/query-status';
import { StaleDataBanner } from '../../errors/stale-data-banner';
import { TimeZoneNote } from '../../formatting/time-zone-note';
import { NextPageFooter } from '../../paging/next-page-footer';
import { usePagedItems } from '../../paging/use-paged-items';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { GalleryViewer } from './gallery-viewer';
import { COLUMN_COUNT, PhotoGridSkeleton, PhotoTile, TILE_MARGIN } from './photo-tile';
import { useListPhotosInfiniteQuery } from './photos.api';

export function PhotosScreen({ device }: DeviceSummaryProps): ReactNode {
  const query = useListPhotosInfiniteQuery(device.id);
  const refreshControl = useRefreshControl(query.refetch);
  const insets = useSafeAreaInsets();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const { items: photos, preloadNextPage } = usePagedItems(query);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const header = <StackHeader title={`Photos from ${device.childName}'s watch`} />;

  function selectPhoto(photoId: string | null): void {
    setOpenPhotoId(photoId);
    if (photoId === photos.at(-1)?.id) preloadNextPage();
  }

  if (photos.length === 0) {
    return (
      <ScrollScreen header={header}>
        <GalleryFallback device={device} query={query} hasLoaded={query.currentData !== undefined} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PhotoTile photo={item} timeZone={device.timeZone} onPress={() => selectPhoto(item.id)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={preloadNextPage}
        ListHeaderComponent={
          <View style={styles.notes}>
            <StaleDataBanner query={query.isFetchNextPageError ? undefined : query} />
            <TimeZoneNote device={device} />
          </View>
        }
        ListFooterComponent={
          <NextPageFooter
            query={query}
            buttonLabel="Show earlier photos"
            endNote="Photos are kept until an admin deletes them."
            style={[styles.footer, { marginBottom: insets.bottom }]}
          />
        }
        contentContainerStyle={styles.list}
      />
      {openPhoto && (
        <GalleryViewer photo={openPhoto} photos={photos} timeZone={device.timeZone} onSelect={selectPhoto} />
      )}
    </Screen>
  );
}

function GalleryFallback({
  device,
  query,
  hasLoaded,
}: DeviceSummaryProps & { query: QueryStatus; hasLoaded: boolean }): ReactNode {
  if (!hasLoaded && query.error !== undefined) return <ErrorState title="We couldn't load the photos" query={query} />;
  if (!hasLoaded) return <PhotoGridSkeleton rowCount={4} />;
  return (
    <>
      <StaleDataBanner query={query} />
      <EmptyState
        illustration={<IconIllustration icon={Images} tone="primary" />}
        title="No photos yet"
        message={`Ask the watch for a photo to see what's around ${device.childName}.`}
      >
        <Button label="Go to Remote control" onPress={() => router.dismissTo(`/devices/${device.id}/remote-control`)} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.large - TILE_MARGIN },
  notes: { gap: spacing.small, paddingHorizontal: TILE_MARGIN, paddingBottom: spacing.tiny },
  footer: { paddingHorizontal: TILE_MARGIN, paddingTop: spacing.large, paddingBottom: spacing.xxlarge },
});
