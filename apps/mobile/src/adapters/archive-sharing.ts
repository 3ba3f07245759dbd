import type * as ExpoFileSystem from 'expo-file-system';
import type * as ExpoKeepAwake from 'expo-keep-awake';
import type * as ExpoSharing from 'expo-sharing';
import { DownloadError, type ArchiveSharing } from '../platform/archive-sharing';

const KEEP_AWAKE_TAG = 'archive-download';

/** expo-file-system reports the status only in the message: "status: 403" on Android, "status 403" on iOS. */
function parseHttpStatus(error: unknown): number | null {
  const match = /response has status:? (\d{3})/.exec(String(error));
  return match ? Number(match[1]) : null;
}

export function createArchiveSharing(
  { Directory, File, Paths }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'Paths'>,
  sharing: Pick<typeof ExpoSharing, 'shareAsync'>,
  keepAwake: Pick<typeof ExpoKeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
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
        // The screen's auto-lock would suspend the app, and an interrupted download cannot be resumed.
        await keepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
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
      } finally {
        await keepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
      }
    },
    shareArchive: (uri) => sharing.shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    deleteArchives,
  };
}
