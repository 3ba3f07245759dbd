import { MediaParamsSchema } from '@family-safety/contract/media';
import type { HttpServer } from '../../http/http-server';
import { getMemberMedia, getWatchMedia, type MediaDependencies } from './media.service';
import { sendMedia } from './send-media';

export function registerMediaRoutes(server: HttpServer, { database, fileStorage }: MediaDependencies): void {
  server.get(
    '/v1/media/:mediaId',
    { schema: { summary: 'Download a file, or a byte range of it', params: MediaParamsSchema } },
    async ({ userId, params }, reply) =>
      sendMedia(reply, fileStorage, await getMemberMedia(database, userId, params.mediaId)),
  );

  server.get(
    '/v1/watch/media/:mediaId',
    { schema: { summary: "Download one of the watch's own files, or a byte range of it", params: MediaParamsSchema } },
    async ({ watch, params }, reply) =>
      sendMedia(reply, fileStorage, await getWatchMedia(database, watch.deviceId, params.mediaId)),
  );
}
