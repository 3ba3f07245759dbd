import type { MediaTrack, RtcPlatform } from '@family-safety/call-client/rtc-platform';
import type { CallKind } from '@family-safety/contract/calls';
import type { ComponentType } from 'react';
import type { SystemPermission } from './permission';

/** The view fills its parent. */
export interface VideoViewProps {
  track: MediaTrack;
  /** Defaults to `cover`. */
  objectFit?: 'cover' | 'contain';
  isMirrored?: boolean;
  /** Whether the view lies over another video. */
  isOverlay?: boolean;
}

export interface CallAudio {
  startRingtone(): void;
  /**
   * Stops the ringtone, routes the sound (voice to the earpiece, video to the speaker), keeps the screen awake, and
   * keeps the microphone open in the background. It requires the microphone permission.
   */
  startSession(kind: CallKind, childName: string): void;
  startRingback(): void;
  stopRingback(): void;
  setSpeakerOn(isOn: boolean): void;
  /** Stops every tone and ends the session. */
  stop(): void;
}

/** The media side of a call. */
export interface CallTransport {
  rtc: RtcPlatform;
  audio: CallAudio;
  microphonePermission: SystemPermission;
  cameraPermission: SystemPermission;
  VideoView: ComponentType<VideoViewProps>;
}
