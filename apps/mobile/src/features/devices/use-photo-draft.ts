import type { Device } from '@family-safety/contract/devices';
import { useState } from 'react';
import { useMediaSource } from '../media/use-media-source';
import { useDeleteChildPhotoMutation, useSetChildPhotoMutation } from './devices.api';
import type { ChildPhoto } from './photo-field';

interface PhotoDraft {
  photo: ChildPhoto | null;
  isChanged: boolean;
  setPhoto: (photo: ChildPhoto | null) => void;
  savePhoto: () => Promise<void>;
}

/** Holds a change to the photo of `device` until `savePhoto` uploads the new photo or deletes the old one. */
export function usePhotoDraft({ id: deviceId, photoUrl }: Device): PhotoDraft {
  const [setChildPhoto] = useSetChildPhotoMutation();
  const [deleteChildPhoto] = useDeleteChildPhotoMutation();
  const savedSource = useMediaSource(photoUrl);
  // Undefined means unchanged, and null means removed.
  const [newPhoto, setNewPhoto] = useState<ChildPhoto | null>();

  async function savePhoto(): Promise<void> {
    if (newPhoto === null) await deleteChildPhoto(deviceId).unwrap();
    if (newPhoto?.upload) await setChildPhoto({ deviceId, upload: newPhoto.upload }).unwrap();
  }

  const isChanged = newPhoto !== undefined;
  const savedPhoto = savedSource && { source: savedSource };
  return { photo: isChanged ? newPhoto : savedPhoto, isChanged, setPhoto: setNewPhoto, savePhoto };
}
