import sirenSound from '@family-safety/mobile/assets/sounds/siren.wav';
import type { Siren } from '@family-safety/mobile/src/platform/siren';
import { Asset } from 'expo-asset';

const VOLUME = 0.25;

export const siren: Siren = {
  start() {
    const audio = Object.assign(new Audio(Asset.fromModule(sirenSound).uri), { loop: true, volume: VOLUME });
    // A browser refuses to play before the first click on the page.
    audio.play().catch(() => undefined);
    return () => audio.pause();
  },
};
