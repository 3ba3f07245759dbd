import type { PhotoPicker } from '@family-safety/mobile/src/platform/photo-picker';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp',
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) return null;
    return { uri: URL.createObjectURL(file), contentType: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
