import { useState } from 'react';
import { useSetChildPhotoMutation } from '../devices/devices.api';
import type { ChildPhoto } from '../devices/photo-field';
import { useDownloadMediaMutation } from '../media/media.api';

export interface BindPhoto {
  photo: ChildPhoto | null;
  setPhoto: (photo: ChildPhoto | null) => void;
  /** Resolves with `photo` and its `upload`, which it downloads if only the server has the photo. */
  loadPhoto: () => Promise<ChildPhoto | null>;
  uploadPhoto: (deviceId: string, photo: ChildPhoto | null) => void;
  photoUpload: { isLoading: boolean; error?: unknown };
}

export function useBindPhoto(): BindPhoto {
  const [downloadMedia] = useDownloadMediaMutation();
  const [setChildPhoto, photoUpload] = useSetChildPhotoMutation();
  const [photo, setPhoto] = useState<ChildPhoto | null>(null);

  async function loadPhoto(): Promise<ChildPhoto | null> {
    if (!photo || photo.upload) return photo;
    const loadedPhoto = { ...photo, upload: await downloadMedia(photo.source.uri).unwrap() };
    setPhoto(loadedPhoto);
    return loadedPhoto;
  }

  function uploadPhoto(deviceId: string, loadedPhoto: ChildPhoto | null): void {
    if (loadedPhoto?.upload) void setChildPhoto({ deviceId, upload: loadedPhoto.upload });
    else photoUpload.reset();
  }

  return { photo, setPhoto, loadPhoto, uploadPhoto, photoUpload };
}
