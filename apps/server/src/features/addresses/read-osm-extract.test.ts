import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { encodeOsmFile } from '../../../test/osm-file';
import { AppError } from '../../app-error';
import { readOsmExtract } from './read-osm-extract';

const LINE = [
  { lat: 10.77, lng: 106.7 },
  { lat: 10.78, lng: 106.7 },
];
const STREET = { tags: { highway: 'residential', name: 'Phó Đức Chính' }, positions: LINE };

const directory = await mkdtemp(path.join(tmpdir(), 'family-safety-osm-'));
afterAll(() => rm(directory, { recursive: true }));

async function readBytes(bytes: Buffer | string, onProgress = vi.fn()) {
  const filePath = path.join(directory, 'extract.osm.pbf');
  await writeFile(filePath, bytes);
  return readOsmExtract(filePath, onProgress);
}

test('a named street is read with the positions of its nodes', async () => {
  expect(await readBytes(encodeOsmFile([STREET]))).toEqual([{ name: 'Phó Đức Chính', kind: 'street', vertices: LINE }]);
});

test('only selected kinds of named place are read', async () => {
  const school = { tags: { amenity: 'school', name: 'Riverside School' }, positions: [LINE[0]] };
  const kiosk = { tags: { shop: 'kiosk', name: 'Cheap SIM cards' }, positions: [LINE[1]] };

  expect(await readBytes(encodeOsmFile([school, kiosk]))).toEqual([
    { name: 'Riverside School', kind: 'school', vertices: [LINE[0]] },
  ]);
});

test('a place that is mapped as a multipolygon is read with its outer ring', async () => {
  const ring = [...LINE, { lat: 10.78, lng: 106.71 }, LINE[0]];
  const park = { tags: { leisure: 'park', name: 'Lotus Park' }, positions: ring, isMultipolygon: true };

  expect(await readBytes(encodeOsmFile([park]))).toEqual([{ name: 'Lotus Park', kind: 'park', vertices: ring }]);
});

test('the progress ends at 1', async () => {
  const onProgress = vi.fn();

  await readBytes(encodeOsmFile([STREET]), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a missing file is reported as such', async () => {
  await expect(readOsmExtract(path.join(directory, 'missing.osm.pbf'), vi.fn())).rejects.toThrow(
    /Cannot read the file.*no such file/,
  );
});

test.for(['', '<?xml version="1.0"?><osm></osm>'])('the content %j is reported as not PBF', async (content) => {
  await expect(readBytes(content)).rejects.toThrow('Not an OpenStreetMap .osm.pbf file');
});

test('a truncated file is reported as such', async () => {
  await expect(readBytes(encodeOsmFile([STREET]).subarray(0, -5))).rejects.toThrow('truncated or corrupt');
});

test('a file with a corrupt block is reported as such', async () => {
  const bytes = encodeOsmFile([STREET]);

  await expect(readBytes(bytes.fill(0xff, bytes.length - 20))).rejects.toThrow('truncated or corrupt');
});

test('a file cut at any byte is refused', async () => {
  const bytes = encodeOsmFile([STREET]);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (length) =>
      expect(readBytes(bytes.subarray(0, length)))
        .rejects.toThrow(AppError)
        .then(() => true),
    ),
  );
});
