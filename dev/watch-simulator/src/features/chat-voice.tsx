import { MIN_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import { buildWaveform } from '@family-safety/contract/waveform';
import { startBrowserRecording, type BrowserRecording } from '@family-safety/preview/stand-ins/browser-recorder';
import type { WatchMessage } from '@family-safety/simulated-watch/features/chat';
import { Mic, MicOff, Play, Square, Volume2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { WatchProps } from '../face/face-feature';

const SAMPLE_INTERVAL_MS = 100;

export function ClipButton({
  watch,
  message,
}: WatchProps & { message: WatchMessage & { mediaUrl: string } }): ReactNode {
  const [playbackState, setPlaybackState] = useState<'idle' | 'playing' | 'failed'>('idle');

  async function playClip(): Promise<void> {
    const response = await watch.core.client.transferFile(message.mediaUrl);
    const audio = new Audio(URL.createObjectURL(await response.blob()));
    audio.addEventListener('ended', () => {
      URL.revokeObjectURL(audio.src);
      setPlaybackState('idle');
    });
    await audio.play();
    setPlaybackState('playing');
    watch.chat.markRead(message.messageId);
  }

  if (playbackState === 'playing') {
    return (
      <button disabled>
        <Volume2 size={16} /> Playing…
      </button>
    );
  }
  return (
    <button onClick={() => void playClip().catch(() => setPlaybackState('failed'))}>
      <Play size={16} /> {playbackState === 'failed' ? 'Try again' : `Play ${message.durationS ?? 0} s`}
    </button>
  );
}

export function RecordButton({ watch }: WatchProps): ReactNode {
  const [activeRecording, setActiveRecording] = useState<(BrowserRecording & { durationS: number }) | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function recordAndSend(): Promise<void> {
    const recording = await startBrowserRecording();
    const levels: number[] = [];
    let durationS = 0;
    for (let status = recording.getStatus(); status.isRecording; status = recording.getStatus()) {
      levels.push(status.level);
      durationS = Math.floor(status.durationMs / SECOND_MS);
      setActiveRecording({ ...recording, durationS });
      await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
    }
    setActiveRecording(null);
    setHasFailed(false);
    if (durationS < MIN_VOICE_DURATION_S) return;
    watch.chat.sendVoice(await recording.stop(), { durationS, waveform: buildWaveform(levels) });
  }

  if (activeRecording) {
    return (
      <button aria-label="Stop and send" aria-pressed onClick={() => void activeRecording.stop()}>
        <Square size={14} /> <span role="timer">{activeRecording.durationS}</span>
      </button>
    );
  }
  return (
    <button
      aria-label="Record"
      title={hasFailed ? 'Allow the microphone in your browser' : 'Record'}
      onClick={() => void recordAndSend().catch(() => setHasFailed(true))}
    >
      {hasFailed ? <MicOff size={18} /> : <Mic size={18} />}
    </button>
  );
}
