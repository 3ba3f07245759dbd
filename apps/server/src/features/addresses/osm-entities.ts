import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { AppError } from '../../app-error';

export type OsmTags = Partial<Record<string, string>>;

export type OsmEntity =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; id: number; refs: number[]; tags?: OsmTags }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[]; tags?: OsmTags }
  /** The file's header. */
  | { type?: undefined };

/** A PBF file names the type of its first block within these bytes. */
const SIGNATURE_RANGE = { start: 0, end: 15 };

/** Returns the size of the file in bytes. */
async function checkPbfFile(filePath: string): Promise<number> {
  const signature = await buffer(createReadStream(filePath, SIGNATURE_RANGE)).catch((cause: unknown) => {
    throw new AppError('invalid_input', `Cannot read the file: filePath=${filePath} (${String(cause)})`, { cause });
  });
  if (!signature.includes('OSMHeader'))
    throw new AppError('invalid_input', `Not an OpenStreetMap .osm.pbf file: filePath=${filePath}`);
  return (await stat(filePath)).size;
}

/** Passes each block of the file's entities to `handleEntities`, and the fraction read so far to `onProgress`. */
export async function scanOsmFile(
  filePath: string,
  handleEntities: (entities: OsmEntity[]) => void,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const byteCount = await checkPbfFile(filePath);
  const file = createReadStream(filePath);
  try {
    // The parser throws from `write`. `pipeline` catches that when its source is an iterator, but not when it is a stream.
    await pipeline(file.iterator(), new OSMTransform(), async (blocks: AsyncIterable<OsmEntity[]>) => {
      for await (const entities of blocks) {
        handleEntities(entities);
        onProgress(file.bytesRead / byteCount);
      }
    });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('invalid_input', `The file is truncated or corrupt: filePath=${filePath}`, { cause });
  }
}
