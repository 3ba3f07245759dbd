import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../platform/photo-picker';

const UPLOAD_WIDTH_PX = 1024;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    const asset = assets?.[0];
    if (!asset) return null;

    // The library can return HEIC, which the server does not read. Re-encoding also removes the photo's location.
    const image = await ImageManipulator.manipulate(asset.uri).resize({ width: UPLOAD_WIDTH_PX }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri, contentType: 'image/jpeg', bytes: await new File(uri).bytes() };
  },
};
