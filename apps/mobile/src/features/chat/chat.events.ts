import type { AppEvent } from '@family-safety/contract/app-socket';
import { api } from '../../store/api';
import type { AppThunk } from '../../store/store';
import { cacheMessage, chatApi } from './chat.api';
import { deleteEntry } from './outbox';
import { reloadThreads } from './reload-threads';

export function applyChatEvent(event: AppEvent): AppThunk {
  return (dispatch, getState) => {
    if (event.type === 'message_created') {
      dispatch(cacheMessage(event.message));
      // The event also confirms an outbox entry whose response was lost.
      dispatch(deleteEntry(event.message.id));
    }
    if (event.type === 'message_updated') {
      const { data: page } = chatApi.endpoints.listMessages.select(event.message.deviceId)(getState());
      // Caching a message from before the loaded pages would show it next to messages that do not follow it.
      if (event.message.sequence >= Number(page?.nextCursor ?? 0)) dispatch(cacheMessage(event.message));
    }
    if (event.type === 'family_updated' && event.hasErasedContent) dispatch(reloadThreads());
    if (event.type === 'message_created' || event.type === 'thread_read' || event.type === 'device_removed') {
      dispatch(api.util.invalidateTags(['Threads']));
    }
  };
}
