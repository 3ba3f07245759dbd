import { CALL_TIMEOUT_MS } from '@family-safety/contract/calls';
import { SECOND_MS } from '@family-safety/contract/time';
import { Platform } from 'react-native';
import type InCallManager from 'react-native-incall-manager';
import type { CallAudio } from '../platform/call-transport';
import type { CallForegroundService } from './call-foreground-service';

/** Selects assets/sounds/incallmanager_ringback.mp3 or incallmanager_ringtone.mp3. The library fixes these names. */
const BUNDLED_SOUND = '_BUNDLE_';

/** iOS gives an app no access to the user's ringtone. */
const RINGTONE = Platform.OS === 'android' ? '_DEFAULT_' : BUNDLED_SOUND;

const RING_DURATION_S = CALL_TIMEOUT_MS / SECOND_MS;

/** Alternating pauses and vibrations. The library plays a pattern once, so it spans the whole ringing time. */
const VIBRATION_PATTERN_MS = Array.from({ length: RING_DURATION_S }, () => SECOND_MS);

export function createCallAudio(
  inCallManager: typeof InCallManager,
  foregroundService: CallForegroundService,
): CallAudio {
  return {
    startRingtone: () => inCallManager.startRingtone(RINGTONE, VIBRATION_PATTERN_MS, 'default', RING_DURATION_S),
    startSession(kind, childName) {
      // On iOS, `stopRingtone` deactivates the audio session, so it has to precede `start`.
      inCallManager.stopRingtone();
      inCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
      foregroundService.start(`Call with ${childName}`);
    },
    startRingback: () => inCallManager.startRingback(BUNDLED_SOUND),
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
