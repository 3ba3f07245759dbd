import type { ClipSource, PlaybackStatus } from '../src/platform/voice-audio';
import { createFakePermission } from './fake-permission';

export const CLIP_BYTES = Uint8Array.of(1, 2, 3);

export function createFakeVoiceAudio(microphonePermission = createFakePermission()) {
  const clipIds = new Set<string>();
  const playingSources = new Set<ClipSource>();

  return {
    clipIds,
    playingSources,
    microphonePermission,
    async startRecording() {
      const startTimeMs = Date.now();
      return {
        getStatus: () => ({ isRecording: true, durationMs: Date.now() - startTimeMs, level: 0.5 }),
        save: async (clipId: string) => void clipIds.add(clipId),
        discard: async () => undefined,
      };
    },
    startPlayback(source: ClipSource, onStatus: (status: PlaybackStatus) => void) {
      const resume = () => onStatus({ state: 'playing', positionMs: 0 });
      playingSources.add(source);
      void Promise.resolve().then(resume);
      return {
        resume,
        pause: () => onStatus({ state: 'paused', positionMs: 0 }),
        stop: () => void playingSources.delete(source),
      };
    },
    async readClip(clipId: string) {
      if (!clipIds.has(clipId)) throw new Error(`Clip not found: clipId=${clipId}`);
      return { contentType: 'audio/mp4', bytes: CLIP_BYTES };
    },
    deleteClip: (clipId: string) => void clipIds.delete(clipId),
    deleteClipsExcept(retainedIds: string[]) {
      for (const clipId of clipIds) {
        if (!retainedIds.includes(clipId)) clipIds.delete(clipId);
      }
    },
  };
}
