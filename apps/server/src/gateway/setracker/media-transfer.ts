import { createHash } from 'node:crypto';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { AppError } from '../../app-error';
import { receiveWatchPhoto, receiveWatchVoice } from '../../features/chat/watch-chat.service';
import type { BoundWatch } from '../../features/devices/watch-identity';
import { getWatchMedia } from '../../features/media/media.service';
import { savePhoto } from '../../features/photos/photos.service';
import type { WatchConnection } from '../watch-connection';
import type { VoiceChunk } from './decode-message';
import type { SetrackerDependencies } from './setracker-dependencies';
import { VoiceAssembler } from './voice-assembler';

const MAX_QUEUED_UPLOADS = 10;

/** The protocol has no message ids, so the content identifies a resent file. */
function deriveUplinkId(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Does for one connection what a JSON watch does with the HTTP routes under `/v1/watch/`. */
export class MediaTransfer {
  private readonly voiceAssembler = new VoiceAssembler();
  private readonly runSequentially = pLimit(1);
  private readonly photoCommandIds: string[] = [];

  constructor(
    private readonly dependencies: SetrackerDependencies,
    private readonly connection: WatchConnection,
  ) {}

  async loadVoiceAsAmr(mediaUrl: string): Promise<Uint8Array> {
    const { database, fileStorage, transcoder } = this.dependencies;
    const mediaFile = await getWatchMedia(database, this.getWatch().deviceId, path.posix.basename(mediaUrl));
    return transcoder.convertToAmr(await buffer(await fileStorage.read(mediaFile.id)));
  }

  storeVoice(amrBytes: Buffer): Promise<void> {
    return this.enqueueUpload(async (watch, now) => {
      const upload = await this.dependencies.transcoder.convertFromAmr(amrBytes);
      await receiveWatchVoice(this.dependencies, { watch, uplinkId: deriveUplinkId(amrBytes), now }, upload);
    });
  }

  async storeVoiceChunk(chunk: VoiceChunk): Promise<void> {
    const amrBytes = this.voiceAssembler.addChunk(chunk);
    if (amrBytes) await this.storeVoice(amrBytes);
  }

  expectPhoto(commandId: string): void {
    this.photoCommandIds.push(commandId);
  }

  /** A photo does not name its command. It completes the newest open one, and otherwise goes to the chat. */
  storePhoto(bytes: Buffer<ArrayBuffer>): Promise<void> {
    const upload = { contentType: 'image/jpeg', bytes };
    const commandId = this.photoCommandIds.pop();
    return this.enqueueUpload(async (watch, now) => {
      const postToChat = (): Promise<void> =>
        receiveWatchPhoto(this.dependencies, { watch, uplinkId: deriveUplinkId(bytes), now }, upload);
      if (commandId === undefined) return postToChat();
      return savePhoto(this.dependencies, { ...watch, commandId }, upload, now).catch((error: unknown) => {
        if (error instanceof AppError && error.code === 'command_not_open') return postToChat();
        throw error;
      });
    });
  }

  /** One upload at a time, so that no watch occupies the whole transcoder. */
  private async enqueueUpload(storeUpload: (watch: BoundWatch, now: Date) => Promise<void>): Promise<void> {
    const { pendingCount } = this.runSequentially;
    if (pendingCount >= MAX_QUEUED_UPLOADS) {
      throw new AppError('rate_limited', `Too many queued uploads: pendingCount=${pendingCount}`);
    }
    await this.runSequentially(storeUpload, this.getWatch(), this.dependencies.clock.now());
  }

  private getWatch(): BoundWatch {
    const { watch } = this.connection;
    if (!watch) throw new AppError('device_not_bound', 'Watch not bound: a media transfer needs a binding');
    return watch;
  }
}
