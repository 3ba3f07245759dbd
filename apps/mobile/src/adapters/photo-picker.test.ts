import { createPhotoPicker } from './photo-picker';

const PICKED_URI = 'file:///cache/picked.heic';
const PICKER_DIRECTORY_URI = 'file:///cache/ImagePicker';
const JPEG_URI = 'file:///cache/encoded.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

function createPicker(assets: object[] | null = [{ uri: PICKED_URI, width: 3024 }]) {
  const deletedUris: string[] = [];
  const image = { saveAsync: async () => ({ uri: JPEG_URI }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  const File = jest.fn((uri: string) => ({
    base64: async () => '/9j/',
    bytes: async () => JPEG_BYTES,
    delete: () => deletedUris.push(uri),
  }));
  const Directory = jest.fn((...segments) => ({ exists: true, delete: () => deletedUris.push(segments.join('/')) }));
  const picker = createPhotoPicker(
    { launchImageLibraryAsync: async () => ({ assets }) },
    { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } },
    { Directory, File, Paths: { cache: 'file:///cache' } },
  );
  return { picker, context, deletedUris };
}

test('a picked photo is returned in memory as JPEG', async () => {
  const photo = await createPicker().picker.pickPhoto();

  expect(photo).toEqual({ uri: 'data:image/jpeg;base64,/9j/', contentType: 'image/jpeg', bytes: JPEG_BYTES });
});

test('a canceled picker returns null', async () => {
  expect(await createPicker(null).picker.pickPhoto()).toBeNull();
});

test.each([
  [513, [[{ width: 512 }]]],
  [512, []],
])('a photo with width=%i is resized with %j', async (width, expectedCalls) => {
  const { picker, context } = createPicker([{ uri: PICKED_URI, width }]);

  await picker.pickPhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('no copy of the photo stays on disk', async () => {
  const { picker, deletedUris } = createPicker();

  await picker.pickPhoto();

  expect(deletedUris).toEqual([PICKED_URI, PICKER_DIRECTORY_URI, JPEG_URI]);
});

test('the copy of a photo that cannot be decoded is deleted', async () => {
  const { picker, context, deletedUris } = createPicker();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(picker.pickPhoto()).rejects.toThrow('Could not load the image');

  expect(deletedUris).toEqual([PICKED_URI, PICKER_DIRECTORY_URI]);
});
