import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect } from 'react';

const BEEP_DURATION_S = 0.3;
const BEEP_GAIN = 0.1;

/** Beeps once a second while the calling component is mounted. */
export function useRingtone(frequencyHz: number): void {
  useEffect(() => {
    const audioContext = new AudioContext();

    function playBeep(): void {
      const oscillator = new OscillatorNode(audioContext, { frequency: frequencyHz });
      oscillator.connect(new GainNode(audioContext, { gain: BEEP_GAIN })).connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(audioContext.currentTime + BEEP_DURATION_S);
    }

    playBeep();
    const timer = setInterval(playBeep, SECOND_MS);
    return () => {
      clearInterval(timer);
      void audioContext.close();
    };
  }, [frequencyHz]);
}
