import { createArchiveSharing } from './archive-sharing';

const DOWNLOAD = {
  url: 'https://family.example.org/v1/family/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.zip',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function createAdapter({ hasDirectory = false } = {}) {
  const directory = { exists: hasDirectory, create: jest.fn(), delete: jest.fn() };
  const downloadFileAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/archives/export.zip' });
  const fileSystem = {
    Directory: jest.fn(() => directory),
    File: Object.assign(jest.fn(), { downloadFileAsync }),
    Paths: { cache: 'file:///cache' },
  };
  const keepAwakeTags = new Set<string | undefined>();
  const keepAwake = {
    activateKeepAwakeAsync: async (tag?: string) => void keepAwakeTags.add(tag),
    deactivateKeepAwake: async (tag?: string) => void keepAwakeTags.delete(tag),
  };
  const adapter = createArchiveSharing(fileSystem, { shareAsync: jest.fn() }, keepAwake);
  return { adapter, directory, downloadFileAsync, keepAwakeTags };
}

test('an archive that a previous process left is deleted at startup', () => {
  const { directory } = createAdapter({ hasDirectory: true });

  expect(directory.delete).toHaveBeenCalledTimes(1);
});

test('a download passes its headers and abort signal to the native module', async () => {
  const { adapter, downloadFileAsync } = createAdapter();

  await adapter.downloadArchive(DOWNLOAD);

  expect(downloadFileAsync.mock.lastCall[2]).toMatchObject({ headers: DOWNLOAD.headers, signal: DOWNLOAD.signal });
});

test('the screen is kept awake during a download', () => {
  const { adapter, downloadFileAsync, keepAwakeTags } = createAdapter();
  downloadFileAsync.mockReturnValue(new Promise(() => undefined));

  void adapter.downloadArchive(DOWNLOAD);

  expect(keepAwakeTags.size).toBe(1);
});

test('a failed download stops keeping the screen awake', async () => {
  const { adapter, downloadFileAsync, keepAwakeTags } = createAdapter();
  downloadFileAsync.mockRejectedValue(new Error('The network connection was lost.'));

  await expect(adapter.downloadArchive(DOWNLOAD)).rejects.toThrow();

  expect(keepAwakeTags.size).toBe(0);
});

test.each([
  ['Unable to download a file: response has status: 429', 429],
  ['Unable to download a file: response has status 403', 403],
  ['The network connection was lost.', null],
])('the native error %j has the httpStatus %j', async (message, httpStatus) => {
  const { adapter, downloadFileAsync } = createAdapter();
  downloadFileAsync.mockRejectedValue(new Error(message));

  await expect(adapter.downloadArchive(DOWNLOAD)).rejects.toMatchObject({ httpStatus });
});
