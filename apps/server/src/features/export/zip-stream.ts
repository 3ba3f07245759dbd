import { once } from 'node:events';
import { addAbortSignal, type Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  path: string;
  content: Readable;
  /** False stores `content` as it is. */
  isCompressible: boolean;
}

/**
 * Takes an entry from `entries` only after the previous one has been written, so a slow reader slows the source.
 * Destroying the result ends the iteration. A failing entry destroys the result before the archive is complete.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipArchive();
  const abortController = new AbortController();
  const { signal } = abortController;
  archive.once('close', () => abortController.abort());

  async function appendEntries(): Promise<void> {
    for await (const { path, content, isCompressible } of entries) {
      // Archiver neither listens for the errors of a source nor destroys it.
      addAbortSignal(signal, content).once('error', (error) => archive.destroy(error));
      // Archiver reports a destroyed source as an error.
      if (signal.aborted) return;
      await once(archive.append(content, { name: path, store: !isCompressible }), 'entry', { signal });
    }
    await archive.finalize();
  }

  appendEntries().catch((error: unknown) => archive.destroy(error as Error));
  return archive;
}
