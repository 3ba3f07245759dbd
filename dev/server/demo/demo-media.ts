import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { WatchClient } from '@family-safety/watch-client/watch-client';

const VOICE_WAVEFORM = '3,100,55,67,71,86,72,30,100,34,72,42,12,50,77,61,25,58,90,81,36,35,72,6';

/** The voice message is synthesized speech. */
const UPLOADS = {
  voice: {
    path: `/v1/watch/voice-messages/demo-voice?waveform=${VOICE_WAVEFORM}`,
    fileName: 'voice-message.m4a',
    type: 'audio/mp4',
  },
  photo: { path: '/v1/watch/photo-messages/demo-photo', fileName: 'drawing.jpg', type: 'image/jpeg' },
};

/** Sends a file from dev/demo-media/ to the chat, as the watch. */
export async function uploadDemoMedia(client: WatchClient, kind: keyof typeof UPLOADS): Promise<void> {
  const { path, fileName, type } = UPLOADS[kind];
  const filePath = fileURLToPath(new URL(`../../demo-media/${fileName}`, import.meta.url));
  const response = await client.transferFile(path, await openAsBlob(filePath, { type }));
  if (!response.ok) throw new Error(`Upload refused: path=${path}, body=${await response.text()}`);
}
