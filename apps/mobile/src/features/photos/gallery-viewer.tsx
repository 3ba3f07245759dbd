import type { Photo } from '@family-safety/contract/photos';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmRequestSheet } from '../../forms/confirm-request-sheet';
import { useHasPermission } from '../family/use-has-permission';
import { PhotoViewer } from '../media/photo-viewer';
import { ViewerButton } from '../media/viewer-button';
import { useDeletePhotoMutation } from './photos.api';
import { usePhotoCaption } from './use-photo-caption';

interface GalleryViewerProps {
  photo: Photo;
  /** The list that contains `photo`. */
  photos: Photo[];
  timeZone: string;
  /** Null closes the viewer. */
  onSelect: (photoId: string | null) => void;
}

export function GalleryViewer({ photo, photos, timeZone, onSelect }: GalleryViewerProps): ReactNode {
  const { time, requester } = usePhotoCaption(photo, timeZone);
  const canDelete = useHasPermission('delete_photos');
  const [deletePhoto] = useDeletePhotoMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const previousPhoto = photos[photos.indexOf(photo) - 1];
  const nextPhoto = photos[photos.indexOf(photo) + 1];
  const closeViewer = (): void => onSelect(null);

  return (
    <>
      <PhotoViewer
        mediaPath={photo.url}
        title={time}
        subtitle={requester}
        action={canDelete && <ViewerButton label="Delete photo" icon={Trash} onPress={() => setIsConfirming(true)} />}
        paging={{
          onPrevious: previousPhoto && (() => onSelect(previousPhoto.id)),
          onNext: nextPhoto && (() => onSelect(nextPhoto.id)),
        }}
        isCovered={isConfirming}
        onClose={closeViewer}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title="Delete this photo?"
          message="It will be deleted for the whole family. This can't be undone."
          confirmLabel="Delete for everyone"
          sendRequest={() => deletePhoto(photo).unwrap()}
          onSuccess={closeViewer}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
