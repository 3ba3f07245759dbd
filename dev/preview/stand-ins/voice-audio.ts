import { SECOND_MS } from '@family-safety/contract/time';
import type {
  ClipSource,
  PlaybackStatus,
  VoiceAudio,
  VoicePlayback,
} from '@family-safety/mobile/src/platform/voice-audio';
import { startBrowserRecording } from './browser-recorder';
import { createSimulatedPermission } from './simulated-permission';

/** Cache Storage stands in for the phone's document directory. It survives a reload. */
function openClipCache(): Promise<Cache> {
  return caches.open('voice-clips');
}

function buildClipUrl(clipId: string): string {
  return `${location.origin}/voice-clips/${clipId}`;
}

async function loadClip(source: ClipSource): Promise<Blob> {
  const response = await ('clipId' in source
    ? caches.match(buildClipUrl(source.clipId))
    : fetch(source.uri, { headers: source.headers }));
  if (!response?.ok) throw new Error(`Clip not available: status=${String(response?.status)}`);
  return response.blob();
}

async function deleteClips(isDeleted: (clipUrl: string) => boolean): Promise<void> {
  const cache = await openClipCache();
  for (const { url } of await cache.keys()) {
    if (isDeleted(url)) await cache.delete(url);
  }
}

function startPlayback(source: ClipSource, onStatus: (status: PlaybackStatus) => void): VoicePlayback {
  const audio = new Audio();
  let isStopped = false;

  function reportState(state: PlaybackStatus['state']): void {
    if (!isStopped) onStatus({ state, positionMs: audio.currentTime * SECOND_MS });
  }

  async function playClip(): Promise<void> {
    const clip = await loadClip(source);
    if (isStopped) return;
    audio.src = URL.createObjectURL(clip);
    await audio.play();
  }

  audio.addEventListener('timeupdate', () => reportState(audio.paused ? 'paused' : 'playing'));
  audio.addEventListener('pause', () => reportState('paused'));
  audio.addEventListener('ended', () => reportState('ended'));
  playClip().catch(() => reportState('failed'));

  return {
    pause: () => audio.pause(),
    resume: () => void audio.play(),
    stop() {
      isStopped = true;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
}

export const voiceAudio: VoiceAudio = {
  microphonePermission: createSimulatedPermission('microphone'),
  async startRecording() {
    const { getStatus, stop } = await startBrowserRecording();
    return {
      getStatus,
      async save(clipId) {
        const [clip, cache] = await Promise.all([stop(), openClipCache()]);
        await cache.put(buildClipUrl(clipId), new Response(clip));
      },
      async discard() {
        await stop();
      },
    };
  },
  startPlayback,
  async readClip(clipId) {
    const clip = await loadClip({ clipId });
    return { contentType: 'audio/webm', bytes: new Uint8Array(await clip.arrayBuffer()) };
  },
  deleteClip: (clipId) => void deleteClips((clipUrl) => clipUrl === buildClipUrl(clipId)),
  deleteClipsExcept: (clipIds) => void deleteClips((clipUrl) => !clipIds.map(buildClipUrl).includes(clipUrl)),
};
