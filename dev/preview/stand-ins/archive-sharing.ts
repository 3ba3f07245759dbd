import { DownloadError, type ArchiveSharing } from '@family-safety/mobile/src/platform/archive-sharing';

const fileNamesByUri = new Map<string, string>();

/** Keeps an archive in memory, and saves it as a browser download in place of the share sheet. */
export const archiveSharing: ArchiveSharing = {
  async downloadArchive({ url, headers, fileName, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new DownloadError(response.status);
    const archive = await response.blob();
    onProgress(archive.size);
    const uri = URL.createObjectURL(archive);
    fileNamesByUri.set(uri, fileName);
    return uri;
  },
  shareArchive(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
    return Promise.resolve();
  },
  deleteArchives() {
    for (const uri of fileNamesByUri.keys()) URL.revokeObjectURL(uri);
    fileNamesByUri.clear();
  },
};
