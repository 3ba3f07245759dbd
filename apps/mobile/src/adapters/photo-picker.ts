import { CHILD_PHOTO_SIDE_PX } from '@family-safety/contract/media';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoImageManipulator from 'expo-image-manipulator';
import type * as ExpoImagePicker from 'expo-image-picker';
import type { PhotoPicker, PickedPhoto } from '../platform/photo-picker';

const CONTENT_TYPE = 'image/jpeg';

type FileSystem = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>;
type ManipulatorModule = Pick<typeof ExpoImageManipulator, 'ImageManipulator' | 'SaveFormat'>;

/** The picker can return HEIC, which the server does not read. Re-encoding also removes the photo's location. */
async function saveAsJpeg(
  { ImageManipulator, SaveFormat }: ManipulatorModule,
  asset: ExpoImagePicker.ImagePickerAsset,
): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > CHILD_PHOTO_SIDE_PX) context.resize({ width: CHILD_PHOTO_SIDE_PX });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Each holds a decoded bitmap in native memory until it is released or garbage-collected.
  context.release();
  image.release();
  return uri;
}

async function readPhoto(file: ExpoFileSystem.File): Promise<PickedPhoto> {
  const uri = `data:${CONTENT_TYPE};base64,${await file.base64()}`;
  return { uri, contentType: CONTENT_TYPE, bytes: await file.bytes() };
}

function deletePickerFiles({ Directory, File, Paths }: FileSystem, assetUri: string): void {
  new File(assetUri).delete();
  // Android's cropper leaves a second copy here, whose URI the library does not return.
  const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
  if (pickerDirectory.exists) pickerDirectory.delete();
}

/** Both libraries write a copy of the photo to the cache directory, where it would outlive the session. */
export function createPhotoPicker(
  imagePicker: Pick<typeof ExpoImagePicker, 'launchImageLibraryAsync'>,
  manipulator: ManipulatorModule,
  fileSystem: FileSystem,
): PhotoPicker {
  return {
    async pickPhoto() {
      const { assets } = await imagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      const asset = assets?.[0];
      if (!asset) return null;

      const jpegUri = await saveAsJpeg(manipulator, asset).finally(() => deletePickerFiles(fileSystem, asset.uri));
      const jpegFile = new fileSystem.File(jpegUri);
      return readPhoto(jpegFile).finally(() => jpegFile.delete());
    },
  };
}
