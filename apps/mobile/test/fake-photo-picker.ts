import type { PickedPhoto } from '../src/platform/photo-picker';

export const PICKED_PHOTO: PickedPhoto = {
  uri: 'file:///cache/photo.jpg',
  contentType: 'image/jpeg',
  bytes: Uint8Array.of(255, 216, 255),
};

/** A picker in which the user always chooses `PICKED_PHOTO`. */
export const fakePhotoPicker = { pickPhoto: async () => PICKED_PHOTO };
