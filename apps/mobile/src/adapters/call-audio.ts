import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import type InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../platform/call-transport';
import type { CallForegroundService } from './call-foreground-service';

const RING_DURATION_S = CALL_TIMEOUT_MS / SECOND_MS;

/** Alternating pauses and vibrations. The library plays a pattern once, so it spans the whole ringing time. */
const VIBRATION_PATTERN_MS = Array.from({ length: RING_DURATION_S }, () => SECOND_MS);

export function createCallAudio(
  inCallManager: typeof InCallManager,
  foregroundService: CallForegroundService,
): CallAudio {
  return {
    startRingtone: () => inCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_DURATION_S),
    startSession(kind, childName) {
      // On iOS, `stopRingtone` deactivates the audio session, so it has to precede `start`.
      inCallManager.stopRingtone();
      inCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
      foregroundService.start(`Call with ${childName}`);
    },
    startRingback: () => inCallManager.startRingback('_DTMF_'),
    stopRingback: () => inCallManager.stopRingback(),
    setSpeakerOn(isOn) {
      inCallManager.setForceSpeakerphoneOn(isOn);
      if (isOn) inCallManager.stopProximitySensor();
      else inCallManager.startProximitySensor();
    },
    stop() {
      inCallManager.stopRingtone();
      inCallManager.stop();
      foregroundService.stop();
    },
  };
}
