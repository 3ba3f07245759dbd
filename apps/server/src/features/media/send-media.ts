import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { AppError } from '../../app-error';
import type { ByteRange, FileStorage } from './file-storage';
import type { MediaFileRow } from './media.tables';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined, meaning the whole file, for a missing, malformed or multipart `rangeHeader` (RFC 9110, 14.2). */
function selectRange(rangeHeader: string | undefined, byteCount: number): ByteRange | undefined {
  if (!rangeHeader?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(byteCount, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new AppError('range_not_satisfiable', `Range not satisfiable: range=${rangeHeader}, byteCount=${byteCount}`);
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Streams a file that the caller has authorized, or the part of it that the request's `Range` header selects. */
export async function sendMedia(
  reply: FastifyReply,
  fileStorage: FileStorage,
  { id, contentType, byteCount }: MediaFileRow,
): Promise<FastifyReply> {
  const range = selectRange(reply.request.headers.range, byteCount);
  const stream = await fileStorage.read(id, range);
  if (range) reply.code(206).header('Content-Range', `bytes ${range.start}-${range.end}/${byteCount}`);
  return reply
    .type(contentType)
    .header('Content-Length', range ? range.end - range.start + 1 : byteCount)
    .header('Accept-Ranges', 'bytes')
    .send(stream);
}
