import {
  MessageSchema,
  ThreadSchema,
  type Message,
  type TextMessageInput,
  type Thread,
} from '@family-safety/contract/chat';
import type { Upload } from '@family-safety/contract/media';
import { createListSchema, createPageSchema, type List, type Page } from '@family-safety/contract/primitives';
import { api } from '../../store/api';
import { updateCachedData } from '../../store/cache-writes';
import type { AppThunk } from '../../store/store';
import { buildUploadRequest } from '../media/build-upload-request';
import { mergeMessages, mergeNewestPage, truncatePage } from './message-pages';

const MessagePageSchema = createPageSchema(MessageSchema);

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.query<Thread[], void>({
      query: () => '/v1/threads',
      rawResponseSchema: createListSchema(ThreadSchema),
      transformResponse: ({ items }: List<Thread>) => items,
      providesTags: ['Threads'],
    }),
    /** Fetches the newest page. The cache entry also accumulates older pages and the messages of socket events. */
    listMessages: build.query<Page<Message>, string>({
      query: (deviceId) => `/v1/devices/${deviceId}/messages`,
      rawResponseSchema: MessagePageSchema,
      merge: mergeNewestPage,
      providesTags: (_page, _error, deviceId) => [{ type: 'Messages', id: deviceId }],
    }),
    /** A mutation, because its result joins the cache entry of `listMessages`. */
    fetchOlderMessages: build.mutation<Page<Message>, { deviceId: string; cursor: string }>({
      query: ({ deviceId, cursor }) => ({ url: `/v1/devices/${deviceId}/messages`, params: { cursor } }),
      rawResponseSchema: MessagePageSchema,
    }),
    sendTextMessage: build.mutation<Message, TextMessageInput & { deviceId: string }>({
      query: ({ deviceId, ...body }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/messages`, body }),
      responseSchema: MessageSchema,
    }),
    sendVoiceMessage: build.mutation<Message, { deviceId: string; id: string; waveform: number[]; upload: Upload }>({
      query: ({ deviceId, id, waveform, upload }) =>
        buildUploadRequest(`/v1/devices/${deviceId}/voice-messages/${id}?waveform=${waveform.join()}`, upload),
      responseSchema: MessageSchema,
    }),
    markThreadRead: build.mutation<void, { deviceId: string; sequence: number }>({
      query: ({ deviceId, ...body }) => ({ method: 'POST', url: `/v1/devices/${deviceId}/messages/read`, body }),
      invalidatesTags: ['Threads'],
    }),
  }),
});

export function cacheMessage(message: Message): AppThunk {
  const { deviceId } = message;
  return (dispatch, getState) => {
    const endpoint = chatApi.endpoints.listMessages;
    const tag = { type: 'Messages', id: deviceId } as const;
    dispatch(
      updateCachedData({ endpoint, argument: deviceId, tag }, (page) => {
        page.items = mergeMessages(page.items, [message]);
      }),
    );
    // After a failed first fetch, there is no page to add `message` to.
    if (!endpoint.select(deviceId)(getState()).data) dispatch(api.util.invalidateTags([tag]));
  };
}

export function truncateCachedThread(deviceId: string, messageCount: number): AppThunk {
  return (dispatch) => {
    dispatch(chatApi.util.updateQueryData('listMessages', deviceId, (page) => truncatePage(page, messageCount)));
  };
}

export const { useListThreadsQuery, useListMessagesQuery, useFetchOlderMessagesMutation, useMarkThreadReadMutation } =
  chatApi;
