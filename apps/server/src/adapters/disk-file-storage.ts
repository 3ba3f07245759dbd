import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from '../features/media/file-storage';

export async function createDiskFileStorage(directory: string): Promise<FileStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });

  return {
    write: (key, bytes) => writeFile(path.join(directory, key), bytes, { mode: 0o600, flush: true }),
    async read(key, range) {
      const file = await open(path.join(directory, key));
      return file.createReadStream(range);
    },
    delete: (key) => rm(path.join(directory, key), { force: true }),
  };
}
