export interface ArchiveDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

export class DownloadError extends Error {
  /** Null if the connection or the phone's storage failed. */
  readonly httpStatus: number | null;

  constructor(httpStatus: number | null, options?: ErrorOptions) {
    super(`Download failed: httpStatus=${String(httpStatus)}`, options);
    this.httpStatus = httpStatus;
  }
}

/** Passes a zip archive from the server to another app through a temporary file, without loading it into memory. */
export interface ArchiveSharing {
  /** Resolves with the URI of the temporary file. An error response rejects with a `DownloadError`. */
  downloadArchive(download: ArchiveDownload): Promise<string>;
  /** Opens the share sheet, and resolves when it closes. On Android the chosen app can read the file later. */
  shareArchive(uri: string): Promise<void>;
  /** Deletes every temporary file, complete or partial. */
  deleteArchives(): void;
}
