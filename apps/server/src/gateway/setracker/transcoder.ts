import type { VoiceUpload } from '../../features/chat/post-message.service';

/** Converts voice clips between the encodings that chat stores and AMR-NB, the only one that SeTracker watches use. */
export interface Transcoder {
  /** Rejects with a `StartupError` if the conversions cannot work on this machine. */
  checkAvailability(): Promise<void>;
  /** Returns AAC in MP4, padded to `MIN_VOICE_DURATION_S` and truncated to `MAX_VOICE_DURATION_S`. */
  convertFromAmr(amrBytes: Uint8Array): Promise<VoiceUpload>;
  /** Takes AAC in MP4 or Opus in WebM, and returns an AMR-NB file at a constant 12.2 kbit/s. */
  convertToAmr(clipBytes: Uint8Array): Promise<Uint8Array>;
}
