import { randomBytes, randomUUID } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import type { FileStorage } from '../src/features/media/file-storage';

/** Defines the tests that every `FileStorage` has to pass. */
export function defineFileStorageTests(getStorage: () => FileStorage): void {
  async function writeFile(bytes: Uint8Array = Buffer.from('0123456789')): Promise<string> {
    const key = randomUUID();
    await getStorage().write(key, bytes);
    return key;
  }

  test('a file of 5 MiB is read back unchanged', async () => {
    const writtenBytes = randomBytes(5 * 1024 ** 2);
    const key = await writeFile(writtenBytes);

    const readBytes = await buffer(await getStorage().read(key));

    expect(readBytes.equals(writtenBytes)).toBe(true);
  });

  test('a range includes its end', async () => {
    const key = await writeFile();

    expect(await text(await getStorage().read(key, { start: 2, end: 5 }))).toBe('2345');
  });

  test('a second write replaces the file', async () => {
    const key = await writeFile();

    await getStorage().write(key, Buffer.from('new'));

    expect(await text(await getStorage().read(key))).toBe('new');
  });

  test('reading an unknown key rejects', async () => {
    await expect(getStorage().read(randomUUID())).rejects.toThrow();
  });

  test('a deleted file cannot be read', async () => {
    const key = await writeFile();

    await getStorage().delete(key);

    await expect(getStorage().read(key)).rejects.toThrow();
  });

  test('deleting a file keeps the others', async () => {
    const [deletedKey, keptKey] = await Promise.all([writeFile(), writeFile()]);

    await getStorage().delete(deletedKey);

    expect(await text(await getStorage().read(keptKey))).toBe('0123456789');
  });

  test('deleting an unknown key resolves', async () => {
    await expect(getStorage().delete(randomUUID())).resolves.toBeUndefined();
  });
}
