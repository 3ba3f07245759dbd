import type { ChatEvent } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import type { StoreApi } from 'zustand/vanilla';
import type { WatchCore } from '../watch-core';

/** Keeps the store's JSON below 64 KB when every message has the maximum length. */
const MAX_STORED_MESSAGE_COUNT = 40;
const UPLOAD_RETRY_DELAY_MS = 2 * SECOND_MS;

export interface WatchMessage extends Omit<ChatEvent, 'type'> {
  /** `unread` and `read` are the states of a received message. */
  state: 'unread' | 'read' | 'sending' | 'sent' | 'failed';
}

export interface Chat {
  /** `messages` is oldest first. */
  store: StoreApi<{ messages: WatchMessage[] }>;
  sendText: (body: string) => void;
  sendVoice: (clip: Blob, details: { durationS: number; waveform: number[] }) => void;
  sendPhoto: (photo: Blob) => void;
  markRead: (messageId: string) => void;
}

/** Repeats the upload until the server has stored or refused `file`. Resolves with whether it was stored. */
async function uploadFile({ client }: WatchCore, path: string, file: Blob): Promise<boolean> {
  for (;;) {
    const response = client.isConnected ? await client.transferFile(path, file).catch(() => null) : null;
    if (response && response.status < 500 && response.status !== 429) return response.ok;
    await new Promise((resolve) => setTimeout(resolve, UPLOAD_RETRY_DELAY_MS));
  }
}

export function attachChat(core: WatchCore): Chat {
  const store = core.featureStores.createFamilyStore<{ messages: WatchMessage[] }>('chat', { messages: [] });
  let previousMessagesSent = Promise.resolve();

  function addMessage(message: WatchMessage): void {
    store.setState(({ messages }) => ({ messages: [...messages, message].slice(-MAX_STORED_MESSAGE_COUNT) }));
  }

  function setMessageState(messageId: string, state: WatchMessage['state']): void {
    store.setState(({ messages }) => ({
      messages: messages.map((message) => (message.messageId === messageId ? { ...message, state } : message)),
    }));
  }

  /** Each message waits for the previous one, so that a text cannot overtake an upload. */
  function queueMessage(
    content: Pick<WatchMessage, 'kind'> & Partial<WatchMessage>,
    transmit: (uplinkId: string) => Promise<boolean>,
  ): void {
    const messageId = crypto.randomUUID();
    const emptyFields = { senderName: null, body: null, mediaUrl: null, durationS: null };
    addMessage({ ...emptyFields, ...content, messageId, createdAt: new Date().toISOString(), state: 'sending' });
    previousMessagesSent = previousMessagesSent.then(async () => {
      setMessageState(messageId, (await transmit(messageId)) ? 'sent' : 'failed');
    });
  }

  core.onEvent('chat', (event) => {
    const { messageId } = event;
    const isRepeat = store.getState().messages.some((message) => message.messageId === messageId);
    if (!isRepeat) addMessage({ ...event, state: 'unread' });
    void core.client.send({ type: 'chat_receipt', messageId, status: 'delivered' });
  });

  return {
    store,
    sendText: (body) =>
      queueMessage({ kind: 'text', body }, async (id) => (await core.client.send({ type: 'chat', id, body })).ok),
    sendVoice: (clip, { durationS, waveform }) =>
      queueMessage({ kind: 'voice', durationS }, (id) =>
        uploadFile(core, `/v1/watch/voice-messages/${id}?waveform=${waveform.join()}`, clip),
      ),
    sendPhoto: (photo) =>
      queueMessage({ kind: 'photo' }, (id) => uploadFile(core, `/v1/watch/photo-messages/${id}`, photo)),
    markRead(messageId) {
      setMessageState(messageId, 'read');
      void core.client.send({ type: 'chat_receipt', messageId, status: 'read' });
    },
  };
}
