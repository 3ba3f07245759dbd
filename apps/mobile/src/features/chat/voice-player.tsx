import VolumeX from 'lucide-react-native/icons/volume-x';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { useShowToast } from '../../design/toast';
import { usePlatformServices } from '../../platform/platform-services';
import type { ClipSource, PlaybackStatus, VoicePlayback } from '../../platform/voice-audio';
import { useIsThreadVisible } from './use-is-thread-visible';
import { useRunOutsideCall } from './use-run-outside-call';

interface VoicePlayer {
  currentClip: (PlaybackStatus & { id: string }) | null;
  /** Pauses or resumes the current clip, or replaces it with the clip `id`. */
  toggleClip: (id: string, source: ClipSource) => void;
  stopPlayback: () => void;
}

const VoicePlayerContext = createContext<VoicePlayer | null>(null);

export function useVoicePlayer(): VoicePlayer {
  const player = use(VoicePlayerContext);
  if (!player) throw new Error('useVoicePlayer requires a VoicePlayerProvider ancestor');
  return player;
}

/** Plays one clip at a time, and only while the thread is visible. */
export function VoicePlayerProvider({ children }: { children: ReactNode }): ReactNode {
  const { voiceAudio } = usePlatformServices();
  const showToast = useShowToast();
  const runOutsideCall = useRunOutsideCall();
  const playbackRef = useRef<VoicePlayback>(null);
  const [currentClip, setCurrentClip] = useState<VoicePlayer['currentClip']>(null);

  function stopPlayback(): void {
    playbackRef.current?.stop();
    playbackRef.current = null;
    setCurrentClip(null);
  }

  function handleStatus(id: string, status: PlaybackStatus): void {
    if (status.state === 'failed') {
      showToast({
        icon: VolumeX,
        tone: 'warning',
        title: "We couldn't play this message",
        message: 'Check your connection and try again.',
      });
    }
    if (status.state === 'failed' || status.state === 'ended') stopPlayback();
    else setCurrentClip({ id, ...status });
  }

  function startClip(id: string, source: ClipSource): void {
    stopPlayback();
    setCurrentClip({ id, state: 'loading', positionMs: 0 });
    playbackRef.current = voiceAudio.startPlayback(source, (status) => handleStatus(id, status));
  }

  function toggleClip(id: string, source: ClipSource): void {
    if (currentClip?.id !== id) runOutsideCall(() => startClip(id, source));
    else if (currentClip.state === 'playing') playbackRef.current?.pause();
    else if (currentClip.state === 'paused') playbackRef.current?.resume();
    else stopPlayback();
  }

  const isVisible = useIsThreadVisible();
  useEffect(() => (isVisible ? stopPlayback : undefined), [isVisible]);

  return <VoicePlayerContext value={{ currentClip, toggleClip, stopPlayback }}>{children}</VoicePlayerContext>;
}
