import { CALL_TIMEOUT_MS, type CallKind } from '@family-safety/contract/calls';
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

/** In ascending order of preference. The library ignores the choice of a route that is not available. */
const ANDROID_NON_SPEAKER_ROUTES = ['EARPIECE', 'WIRED_HEADSET', 'BLUETOOTH'];

/** The library documents `flag=null`, which its types omit. It restores the default route of the session's `media`. */
interface InCallModule extends Omit<typeof InCallManager, 'setForceSpeakerphoneOn'> {
  setForceSpeakerphoneOn(flag: boolean | null): void;
}

/**
 * On Android, `flag=false` selects the earpiece even with a headset. The default route prefers a headset, but without
 * one it is the speaker in a video call.
 */
function disableSpeaker(inCallManager: InCallModule, kind: CallKind): void {
  if (Platform.OS === 'ios') inCallManager.setForceSpeakerphoneOn(false);
  else if (kind === 'voice') inCallManager.setForceSpeakerphoneOn(null);
  else for (const route of ANDROID_NON_SPEAKER_ROUTES) void inCallManager.chooseAudioRoute(route);
}

export function createCallAudio(inCallManager: InCallModule, foregroundService: CallForegroundService): CallAudio {
  let sessionKind: CallKind = 'voice';
  return {
    startRingtone: () => inCallManager.startRingtone(RINGTONE, VIBRATION_PATTERN_MS, 'default', RING_DURATION_S),
    startSession(kind, childName) {
      sessionKind = kind;
      // On iOS, `stopRingtone` deactivates the audio session, so it has to precede `start`.
      inCallManager.stopRingtone();
      inCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
      foregroundService.start(`Call with ${childName}`);
    },
    startRingback: () => inCallManager.startRingback(BUNDLED_SOUND),
    stopRingback: () => inCallManager.stopRingback(),
    setSpeakerOn(isOn) {
      if (isOn) {
        inCallManager.setForceSpeakerphoneOn(true);
        inCallManager.stopProximitySensor();
      } else {
        disableSpeaker(inCallManager, sessionKind);
        inCallManager.startProximitySensor();
      }
    },
    stop() {
      inCallManager.stopRingtone();
      inCallManager.stop();
      foregroundService.stop();
    },
  };
}
