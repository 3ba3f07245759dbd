import { MAX_PHOTO_PIXELS, type Upload } from '@family-safety/contract/media';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { AppError } from '../../app-error';

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// No photo is processed twice, so the operation cache would only cost time and memory.
sharp.cache(false);

export interface SanitizedPhoto extends Upload {
  longerSidePx: number;
}

function throwDecodingError(cause: unknown): never {
  throw new AppError('media_invalid', 'Invalid photo: the image data is truncated or corrupt', { cause });
}

/**
 * Detaches `buffer`. V8 allocates sharp's options in the old generation, so they keep the input until a major garbage
 * collection. Inputs that accumulate there trigger one every 130 photos of 80 kB.
 */
function releaseMemory(buffer: ArrayBuffer): void {
  structuredClone(buffer, { transfer: [buffer] });
}

async function requirePixelLimit(bytes: Uint8Array): Promise<void> {
  // `metadata` reads only the header, so it needs no pixel limit.
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwDecodingError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError(
      'payload_too_large',
      `Photo too large: expected at most ${MAX_PHOTO_PIXELS} pixels, received ${width}x${height}`,
    );
  }
}

/** Checks `upload` by its content, and re-encodes it as an upright JPEG without metadata, within `maxSidePx`. */
export async function sanitizePhoto({ contentType, bytes }: Upload, maxSidePx: number): Promise<SanitizedPhoto> {
  const detectedType = (await fileTypeFromBuffer(bytes))?.mime ?? 'unknown';
  if (detectedType !== contentType || !PHOTO_CONTENT_TYPES.includes(detectedType)) {
    throw new AppError(
      'media_invalid',
      `Invalid photo: expected JPEG, PNG or WebP with a matching Content-Type; contentType=${contentType}, detectedType=${detectedType}`,
    );
  }
  const input = new Uint8Array(bytes);
  const { data, info } = await sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    // Optimised Huffman tables save 4% of the size, and take 30% of the time.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toUint8Array()
    .finally(() => releaseMemory(input.buffer))
    .catch(async (error: unknown) => {
      // sharp's errors have no code that distinguishes an exceeded limit from corrupt data.
      await requirePixelLimit(bytes);
      throwDecodingError(error);
    });
  // sharp documents an `ArrayBuffer`, but its type also allows a shared one.
  return {
    contentType: 'image/jpeg',
    bytes: data as Uint8Array<ArrayBuffer>,
    longerSidePx: Math.max(info.width, info.height),
  };
}
