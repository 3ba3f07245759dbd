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
    const context = ImageManipulator.manipulate(asset.uri);
    const image = await context.resize({ width: UPLOAD_WIDTH_PX }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    // Each holds a decoded bitmap in native memory until it is released or garbage-collected.
    context.release();
    image.release();
    return { uri, contentType: 'image/jpeg', bytes: await new File(uri).bytes() };
  },
};
