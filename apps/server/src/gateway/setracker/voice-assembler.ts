import { AppError } from '../../app-error';
import type { VoiceChunk } from './decode-message';

// A clip of 60 s at the highest bit rate has 96,006 bytes, in 94 chunks.
const MAX_CLIP_BYTES = 128 * 1024;
const MAX_CHUNK_COUNT = 256;

/** Joins the chunks of one voice clip at a time. A repeated chunk replaces its first copy. */
export class VoiceAssembler {
  private fileName = '';
  private chunks: Buffer[] = [];

  /** Returns the clip if this is its last chunk, and null otherwise. */
  addChunk({ fileName, chunkNumber, chunkCount, bytes }: VoiceChunk): Buffer | null {
    const earlierChunks = fileName === this.fileName ? this.chunks.slice(0, chunkNumber - 1) : [];
    const chunks = [...earlierChunks, bytes];
    if (chunkNumber !== chunks.length || chunkNumber > chunkCount) {
      throw new AppError(
        'media_invalid',
        `Invalid chunkNumber: expected ${chunks.length}, received ${chunkNumber}; chunkCount=${chunkCount}`,
      );
    }
    const byteCount = chunks.reduce((total, chunk) => total + chunk.length, 0);
    if (byteCount > MAX_CLIP_BYTES || chunkCount > MAX_CHUNK_COUNT) {
      throw new AppError('payload_too_large', `Voice clip too large: byteCount=${byteCount}, chunkCount=${chunkCount}`);
    }
    this.fileName = fileName;
    this.chunks = chunks;
    return chunkNumber === chunkCount ? Buffer.concat(chunks) : null;
  }
}
