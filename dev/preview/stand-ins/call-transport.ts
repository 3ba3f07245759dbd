import type { CallAudio, CallTransport } from '@family-safety/mobile/src/platform/call-transport';
import { browserRtc, BrowserVideo } from './browser-rtc';
import { startRingingTone, stopRingingTone } from './ringing-tone';
import { createSimulatedPermission } from './simulated-permission';

const audio: CallAudio = {
  startRingtone: startRingingTone,
  startSession: stopRingingTone,
  startRingback: startRingingTone,
  stopRingback: stopRingingTone,
  // A browser has no earpiece.
  setSpeakerOn: () => undefined,
  stop: stopRingingTone,
};

export const callTransport: CallTransport = {
  rtc: browserRtc,
  audio,
  microphonePermission: createSimulatedPermission('microphone'),
  cameraPermission: createSimulatedPermission('camera'),
  VideoView: BrowserVideo,
};
