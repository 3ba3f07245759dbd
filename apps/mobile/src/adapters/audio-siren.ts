import type * as Audio from 'expo-audio';
import type { Vibration } from 'react-native';
import type { Siren } from '../platform/siren';

/** Android alternates between waiting and vibrating. iOS reads each value as the wait before a fixed vibration. */
const VIBRATION_PATTERN_MS = [0, 800, 500];

interface SirenDependencies {
  audio: Pick<typeof Audio, 'setAudioModeAsync'> & {
    createAudioPlayer: (
      ...parameters: Parameters<typeof Audio.createAudioPlayer>
    ) => Pick<Audio.AudioPlayer, 'loop' | 'play' | 'pause' | 'release'>;
  };
  vibration: Pick<typeof Vibration, 'vibrate' | 'cancel'>;
  sound: Audio.AudioSource;
}

export function createAudioSiren({ audio, vibration, sound }: SirenDependencies): Siren {
  return {
    start() {
      let isStopped = false;
      vibration.vibrate(VIBRATION_PATTERN_MS, true);
      // By default, `pause` deactivates the iOS audio session, which would silence a call that has just begun.
      const player = audio.createAudioPlayer(sound, { keepAudioSessionActive: true });
      player.loop = true;

      function playUnlessStopped(): void {
        if (!isStopped) player.play();
      }
      // If the mode is refused, the siren still plays in the current mode.
      void Promise.allSettled([
        audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }),
      ]).then(playUnlessStopped);

      return () => {
        isStopped = true;
        vibration.cancel();
        player.pause();
        player.release();
      };
    },
  };
}
