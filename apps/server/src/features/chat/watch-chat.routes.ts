import { MAX_VOICE_BYTES, VoiceQuerySchema, WatchMessageParamsSchema } from '@family-safety/contract/chat';
import { MAX_PHOTO_BYTES, UploadSchema } from '@family-safety/contract/media';
import { NoContentSchema } from '@family-safety/contract/primitives';
import type { HttpServer } from '../../http/http-server';
import { VOICE_CONTENT_TYPES } from '../media/measure-voice-clip';
import { PHOTO_CONTENT_TYPES } from '../media/sanitize-photo';
import type { ChatDependencies } from './post-message.service';
import { receiveWatchPhoto, receiveWatchVoice } from './watch-chat.service';

export function registerWatchChatRoutes(server: HttpServer, dependencies: ChatDependencies): void {
  server.put(
    '/v1/watch/voice-messages/:uplinkId',
    {
      bodyLimit: MAX_VOICE_BYTES,
      schema: {
        summary: 'Send a voice message from the watch',
        consumes: VOICE_CONTENT_TYPES,
        params: WatchMessageParamsSchema,
        querystring: VoiceQuerySchema,
        body: UploadSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ watch, params, query, body, now }, reply) => {
      await receiveWatchVoice(dependencies, { watch, ...params, now }, { ...body, ...query });
      return reply.code(204).send();
    },
  );

  server.put(
    '/v1/watch/photo-messages/:uplinkId',
    {
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Send a photo from the watch to the chat',
        consumes: PHOTO_CONTENT_TYPES,
        params: WatchMessageParamsSchema,
        body: UploadSchema,
        response: { 204: NoContentSchema },
      },
    },
    async ({ watch, params, body, now }, reply) => {
      await receiveWatchPhoto(dependencies, { watch, ...params, now }, body);
      return reply.code(204).send();
    },
  );
}
