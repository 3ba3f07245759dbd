import { DeviceParamsSchema } from '@family-safety/contract/devices';
import { MAX_PHOTO_BYTES, UploadSchema } from '@family-safety/contract/media';
import { PhotoParamsSchema, PhotoSchema, PhotoUploadParamsSchema } from '@family-safety/contract/photos';
import { createPageSchema, NoContentSchema } from '@family-safety/contract/primitives';
import { SequencePageQuerySchema } from '@family-safety/contract/sequence-cursor';
import type { HttpServer } from '../../http/http-server';
import type { MediaDependencies } from '../media/media.service';
import { PHOTO_CONTENT_TYPES } from '../media/sanitize-photo';
import { deletePhoto, listPhotos, savePhoto } from './photos.service';

export function registerPhotoRoutes(server: HttpServer, dependencies: MediaDependencies): void {
  server.get(
    '/v1/devices/:deviceId/photos',
    {
      schema: {
        summary: 'List the photos that a watch took on request, newest first',
        params: DeviceParamsSchema,
        querystring: SequencePageQuerySchema,
        response: { 200: createPageSchema(PhotoSchema) },
      },
    },
    ({ userId, params, query }) => listPhotos(dependencies.database, { userId, ...params }, query.cursor),
  );

  server.delete(
    '/v1/devices/:deviceId/photos/:photoId',
    { schema: { summary: 'Delete a photo', params: PhotoParamsSchema, response: { 204: NoContentSchema } } },
    async ({ userId, params }, reply) => {
      await deletePhoto(dependencies.database, { userId, ...params });
      return reply.code(204).send();
    },
  );

  server.put(
    '/v1/watch/photos/:commandId',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Upload the result of a photo command',
        consumes: PHOTO_CONTENT_TYPES,
        params: PhotoUploadParamsSchema,
        body: UploadSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ watch, params, body, now }, reply) => {
      await savePhoto(dependencies, { ...watch, ...params }, body, now);
      return reply.code(204).send();
    },
  );
}
