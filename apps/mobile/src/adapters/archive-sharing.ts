import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoSharing from 'expo-sharing';
import { DownloadError, type ArchiveSharing } from '../platform/archive-sharing';

/** expo-file-system reports the status only in the message: "status: 403" on Android, "status 403" on iOS. */
function parseHttpStatus(error: unknown): number | null {
  const match = /response has status:? (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

export function createArchiveSharing(
  { Directory, File, Paths }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>,
  sharing: Pick<typeof ExpoSharing, 'shareAsync'>,
): ArchiveSharing {
  const directory = new Directory(Paths.cache, 'archives');

  function deleteArchives(): void {
    if (directory.exists) directory.delete();
  }

  // A previous process may have been killed before it deleted its archive.
  deleteArchives();

  return {
    async downloadArchive({ url, headers, fileName, signal, onProgress }) {
      try {
        directory.create({ idempotent: true });
        const file = await File.downloadFileAsync(url, new File(directory, fileName), {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        return file.uri;
      } catch (error) {
        throw new DownloadError(parseHttpStatus(error), { cause: error });
      }
    },
    shareArchive: (uri) => sharing.shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    deleteArchives,
  };
}
