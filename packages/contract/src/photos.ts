import * as v from 'valibot';
import { IdSchema, InstantSchema } from './primitives';

export const PHOTO_PAGE_SIZE = 30;

/** The result of a `photo` command. Both URLs are paths on the server, which require the `Authorization` header. */
export const PhotoSchema = v.object({
  id: IdSchema,
  deviceId: IdSchema,
  url: v.string(),
  thumbnailUrl: v.string(),
  /** Null once that user's account is deleted, as is `requesterName`. */
  requestedBy: v.nullable(IdSchema),
  requesterName: v.nullable(v.string()),
  createdAt: InstantSchema,
});
export type Photo = v.InferOutput<typeof PhotoSchema>;

export const PhotoParamsSchema = v.object({ deviceId: IdSchema, photoId: IdSchema });
export const PhotoUploadParamsSchema = v.object({ commandId: IdSchema });

export const PhotosUpdatedEventSchema = v.object({ type: v.literal('photos_updated'), deviceId: IdSchema });
