import * as v from 'valibot';
import { IdSchema } from './primitives';

export const PhotosUpdatedEventSchema = v.object({ type: v.literal('photos_updated'), deviceId: IdSchema });
