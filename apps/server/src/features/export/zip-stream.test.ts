import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createZipStream } from './zip-stream';

const MEBIBYTE = 1024 ** 2;

function createEndlessSource() {
  const source = { openedStreams: [] as Readable[], isClosed: false, entries: generateEntries() };
  async function* generateEntries() {
    try {
      for (;;) {
        const content = Readable.from([Buffer.alloc(MEBIBYTE)]);
        source.openedStreams.push(content);
        yield { path: `${source.openedStreams.length}.bin`, content, isCompressible: false };
      }
    } finally {
      source.isClosed = true;
    }
  }
  return source;
}

test('an archive that nobody reads stops taking entries', async () => {
  const source = createEndlessSource();

  const archive = createZipStream(source.entries);
  for (let iteration = 0; iteration < 200; iteration += 1) await setImmediate();
  archive.destroy();

  expect(source.openedStreams.length).toBeLessThan(10);
});

test('destroying an archive closes its source and every opened stream', async () => {
  const source = createEndlessSource();
  const archive = createZipStream(source.entries);
  await once(archive, 'readable');

  archive.destroy();

  await expect.poll(() => source.isClosed && source.openedStreams.every((stream) => stream.destroyed)).toBe(true);
});

test('an archive that is destroyed between two entries reports no error', async () => {
  async function* generateEntries() {
    await setImmediate();
    yield { path: 'family.json', content: Readable.from(['{}']), isCompressible: true };
  }
  const handleError = vi.fn();

  createZipStream(generateEntries()).on('error', handleError).destroy();
  await setImmediate();

  expect(handleError).not.toHaveBeenCalled();
});

test('a failing entry fails the archive instead of completing it', async () => {
  async function* generateEntries() {
    const content = new Readable({ read: () => void content.destroy(new Error('Read failed')) });
    yield { path: 'locations.json', content, isCompressible: true };
  }

  await expect(buffer(createZipStream(generateEntries()))).rejects.toThrow('Read failed');
});
