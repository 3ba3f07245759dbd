import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../design/banner';
import { Button } from '../../design/button';
import { StatusLine } from '../../design/status-line';
import { MIN_TOUCH_TARGET, spacing } from '../../design/tokens';
import type { DeviceSummaryProps } from '../devices/device-summary';
import { GalleryViewer } from './gallery-viewer';
import { COLUMN_COUNT, PhotoGridSkeleton, PhotoTile, PhotoTileRow } from './photo-tile';
import { useListPhotosInfiniteQuery } from './photos.api';

/** The first row of the gallery, and a link to the rest. */
export function RecentPhotos({ device: { id: deviceId, timeZone } }: DeviceSummaryProps): ReactNode {
  const { currentData, isError, refetch } = useListPhotosInfiniteQuery(deviceId);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photos = currentData?.pages[0]?.items;

  if (!photos && isError) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Banner tone="neutral" icon={CloudAlert} message="We couldn't load the photos" action={action} />;
  }
  if (!photos) return <PhotoGridSkeleton rowCount={1} />;
  if (photos.length === 0) {
    return <StatusLine icon={Images} tone="neutral" text="Photos appear here for the whole family" />;
  }

  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const tiles = photos
    .slice(0, COLUMN_COUNT)
    .map((photo) => (
      <PhotoTile key={photo.id} photo={photo} timeZone={timeZone} onPress={() => setOpenPhotoId(photo.id)} />
    ));
  return (
    <>
      <PhotoTileRow tiles={tiles} />
      {photos.length > COLUMN_COUNT && (
        <Button
          variant="plain"
          label="See all photos"
          onPress={() => router.push(`/devices/${deviceId}/photos`)}
          style={styles.link}
        />
      )}
      {openPhoto && <GalleryViewer photo={openPhoto} photos={photos} timeZone={timeZone} onSelect={setOpenPhotoId} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_TARGET, marginTop: -spacing.small, marginBottom: -spacing.medium },
});
