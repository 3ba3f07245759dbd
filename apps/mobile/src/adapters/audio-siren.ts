import { SECOND_MS } from '@family-safety/contract/time';
import type * as Audio from 'expo-audio';
import type { Vibration } from 'react-native';
import type { Siren } from '../platform/siren';

/** Android alternates between waiting and vibrating. iOS reads each value as the wait before a fixed vibration. */
const VIBRATION_PATTERN_MS = [0, 800, 500];

/** The system pauses a player when headphones are disconnected, a call ends, or another app takes the audio focus. */
export const RESUME_INTERVAL_MS = SECOND_MS;

interface SirenDependencies {
  audio: Pick<typeof Audio, 'setAudioModeAsync'> & {
    createAudioPlayer: (
      ...parameters: Parameters<typeof Audio.createAudioPlayer>
    ) => Pick<Audio.AudioPlayer, 'loop' | 'playing' | 'play' | 'pause' | 'release'>;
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

      async function playSound(): Promise<void> {
        // If the mode is refused, the siren still plays in the current mode.
        await Promise.allSettled([audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' })]);
        if (!isStopped) player.play();
      }

      function ensurePlaying(): void {
        // On iOS, `play` throws while a cellular call holds the audio session. The timer repeats the attempt.
        if (!player.playing) playSound().catch(() => undefined);
      }

      ensurePlaying();
      const resumeTimer = setInterval(ensurePlaying, RESUME_INTERVAL_MS);

      return () => {
        isStopped = true;
        clearInterval(resumeTimer);
        vibration.cancel();
        player.pause();
        player.release();
      };
    },
  };
}
