import * as v from 'valibot';
import { IdSchema } from './primitives';

export const MAX_PHOTO_BYTES = 10 * 1024 ** 2;
/** The server reduces a child's photo to this size, so the app uploads no larger one. */
export const CHILD_PHOTO_SIDE_PX = 512;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_MEDIA_BYTES_PER_FAMILY = 5 * 1024 ** 3;

/** An upload is the file's bytes as the request body, with its media type in `Content-Type`. */
export const UploadSchema = v.object(
  { contentType: v.string(), bytes: v.instance(Uint8Array) },
  'Expected a file as the request body, with an image/* or audio/* Content-Type',
);
export type Upload = v.InferOutput<typeof UploadSchema>;

export const MediaParamsSchema = v.object({ mediaId: IdSchema });
