import type { Message } from '@family-safety/contract/chat';
import type { Upload } from '@family-safety/contract/media';
import { AppError } from '../../app-error';
import { runTransaction, type Queryable } from '../../database/database';
import { publishEvents } from '../../realtime/events';
import type { JobQueue } from '../../scheduler/job-queue';
import { lockDeviceRow } from '../devices/devices.queries';
import { requireBoundDevice } from '../devices/require-bound-device';
import { measureVoiceClip } from '../media/measure-voice-clip';
import { attachMedia, discardUnattachedMedia, storeMedia, type MediaDependencies } from '../media/media.service';
import type { NewMediaFile } from '../media/media.tables';
import { sanitizePhoto } from '../media/sanitize-photo';
import { enqueuePush } from '../notifications/enqueue-push';
import { appendMessage, type MessageContent, type MessageEnvelope } from './append-message';
import { buildMessagePush } from './message-push';
import { findMessage } from './messages.queries';
import { serializeMessage } from './serialize-message';

const CHAT_PHOTO_SIDE_PX = 1600;

export interface ChatDependencies extends MediaDependencies {
  jobs: JobQueue;
}

export interface VoiceUpload extends Upload {
  waveform?: number[];
}

/** Returns the message that an earlier request of the same sender has stored. */
async function getRepeatedMessage(database: Queryable, envelope: MessageEnvelope): Promise<Message> {
  const message = await findMessage(database, envelope);
  if (message?.senderUserId !== envelope.userId) {
    throw new AppError('id_conflict', `Message id already in use: id=${envelope.id}`);
  }
  return serializeMessage(message);
}

/** Stores a message once per `envelope.id`. The `mediaFile` of a repeat stays detached. */
export function postMessage(
  { database, jobs }: Pick<ChatDependencies, 'database' | 'jobs'>,
  envelope: MessageEnvelope,
  content: MessageContent,
  mediaFile?: NewMediaFile,
): Promise<Message> {
  return runTransaction(database, async (transaction) => {
    const device = await lockDeviceRow(transaction, envelope.deviceId);
    requireBoundDevice(device);
    const message = await appendMessage(transaction, device, envelope, { ...content, mediaId: mediaFile?.id });
    if (!message) return getRepeatedMessage(transaction, envelope);

    if (mediaFile) await attachMedia(transaction, mediaFile, { deviceId: device.id, familyId: device.familyId });
    if (envelope.userId !== null)
      publishEvents(transaction, [{ type: 'downlink_pending', imei: device.imei, sourceName: 'chat' }]);
    await enqueuePush(transaction, jobs, buildMessagePush(device, message));
    return message;
  });
}

async function postMediaMessage(
  dependencies: ChatDependencies,
  envelope: MessageEnvelope,
  content: MessageContent,
  upload: Upload | Promise<Upload>,
): Promise<Message> {
  const mediaFile = await storeMedia(dependencies, upload, envelope.now);
  return postMessage(dependencies, envelope, content, mediaFile).finally(() =>
    discardUnattachedMedia(dependencies, [mediaFile]),
  );
}

export async function postVoiceMessage(
  dependencies: ChatDependencies,
  envelope: MessageEnvelope,
  upload: VoiceUpload,
): Promise<Message> {
  const durationS = await measureVoiceClip(upload);
  return postMediaMessage(dependencies, envelope, { kind: 'voice', durationS, waveform: upload.waveform }, upload);
}

export async function postPhotoMessage(
  dependencies: ChatDependencies,
  envelope: MessageEnvelope,
  upload: Upload,
): Promise<Message> {
  return postMediaMessage(dependencies, envelope, { kind: 'photo' }, sanitizePhoto(upload, CHAT_PHOTO_SIDE_PX));
}
