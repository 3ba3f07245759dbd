import { MAX_VOICE_DURATION_S, MIN_VOICE_DURATION_S } from '@family-safety/contract/chat';
import { SECOND_MS } from '@family-safety/contract/time';
import { buildWaveform } from '@family-safety/contract/waveform';
import type { VoiceRecording } from '../../platform/voice-audio';
import type { VoiceClip } from './chat.tables';

const SAMPLE_INTERVAL_MS = 100;
const MAX_DURATION_MS = MAX_VOICE_DURATION_S * SECOND_MS;

/** `keep`: the clip becomes a draft, which the user can play, send or delete. */
export type StopAction = 'send' | 'keep' | 'discard';

export interface RecordingProgress {
  durationMs: number;
  /** One level per sample, from 0 to 1. */
  levels: number[];
}

type RecordingOutcome = { type: 'send' | 'keep'; clip: VoiceClip } | { type: 'discard' | 'too_short' };

interface RecordClipOptions {
  clipId: string;
  stopRequest: Promise<StopAction>;
  onProgress: (progress: RecordingProgress) => void;
}

function waitForNextSample(): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), SAMPLE_INTERVAL_MS));
}

/** Samples `recording` until `stopRequest` resolves. The time limit or an interruption stops it with `keep`. */
export async function recordClip(
  recording: VoiceRecording,
  { clipId, stopRequest, onProgress }: RecordClipOptions,
): Promise<RecordingOutcome> {
  const levels: number[] = [];
  let durationMs = 0;
  let action: StopAction | undefined;
  while (action === undefined) {
    action = await Promise.race([stopRequest, waitForNextSample()]);
    const status = recording.getStatus();
    durationMs = Math.min(MAX_DURATION_MS, Math.max(durationMs, status.durationMs));
    levels.push(status.level);
    onProgress({ durationMs, levels: [...levels] });
    if (!status.isRecording || durationMs === MAX_DURATION_MS) action ??= 'keep';
  }

  if (action === 'discard' || durationMs < MIN_VOICE_DURATION_S * SECOND_MS) {
    await recording.discard();
    return { type: action === 'discard' ? 'discard' : 'too_short' };
  }
  await recording.save(clipId);
  const clip = { id: clipId, durationS: Math.round(durationMs / SECOND_MS), waveform: buildWaveform(levels) };
  return { type: action, clip };
}
