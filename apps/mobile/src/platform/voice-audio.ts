import type { Upload } from '@family-safety/contract/media';
import type { SystemPermission } from './permission';

export interface RecordingStatus {
  /** False once the recorder has reached its time limit, or the system has interrupted it. */
  isRecording: boolean;
  /** Can be 0 when `isRecording` is false. */
  durationMs: number;
  /** The current loudness, from 0 to 1. */
  level: number;
}

export interface VoiceRecording {
  getStatus(): RecordingStatus;
  /** Stops recording, and keeps the clip under `clipId` until it is deleted, also across restarts. */
  save(clipId: string): Promise<void>;
  discard(): Promise<void>;
}

/** A saved recording, or a clip on the server. */
export type ClipSource = { clipId: string } | { uri: string; headers: Record<string, string> };

export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
}

export interface VoicePlayback {
  pause(): void;
  resume(): void;
  /** Releases the player. No status follows. */
  stop(): void;
}

/** Records, stores and plays voice clips. */
export interface VoiceAudio {
  microphonePermission: SystemPermission;
  /** The recorder stops by itself after `MAX_VOICE_DURATION_S`. */
  startRecording(): Promise<VoiceRecording>;
  startPlayback(source: ClipSource, onStatus: (status: PlaybackStatus) => void): VoicePlayback;
  readClip(clipId: string): Promise<Upload>;
  deleteClip(clipId: string): void;
  deleteClipsExcept(clipIds: string[]): void;
}
